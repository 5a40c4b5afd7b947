import { loadChecklist } from '../../fixtures/checklist';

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
