import type { Clock } from '../services/clock';
import NativeClock from './specs/NativeClock';

export function createNativeClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => NativeClock.getMonotonicTimeMs(),
    getBootId: () => NativeClock.getBootId() ?? undefined,
    subscribe(listener) {
      const subscription = NativeClock.onClockChange(() => listener());
      return () => subscription.remove();
    },
  };
}
