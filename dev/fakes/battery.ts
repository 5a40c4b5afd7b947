import type { Battery, BatteryStatus } from '../../src/services/battery';
import { createEmitter } from '../../src/utils/emitter';

export interface FakeBattery extends Battery {
  setStatus(status: BatteryStatus): void;
}

export function createFakeBattery(): FakeBattery {
  const emitter = createEmitter();
  let status: BatteryStatus = { level: 0.82, isCharging: true };
  return {
    getStatus: async () => status,
    subscribe: emitter.subscribe,
    setStatus(nextStatus) {
      status = nextStatus;
      emitter.emit();
    },
  };
}
