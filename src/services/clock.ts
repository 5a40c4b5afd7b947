import type { Subscribe } from '../utils/emitter';

export interface Clock {
  /** Epoch milliseconds. The user or the network can move it in either direction. */
  getWallTimeMs(): number;
  /** Milliseconds since boot, including sleep. */
  getMonotonicTimeMs(): number;
  /** Differs after each reboot. Undefined where the platform has no such value. */
  getBootId(): string | undefined;
  /** Fires when the wall time is set or the time zone changes. */
  subscribe: Subscribe;
}
