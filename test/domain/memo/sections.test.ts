import { groupMemosByDate } from '../../../src/domain/memo/sections';

const SUNDAY = 0;
const MONDAY = 1;

function groupTimes(localTimes, now, firstWeekday) {
  const memos = localTimes.map(time => ({
    id: time,
    updatedAt: Date.parse(time),
  }));
  return groupMemosByDate(memos, Date.parse(now), firstWeekday);
}

test.each([
  ['2027-03-01T00:00', MONDAY, 'today'],
  ['2027-01-08T00:00', MONDAY, 'today'],
  ['2027-01-07T23:59', MONDAY, 'yesterday'],
  ['2027-01-04T00:00', MONDAY, 'thisWeek'],
  ['2027-01-03T12:00', MONDAY, 'thisMonth'],
  ['2027-01-03T12:00', SUNDAY, 'thisWeek'],
  ['2026-12-31T23:59', MONDAY, 'month'],
])(
  'on Friday 2027-01-08, %s with firstWeekday %i is in %s',
  (time, firstWeekday, expected) => {
    expect(groupTimes([time], '2027-01-08T09:41', firstWeekday)[0].period).toBe(
      expected,
    );
  },
);

test('yesterday keeps its section across the start of a week and a month', () => {
  const sections = groupTimes(
    ['2027-01-31T12:00', '2027-01-30T12:00'],
    '2027-02-01T09:00',
    MONDAY,
  );
  expect(sections.map(section => section.period)).toEqual([
    'yesterday',
    'month',
  ]);
});

test('older memos have one section a month', () => {
  const sections = groupTimes(
    ['2026-12-20T12:00', '2026-12-01T00:00', '2026-11-30T12:00'],
    '2027-01-08T09:41',
    MONDAY,
  );
  expect(sections.map(section => section.data.map(memo => memo.id))).toEqual([
    ['2026-12-20T12:00', '2026-12-01T00:00'],
    ['2026-11-30T12:00'],
  ]);
});
