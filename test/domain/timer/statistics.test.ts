import { summarizeWeek } from '../../../src/domain/timer/statistics';
import { setTimeZone } from '../../support/time';

const FRIDAY_MS = Date.parse('2027-01-08T09:41:00+09:00');

function buildLog(...endTimes) {
  return endTimes.map(time => ({
    id: time,
    endedAt: Date.parse(time),
    durationMs: 1,
  }));
}

function getDayTotals(week) {
  return week.days.map(day => day.totalMs);
}

const LOG = buildLog(
  '2027-01-03T23:59:59+09:00',
  '2027-01-04T00:00:00+09:00',
  '2027-01-08T08:00:00+09:00',
  '2027-01-08T09:00:00+09:00',
);

test.each([
  ['Monday', 1, [1, 0, 0, 0, 2, 0, 0]],
  ['Sunday', 0, [1, 1, 0, 0, 0, 2, 0]],
  ['Saturday', 6, [0, 1, 1, 0, 0, 0, 2]],
])(
  'a week that starts on %s totals each day',
  (_weekday, firstWeekday, expected) => {
    expect(
      getDayTotals(summarizeWeek(LOG, FRIDAY_MS, firstWeekday, 0)),
    ).toEqual(expected);
  },
);

test('weekOffset -1 selects the previous week', () => {
  expect(getDayTotals(summarizeWeek(LOG, FRIDAY_MS, 1, -1))).toEqual([
    0, 0, 0, 0, 0, 0, 1,
  ]);
});

test('today is reported with an earlier week too', () => {
  expect(summarizeWeek(LOG, FRIDAY_MS, 1, -1).today.totalMs).toBe(2);
});

test('a day of 25 hours keeps its last hour', () => {
  setTimeZone('Europe/London');
  const log = buildLog('2026-10-25T23:30:00Z');
  expect(getDayTotals(summarizeWeek(log, log[0].endedAt, 1, 0))).toEqual([
    0, 0, 0, 0, 0, 0, 1,
  ]);
});
