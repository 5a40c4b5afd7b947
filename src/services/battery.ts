import type { Subscribe } from '../utils/emitter';

export type BatteryStatus = {
  /** 0..1, or undefined when the device reports none. */
  level: number | undefined;
  /** True while connected to power, also when full. */
  isCharging: boolean;
};

export interface Battery {
  getStatus(): Promise<BatteryStatus>;
  subscribe: Subscribe;
}
