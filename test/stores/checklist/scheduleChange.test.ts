import {
  formatEpochDay,
  getPeriodResults,
  getStatistics,
} from '../../../src/domain/checklist';
import { loadChecklist } from '../../support/checklistStore';

// Every time is in January 2027, in Tokyo. The 4th is a Monday.
const getTime = dayAndTime => `2027-01-${dayAndTime}:00+09:00`;

describe.each([
  {
    from: { period: 'weekly' },
    to: { period: 'daily' },
    checked: '05T10:00',
    changed: '08T10:00',
    reset: '09T00:00',
  },
  {
    from: { period: 'daily' },
    to: { period: 'weekly' },
    checked: '08T09:00',
    changed: '08T10:00',
    reset: '11T00:00',
  },
  {
    from: { period: 'weekly' },
    to: { resetWeekday: 4 },
    checked: '05T10:00',
    changed: '08T10:00',
    reset: '14T00:00',
  },
  {
    from: { period: 'monthly' },
    to: { resetDayOfMonth: 25 },
    checked: '02T10:00',
    changed: '08T10:00',
    reset: '25T00:00',
  },
  {
    from: { resetMinuteOfDay: 0 },
    to: { resetMinuteOfDay: 240 },
    checked: '08T01:00',
    changed: '08T01:30',
    reset: '09T04:00',
  },
  {
    from: { resetMinuteOfDay: 240 },
    to: { resetMinuteOfDay: 0 },
    checked: '07T20:00',
    changed: '08T01:30',
    reset: '09T00:00',
  },
])('changing $from to $to', ({ from, to, checked, changed, reset }) => {
  let checklist;

  beforeEach(async () => {
    checklist = await loadChecklist({
      ...from,
      now: getTime(checked),
      doneItems: ['Mail'],
    });
    checklist.setTime(getTime(changed));
    checklist.updateSettings(to);
  });

  test('keeps the completion', () => {
    expect(checklist.getState().result.doneCount).toBe(1);
  });

  test(`keeps it until just before ${reset}`, () => {
    checklist.setTime(Date.parse(getTime(reset)) - 1);
    expect(checklist.getState().result.doneCount).toBe(1);
  });

  test(`clears it at ${reset}`, () => {
    checklist.setTime(getTime(reset));
    expect(checklist.getState().result.doneCount).toBe(0);
  });
});

test.each([
  { period: 'weekly' },
  { period: 'monthly' },
  { resetMinuteOfDay: 18 * 60 },
])(
  'changing a daily checklist to %j does not bring back the previous day',
  async changes => {
    const checklist = await loadChecklist({
      createdAt: '2027-01-01',
      doneDates: ['2027-01-07'],
    });
    checklist.updateSettings(changes);
    expect(checklist.getState().result.doneCount).toBe(0);
  },
);

test('a schedule change made under a wrong clock does not stop resets', async () => {
  const checklist = await loadChecklist({ doneItems: ['Mail'] });
  checklist.setTime('2030-06-01');
  checklist.updateSettings({ resetMinuteOfDay: 240 });
  checklist.setTime(getTime('09T04:00'));
  checklist.setDone('Plan', true);
  checklist.setTime(getTime('10T04:00'));
  expect(checklist.getState().result.doneCount).toBe(0);
});

test('a period change made under a wrong clock applies once the clock is corrected', async () => {
  const checklist = await loadChecklist({ createdAt: '2027-01-01' });
  checklist.setTime('2030-06-01');
  checklist.updateSettings({ period: 'weekly' });
  checklist.setTime(getTime('08T10:00'));
  expect(checklist.getState().result.period).toBe('weekly');
});

describe('the history', () => {
  const readStatistics = checklist =>
    getStatistics(checklist.getState().history);
  const readStartDates = (checklist, periodCount) =>
    getPeriodResults(checklist.getState().history, periodCount).map(
      ({ startDay }) => formatEpochDay(startDay),
    );
  const TWO_COMPLETE_WEEKS = {
    period: 'weekly',
    createdAt: '2026-12-21',
    doneDates: ['2026-12-23', '2026-12-30'],
  };

  test('keeps its streak when an active weekday is added', async () => {
    const checklist = await loadChecklist({
      activeWeekdays: [2, 4],
      createdAt: '2027-01-04',
      doneDates: ['2027-01-05', '2027-01-07'],
    });
    checklist.updateSettings({ activeWeekdays: [2, 3, 4] });
    expect(readStatistics(checklist).currentStreak).toBe(2);
  });

  test('keeps a missed day when its weekday becomes inactive', async () => {
    const checklist = await loadChecklist({
      createdAt: '2027-01-05',
      doneDates: ['2027-01-05', '2027-01-07'],
    });
    checklist.updateSettings({ activeWeekdays: [2, 4] });
    expect(readStatistics(checklist).currentStreak).toBe(1);
  });

  test('does not add a new item to the previous day when the reset time becomes later', async () => {
    const checklist = await loadChecklist({
      createdAt: '2027-01-07',
      doneDates: ['2027-01-07'],
    });
    checklist.stores.checklist.addItems(checklist.id, 'Stretch');
    checklist.updateSettings({ resetMinuteOfDay: 18 * 60 });
    expect(readStatistics(checklist).currentStreak).toBe(1);
  });

  test('converts a streak of 2 weeks to 14 days', async () => {
    const checklist = await loadChecklist(TWO_COMPLETE_WEEKS);
    checklist.updateSettings({ period: 'daily' });
    expect(readStatistics(checklist).currentStreak).toBe(14);
  });

  test('converts a streak of 7 days to 1 week', async () => {
    const checklist = await loadChecklist({
      createdAt: '2027-01-01',
      doneDates: [1, 2, 3, 4, 5, 6, 7].map(day => `2027-01-0${day}`),
    });
    checklist.updateSettings({ period: 'weekly' });
    expect(readStatistics(checklist).currentStreak).toBe(1);
  });

  test('keeps its completion rate when weekly becomes daily', async () => {
    const checklist = await loadChecklist(TWO_COMPLETE_WEEKS);
    checklist.updateSettings({ period: 'daily' });
    expect(readStatistics(checklist).completionRate).toBe(1);
  });

  test('is unchanged by a change that is reverted in the same period', async () => {
    const checklist = await loadChecklist(TWO_COMPLETE_WEEKS);
    checklist.updateSettings({ period: 'daily' });
    checklist.updateSettings({ period: 'weekly' });
    expect(readStartDates(checklist, 3)).toEqual([
      '2026-12-21',
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  test('keeps the periods of each earlier schedule', async () => {
    const checklist = await loadChecklist(TWO_COMPLETE_WEEKS);
    checklist.updateSettings({ period: 'daily' });
    checklist.setTime(getTime('10T10:00'));
    checklist.updateSettings({ period: 'monthly' });
    checklist.setTime('2027-02-15');
    expect(readStartDates(checklist, 5)).toEqual([
      '2026-12-28',
      '2027-01-04',
      '2027-01-09',
      '2027-01-10',
      '2027-02-01',
    ]);
  });

  test('of a new checklist follows the new schedule', async () => {
    const checklist = await loadChecklist();
    checklist.updateSettings({ period: 'weekly' });
    expect(readStartDates(checklist, 3)).toEqual([
      '2026-12-28',
      '2027-01-04',
      '2027-01-08',
    ]);
  });
});
