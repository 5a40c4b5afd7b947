import type { Alarm } from '../../src/services/alarm';

export interface FakeAlarm extends Alarm {
  isSounding(): boolean;
  getStartCount(): number;
}

export function createFakeAlarm(): FakeAlarm {
  let startCount = 0;
  let stopCount = 0;
  return {
    isSounding: () => startCount > stopCount,
    getStartCount: () => startCount,
    startAlarm() {
      startCount += 1;
      return () => {
        stopCount += 1;
      };
    },
  };
}
