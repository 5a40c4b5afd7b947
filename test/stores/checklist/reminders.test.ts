import moment from 'moment';
import { createStores } from '../../../src/stores';
import { loadChecklist } from '../../support/checklistStore';

// The current time is Friday, January 8, 09:41.
const EVENING = { reminderMinuteOfDay: 18 * 60 };

const getSource = ({ stores }) => stores.checklist.notificationSource;

async function getFirstReminderTime(checklist) {
  const [notification] = await getSource(checklist).planNotifications();
  return moment(notification.fireAtMs).format('MM-DD HH:mm');
}

test('a reminder names the checklist, counts what is left and links to it', async () => {
  const checklist = await loadChecklist({ ...EVENING, doneItems: ['Mail'] });
  const [notification] = await getSource(checklist).planNotifications();
  expect(notification).toEqual({
    id: `checklist-${checklist.id}-1799398800000`,
    kind: 'reminder',
    title: 'Morning',
    body: '1 item left to tick.',
    fireAtMs: Date.parse('2027-01-08T18:00:00+09:00'),
    url: `fudebako://checklist/${checklist.id}`,
  });
});

test('a daily checklist plans 60 days, for an app that stays closed', async () => {
  const checklist = await loadChecklist(EVENING);
  expect(await getSource(checklist).planNotifications()).toHaveLength(60);
});

test.each([
  ['has no reminder', {}],
  ['has no items', { ...EVENING, items: [] }],
])('a checklist that %s plans nothing', async (_case, options) => {
  const checklist = await loadChecklist(options);
  expect(await getSource(checklist).planNotifications()).toEqual([]);
});

test('a deleted checklist plans nothing', async () => {
  const checklist = await loadChecklist(EVENING);
  checklist.stores.collections.checklists.deleteRecord(checklist.id);
  expect(await getSource(checklist).planNotifications()).toEqual([]);
});

test.each([
  ['a finished list', '01-09 18:00', { doneItems: ['Mail', 'Plan'] }],
  ['a time that has passed', '01-08 08:00', { reminderMinuteOfDay: 480 }],
  ['inactive weekdays', '01-11 18:00', { activeWeekdays: [1, 2] }],
  [
    'a time between midnight and the reset',
    '01-09 01:00',
    { reminderMinuteOfDay: 60, resetMinuteOfDay: 240 },
  ],
  ['a weekly list', '01-10 18:00', { period: 'weekly' }],
  [
    'a weekly list that reminds on Friday',
    '01-08 18:00',
    { period: 'weekly', reminderDaysBeforeReset: 3 },
  ],
  [
    'a weekly list that reminds just before its reset',
    '01-11 18:00',
    { period: 'weekly', reminderDaysBeforeReset: 7, resetMinuteOfDay: 1200 },
  ],
  ['a monthly list', '01-31 18:00', { period: 'monthly' }],
])(
  'with %s, the first reminder is at %s',
  async (_case, expectedTime, options) => {
    const checklist = await loadChecklist({ ...EVENING, ...options });
    expect(await getFirstReminderTime(checklist)).toBe(expectedTime);
  },
);

test('a skipped period has no reminder', async () => {
  const checklist = await loadChecklist(EVENING);
  checklist.skipDate('2027-01-08');
  expect(await getFirstReminderTime(checklist)).toBe('01-09 18:00');
});

test('planning at launch reads the stored completions', async () => {
  const { stores, services } = await loadChecklist({
    ...EVENING,
    doneItems: ['Mail', 'Plan'],
  });
  await stores.database.flushWrites();
  const firstReminderTime = getFirstReminderTime({
    stores: createStores(services),
  });
  await jest.advanceTimersByTimeAsync(1000);
  expect(await firstReminderTime).toBe('01-09 18:00');
});

test.each([
  ['with', 1, EVENING],
  ['without', 0, {}],
])(
  'a toggle in a checklist %s a reminder notifies %i times',
  async (_case, expectedCount, options) => {
    const checklist = await loadChecklist(options);
    const listener = jest.fn();
    getSource(checklist).subscribe(listener);
    checklist.setDone('Mail', true);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);
