import {
  getNextPeriodStart,
  getPeriodAt,
  getPeriodStart,
  parseEpochDay,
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

test('the period before a schedule change ends where the transition period starts', () => {
  const schedule = {
    ...DEFAULT_CHECKLIST_SETTINGS,
    period: 'weekly',
    transitionPeriod: { startDate: '2027-01-08', endDate: '2027-01-11' },
  };
  expect(getPeriodAt(schedule, parseEpochDay('2027-01-07'))).toEqual({
    startDay: parseEpochDay('2027-01-04'),
    endDay: parseEpochDay('2027-01-08'),
  });
});
