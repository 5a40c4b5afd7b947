import { HOUR_MS } from '../../../src/constants/time';
import {
  formatDuration,
  formatFinishTime,
  formatLapTime,
  formatOvertime,
  formatRemaining,
} from '../../../src/domain/timer/format';
import { parseTime } from '../../support/timer';

test.each([
  [0, '00:00'],
  [200, '00:01'],
  [480_000, '08:00'],
  [3_599_001, '1:00:00'],
  [359_999_000, '99:59:59'],
])('formatRemaining(%i) is %s', (remainingMs, expected) => {
  expect(formatRemaining(remainingMs)).toBe(expected);
});

test.each([
  [9, '00:00.00'],
  [3_599_999, '59:59.99'],
  [3_600_000, '1:00:00.00'],
])('formatLapTime(%i) is %s', (elapsedMs, expected) => {
  expect(formatLapTime(elapsedMs)).toBe(expected);
});

test.each([
  [7900, '+0:07'],
  [600_000, '+10:00'],
])('formatOvertime(%i) is %s', (overtimeMs, expected) => {
  expect(formatOvertime(overtimeMs)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [45_000, '45 s'],
  [5_400_000, '1 h 30 min'],
  [3_605_000, '1 h 5 s'],
])('formatDuration(%i) is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [1, '23:00'],
  [3, '1:00, Jan 9'],
])('a finish %i hours after 22:00 reads %s', (hours, expected) => {
  const nowMs = parseTime('22:00:00');
  expect(formatFinishTime(nowMs + hours * HOUR_MS, nowMs)).toBe(expected);
});
