import { buildCalendarAppUrl } from '../../../src/domain/schedule/calendarAppUrl';

test.each([
  ['ios', 'calshow:821070000'],
  ['android', 'content://com.android.calendar/time/1799377200000'],
])('buildCalendarAppUrl targets local noon on %s', (platform, expected) => {
  expect(buildCalendarAppUrl(platform, '2027-01-08')).toBe(expected);
});
