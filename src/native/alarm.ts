import type { Alarm } from '../services/alarm';

// SCAFFOLD
export function createNativeAlarm(): Alarm {
  return {};
}
