import { range } from 'es-toolkit';
import { HOUR_MS } from '../../../src/constants/time';
import { launchStores } from '../../support/stores';
import { installFakeTimers, setTimeZone } from '../../support/time';
import {
  ADD_TEA_TIMER,
  buildAddTimer,
  getAlarmTimes,
  parseTime,
  runSteps,
} from '../../support/timer';

let app;
let planReminders;

function buildReminder(index) {
  return {
    id: `reminder${index}`,
    kind: 'reminder',
    title: 'Morning desk',
    body: '3 left',
    fireAtMs: parseTime('10:00:00') + index * HOUR_MS,
    url: 'fudebako://checklist',
  };
}

async function setReminders(reminders) {
  planReminders.mockResolvedValue(reminders);
  await app.stores.notification.refreshNotifications();
}

function getReminderIds() {
  return app.services.notifications
    .getNotifications('reminder')
    .map(({ id }) => id);
}

function spyOnNotifications(methodName) {
  return jest.spyOn(app.services.notifications, methodName);
}

async function enterForeground() {
  app.services.lifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  installFakeTimers();
  app = await launchStores();
  planReminders = jest.spyOn(
    app.stores.checklist.notificationSource,
    'planNotifications',
  );
});

afterEach(() => app.stores.startup.stopApp());

test('an unchanged plan schedules nothing again', async () => {
  await runSteps(app, ADD_TEA_TIMER);
  await setReminders([buildReminder(0)]);
  const scheduleNotification = spyOnNotifications('scheduleNotification');
  await enterForeground();
  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('a timer change does not plan the reminders again', async () => {
  await runSteps(app, ADD_TEA_TIMER);
  expect(planReminders).not.toHaveBeenCalled();
});

test('a pending reminder that leaves the plan is cancelled', async () => {
  await setReminders([buildReminder(0), buildReminder(1)]);
  await setReminders([buildReminder(1)]);
  expect(getReminderIds()).toEqual(['reminder1']);
});

describe('a displayed reminder', () => {
  beforeEach(async () => {
    await setReminders([buildReminder(0)]);
    app.services.clock.skipTime(5 * HOUR_MS);
  });

  test('stays while it is in the plan', async () => {
    await enterForeground();
    expect(getReminderIds()).toEqual(['reminder0']);
  });

  test('is removed when it leaves the plan', async () => {
    await setReminders([]);
    expect(getReminderIds()).toEqual([]);
  });
});

test('a reminder in the past is not scheduled', async () => {
  await setReminders([buildReminder(-1)]);
  expect(getReminderIds()).toEqual([]);
});

test('the earliest 50 reminders are scheduled', async () => {
  await setReminders(range(80).reverse().map(buildReminder));
  expect(getReminderIds().slice(48)).toEqual(['reminder48', 'reminder49']);
});

test('an alarm displaces a reminder even when it is later', async () => {
  await setReminders(range(80).map(buildReminder));
  await runSteps(app, buildAddTimer('Dough', 99 * HOUR_MS));
  expect([getAlarmTimes(app).length, getReminderIds().length]).toEqual([1, 49]);
});

describe('an unreadable source', () => {
  beforeEach(async () => {
    await setReminders([buildReminder(0)]);
    planReminders.mockRejectedValue(new Error('disk I/O error'));
    await enterForeground();
  });

  test('keeps its notifications', () => {
    expect(getReminderIds()).toEqual(['reminder0']);
  });

  test('does not block the other source', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    expect(getAlarmTimes(app)).toEqual([parseTime('09:44:00')]);
  });
});

test('a notification that the system lost is scheduled on foreground', async () => {
  await runSteps(app, ADD_TEA_TIMER);
  await app.services.notifications.cancelNotification('alarm-tea');
  await enterForeground();
  expect(getAlarmTimes(app)).toEqual([parseTime('09:44:00')]);
});

test('a launch schedules again what the system still lists', async () => {
  await runSteps(app, ADD_TEA_TIMER);
  app.stores.startup.stopApp();
  app = await launchStores(app.memory, ({ services }) =>
    jest.spyOn(services.notifications, 'scheduleNotification'),
  );
  expect(app.services.notifications.scheduleNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'alarm-tea' }),
    { isExact: true },
  );
});

test('a time zone change schedules the same instant again', async () => {
  await setReminders([buildReminder(0)]);
  const scheduleNotification = spyOnNotifications('scheduleNotification');
  setTimeZone('Europe/London');
  app.services.clock.emitChange();
  await jest.advanceTimersByTimeAsync(0);
  expect(scheduleNotification).toHaveBeenCalledTimes(1);
});

test('an inexact alarm becomes exact once that is allowed', async () => {
  app.services.notifications.setAlarmAccess({ exactTiming: false });
  await runSteps(app, ADD_TEA_TIMER);
  app.services.notifications.setAlarmAccess({ exactTiming: true });
  await enterForeground();
  expect(app.services.notifications.getNotifications('alarm')).toMatchObject([
    { isExact: true },
  ]);
});
