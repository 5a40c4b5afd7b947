import {
  getNextPeriodStart,
  getPeriodStart,
} from '../../../src/domain/checklist';
import { DEFAULT_CHECKLIST_SETTINGS } from '../../../src/types/checklist';
import periodCases from '../../fixtures/checklist-periods.json';
import { setTimeZone } from '../../support/time';

describe.each(periodCases)(
  'a $schedule.period schedule in $timeZone at $now',
  ({
    timeZone,
    schedule: fields,
    now,
    expectedPeriodStart,
    expectedNextPeriodStart,
  }) => {
    const schedule = { ...DEFAULT_CHECKLIST_SETTINGS, ...fields };
    beforeEach(() => setTimeZone(timeZone));

    test(`last reset at ${expectedPeriodStart}`, () => {
      expect(getPeriodStart(schedule, Date.parse(now))).toBe(
        Date.parse(expectedPeriodStart),
      );
    });

    test(`next resets at ${expectedNextPeriodStart}`, () => {
      expect(getNextPeriodStart(schedule, Date.parse(now))).toBe(
        Date.parse(expectedNextPeriodStart),
      );
    });
  },
);
