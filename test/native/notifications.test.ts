import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  createNativeNotifications,
  setBackgroundEventHandler,
} from '../../src/native/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const ALARM = {
  id: 'alarm-tea',
  kind: 'alarm',
  title: 'Tea is done',
  body: 'Ended at 9:44',
  fireAtMs: 180_400,
  url: 'fudebako://timer',
  actions: ['dismiss', 'extend'],
  targetId: 'tea',
};

const LIBRARY_ALARM = {
  id: 'alarm-tea',
  data: {
    kind: 'alarm',
    url: 'fudebako://timer',
    targetId: 'tea',
  },
};

async function scheduleOn(platform, changes = {}, isExact = true) {
  jest.replaceProperty(Platform, 'OS', platform);
  await createNativeNotifications().scheduleNotification(
    { ...ALARM, ...changes },
    { isExact },
  );
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall ?? [];
  return { notification, trigger };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.clearAllMocks();
});

describe('scheduleNotification', () => {
  test('stores the data that lists and events return', async () => {
    expect((await scheduleOn('ios')).notification).toMatchObject(LIBRARY_ALARM);
  });

  test.each([
    ['ios', 180_400, 181_000],
    ['ios', -50, 1000],
    ['android', 180_400, 181_400],
    ['android', -5000, 1000],
  ])(
    'on %s fireAtMs %i becomes the timestamp %i',
    async (platform, fireAtMs, expected) => {
      expect((await scheduleOn(platform, { fireAtMs })).trigger.timestamp).toBe(
        expected,
      );
    },
  );

  test.each([
    ['alarm', true, 'SET_ALARM_CLOCK'],
    ['reminder', true, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['alarm', false, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])(
    'an Android %s with isExact %s uses %s',
    async (kind, isExact, typeName) => {
      expect(
        (await scheduleOn('android', { kind }, isExact)).trigger.alarmManager,
      ).toEqual({ type: AlarmType[typeName] });
    },
  );

  test('an Android alarm loops its sound for a minute', async () => {
    expect((await scheduleOn('android')).notification.android).toMatchObject({
      channelId: 'alarm',
      loopSound: true,
      timeoutAfter: 60_000,
    });
  });

  test('an Android alarm has its actions', async () => {
    expect((await scheduleOn('android')).notification.android.actions).toEqual([
      { title: 'Stop', pressAction: { id: 'dismiss' } },
      { title: '+1 min', pressAction: { id: 'extend' } },
    ]);
  });

  test.each([
    ['android', '&lt;b&gt;R&amp;D'],
    ['ios', '<b>R&D'],
  ])('on %s markup in a title stays text', async (platform, expected) => {
    expect(
      (await scheduleOn(platform, { title: '<b>R&D' })).notification.title,
    ).toBe(expected);
  });

  test('a countdown is displayed at once with a chronometer', async () => {
    await scheduleOn('android', { kind: 'countdown' });
    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: 'countdown',
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: 180_400,
    });
  });

  test('an iOS alarm is not presented in the foreground', async () => {
    expect(
      (await scheduleOn('ios')).notification.ios.foregroundPresentationOptions,
    ).toEqual({
      alert: false,
      badge: false,
      banner: false,
      list: false,
      sound: false,
    });
  });

  test('an iOS alarm names a registered category with its actions', async () => {
    const { notification } = await scheduleOn('ios');
    expect(notifee.setNotificationCategories.mock.lastCall[0]).toContainEqual({
      id: notification.ios.categoryId,
      actions: [
        { id: 'dismiss', title: 'Stop' },
        { id: 'extend', title: '+1 min' },
      ],
    });
  });

  test('creates the channels once', async () => {
    const notifications = createNativeNotifications();
    await notifications.scheduleNotification(ALARM, { isExact: true });
    await notifications.scheduleNotification(ALARM, { isExact: true });
    expect(notifee.createChannels).toHaveBeenCalledTimes(1);
  });

  test('rejects when the library does', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(
      new Error('not authorized'),
    );
    await expect(scheduleOn('ios')).rejects.toThrow('not authorized');
  });
});

test('listNotifications returns the pending and displayed notifications of the app', async () => {
  notifee.getTriggerNotifications.mockResolvedValueOnce([
    { notification: LIBRARY_ALARM },
  ]);
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { notification: { ...LIBRARY_ALARM, id: 'alarm-eggs' } },
    { notification: { id: 'group-summary' } },
  ]);
  expect(await createNativeNotifications().listNotifications()).toEqual([
    { id: 'alarm-tea', kind: 'alarm', isDisplayed: false },
    { id: 'alarm-eggs', kind: 'alarm', isDisplayed: true },
  ]);
});

test.each([
  ['ENABLED', true, { channel: false, exactTiming: true }],
  ['NOT_SUPPORTED', false, { channel: true, exactTiming: true }],
  ['DISABLED', false, { channel: true, exactTiming: false }],
])(
  'getAlarmAccess maps the alarm setting %s and isChannelBlocked %s',
  async (settingName, isBlocked, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting[settingName] },
    });
    notifee.isChannelBlocked.mockResolvedValueOnce(isBlocked);
    expect(await createNativeNotifications().getAlarmAccess()).toEqual(
      expected,
    );
  },
);

test('openAlarmSetting opens the alarm channel', async () => {
  await createNativeNotifications().openAlarmSetting('channel');
  expect(notifee.openNotificationSettings).toHaveBeenCalledWith('alarm');
});

describe('events', () => {
  test.each([
    ['PRESS', [[{ type: 'press', url: 'fudebako://timer' }]]],
    ['ACTION_PRESS', [[{ type: 'action', action: 'extend', targetId: 'tea' }]]],
    ['DELIVERED', [[{ type: 'delivery' }]]],
    ['TRIGGER_NOTIFICATION_CREATED', []],
    ['DISMISSED', []],
  ])('a background %s causes the calls %j', async (typeName, expectedCalls) => {
    const handleEvent = jest.fn();
    setBackgroundEventHandler(handleEvent);
    await notifee.onBackgroundEvent.mock.lastCall[0]({
      type: EventType[typeName],
      detail: { notification: LIBRARY_ALARM, pressAction: { id: 'extend' } },
    });
    expect(handleEvent.mock.calls).toEqual(expectedCalls);
  });

  test('subscribe reports the tap that launched the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification: LIBRARY_ALARM,
      pressAction: { id: 'default' },
    });
    const listener = jest.fn();
    createNativeNotifications().subscribe(listener);
    await jest.advanceTimersByTimeAsync(0);
    expect(listener).toHaveBeenCalledWith({
      type: 'press',
      url: 'fudebako://timer',
    });
  });
});
