import fc from 'fast-check';
import { countWeeks } from '../../../src/domain/schedule/dates';
import { getGridMetrics } from '../../../src/domain/schedule/gridMetrics';
import { findHoliday } from '../../../src/domain/schedule/holidays';
import { setTimeZone } from '../../support/time';

test.each([
  ['2027-02', 1, 4],
  ['2027-01', 1, 5],
  ['2027-01', 0, 6],
  ['2027-05', 1, 6],
  ['2027-05', 6, 5],
])(
  'countWeeks of %s from weekday %i is %i',
  (month, firstWeekday, expected) => {
    expect(countWeeks(month, firstWeekday)).toBe(expected);
  },
);

test('getGridMetrics fits every week in the height', () => {
  const length = fc.integer({ min: 120, max: 1400 });
  const weekCounts = fc.integer({ min: 4, max: 6 });
  fc.assert(
    fc.property(length, length, weekCounts, (width, height, weekCount) => {
      const { weekdayRowHeight, rowHeight } = getGridMetrics(
        { width, height },
        weekCount,
      );
      expect(weekdayRowHeight + weekCount * rowHeight).toBeLessThanOrEqual(
        height,
      );
    }),
    { seed: 1 },
  );
});

describe('findHoliday', () => {
  test.each([
    ['2027-01-11', 'comingOfAge'],
    ['2027-03-21', 'vernalEquinox'],
    ['2027-03-22', 'substitute'],
    ['2026-09-22', 'other'],
    ['2027-01-12', undefined],
  ])('on %s in Japan is %s', (date, expected) => {
    expect(findHoliday(date, 'JP')).toBe(expected);
  });

  test('does not depend on the time zone', () => {
    setTimeZone('America/Los_Angeles');
    expect(findHoliday('2027-01-01', 'JP')).toBe('newYear');
  });

  test('returns undefined in another region', () => {
    expect(findHoliday('2027-01-11', 'GB')).toBeUndefined();
  });
});
