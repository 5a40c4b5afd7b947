import { MINUTE_MS } from '../../../src/constants/time';
import { launchStores } from '../../support/stores';
import { installFakeTimers } from '../../support/time';
import {
  ADD_TEA_TIMER,
  buildAddTimer,
  buildFocusSettings,
  getAlarmTimes,
  parseTime,
  runSteps,
} from '../../support/timer';

let app;

beforeEach(async () => {
  installFakeTimers();
  app = await launchStores();
});

afterEach(() => app.stores.startup.stopApp());

/** Ends the process, and lets a notification event start another one `durationMs` later. */
async function wakeInBackground(durationMs, event) {
  app.stores.startup.stopApp();
  app.services.clock.skipTime(durationMs);
  app = await launchStores(app.memory, ({ services }) =>
    services.lifecycle.setState('background'),
  );
  await app.stores.notification.handleEvent(event);
}

describe('storage', () => {
  test('a launch with nothing running writes no timer state', () => {
    expect(app.memory.values.has('timer')).toBe(false);
  });

  test('a timer writes once at its start and once at its end', async () => {
    const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
    await runSteps(app, ADD_TEA_TIMER);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(setMany).toHaveBeenCalledTimes(2);
  });

  test('the end of a work phase and its log entry are one write', async () => {
    await runSteps(app, { type: 'start', id: 'focus' });
    const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
    await jest.advanceTimersByTimeAsync(25 * MINUTE_MS);
    expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual(
      [['focusLog/focus1799368860000', 'timer']],
    );
  });
});

describe('sound', () => {
  test.each([
    [179_999, false],
    [180_000, true],
    [239_999, true],
    [240_000, false],
  ])(
    '%i ms into a 3-minute timer, sounding is %s',
    async (durationMs, expected) => {
      await runSteps(app, ADD_TEA_TIMER);
      await jest.advanceTimersByTimeAsync(durationMs);
      expect(app.services.alarm.isSounding()).toBe(expected);
    },
  );

  test('two overlapping alerts share one sound', async () => {
    await runSteps(app, ADD_TEA_TIMER, buildAddTimer('Eggs', 190_000));
    await jest.advanceTimersByTimeAsync(200_000);
    expect(app.services.alarm.getStartCount()).toBe(1);
  });

  test('an alert that sounds in the app has no notification', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    expect(app.services.notifications.getNotifications()).toEqual([]);
  });

  test('an alert that sounded as a notification is silent in the app', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    app.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(185_000);
    app.services.lifecycle.setState('active');
    expect(app.services.alarm.getStartCount()).toBe(0);
  });

  test('the app sounds while inactive, when iOS suppresses the notification', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    app.services.lifecycle.setState('inactive');
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    expect(app.services.alarm.isSounding()).toBe(true);
  });

  test('leaving the app stops the sound', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);
    app.services.lifecycle.setState('background');
    expect(app.services.alarm.isSounding()).toBe(false);
  });
});

describe('notifications', () => {
  test('an alarm names the timer and has both actions', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    expect(app.services.notifications.getNotifications('alarm')).toMatchObject([
      {
        title: 'Tea is done',
        body: 'Ended at 9:44',
        url: 'fudebako://timer',
        actions: ['dismiss', 'extend'],
        targetId: 'tea',
      },
    ]);
  });

  test.each([
    ['android', [{ title: 'Tea', body: 'Ends at 9:44' }]],
    ['ios', []],
  ])(
    'on %s the countdowns of a running timer are %j',
    async (platform, expected) => {
      app.services.device.platform = platform;
      await runSteps(app, ADD_TEA_TIMER);
      expect(
        app.services.notifications.getNotifications('countdown'),
      ).toMatchObject(expected);
    },
  );

  test('auto-start schedules every phase up to the end of the long break', async () => {
    await runSteps(
      app,
      buildFocusSettings({ roundCount: 2, isAutoStart: true }),
      { type: 'start', id: 'focus' },
    );
    expect(app.services.notifications.getNotifications('alarm')).toMatchObject([
      { title: 'Time for a break', fireAtMs: parseTime('10:06:00') },
      { title: 'Time to focus', fireAtMs: parseTime('10:11:00') },
      { title: 'Time for a long break', fireAtMs: parseTime('10:36:00') },
      { title: 'Focus cycle complete', fireAtMs: parseTime('10:51:00') },
    ]);
  });

  test('a delivery keeps the alarm and turns the countdown into overtime', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    await wakeInBackground(181_000, { type: 'delivery' });
    expect(app.services.notifications.getNotifications()).toMatchObject([
      { kind: 'alarm', title: 'Tea is done' },
      { kind: 'countdown', title: 'Tea is done' },
    ]);
  });

  test('+1 min in the background schedules the next alarm', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    await wakeInBackground(190_000, {
      type: 'action',
      action: 'extend',
      targetId: 'tea',
    });
    expect(getAlarmTimes(app)).toEqual([parseTime('09:45:10')]);
  });

  test('Stop in the background is stored before the task ends', async () => {
    await runSteps(app, ADD_TEA_TIMER);
    await wakeInBackground(190_000, {
      type: 'action',
      action: 'dismiss',
      targetId: 'tea',
    });
    expect(JSON.parse(app.memory.values.get('timer')).timers).toEqual([]);
  });

  test('Start next in the background runs the break', async () => {
    await runSteps(app, { type: 'start', id: 'focus' });
    await wakeInBackground(26 * MINUTE_MS, {
      type: 'action',
      action: 'start',
      targetId: 'focus',
    });
    expect(getAlarmTimes(app)).toEqual([parseTime('10:12:00')]);
  });
});
