import { getBurnInOffset } from '../../src/domain/desk/burnIn';
import { getNextMidnightMs } from '../../src/domain/time/boundaries';
import { getFirstWeekday } from '../../src/domain/time/calendar';
import { setTimeZone } from '../support/time';

test.each([
  ['JP', 0],
  ['US', 0],
  ['GB', 1],
  ['EG', 6],
])('the week in %s starts on weekday %i', (region, expectedWeekday) => {
  expect(getFirstWeekday(region)).toBe(expectedWeekday);
});

test('getNextMidnightMs handles a 23-hour day', () => {
  setTimeZone('America/Los_Angeles');
  expect(getNextMidnightMs(Date.parse('2027-03-14T00:30:00-08:00'))).toBe(
    Date.parse('2027-03-15T00:00:00-07:00'),
  );
});

test.each([
  [0, { x: 3, y: 0 }],
  [59_999, { x: 3, y: 0 }],
  [60_000, { x: 2, y: 2 }],
])('the burn-in offset at %i ms is %j', (nowMs, expectedOffset) => {
  expect(getBurnInOffset(nowMs)).toEqual(expectedOffset);
});
