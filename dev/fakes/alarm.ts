import type { Alarm } from '../../src/services/alarm';

// SCAFFOLD
export interface FakeAlarm extends Alarm {}

export function createFakeAlarm(): FakeAlarm {
  return {};
}
