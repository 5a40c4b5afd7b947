import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  TriggerType,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
  type TimestampTrigger,
} from '@notifee/react-native';
import { escape as escapeHtml } from 'es-toolkit';
import { Platform } from 'react-native';
import { lightTheme } from '../constants/theme';
import { SECOND_MS } from '../constants/time';
import { ALERT_SOUND_MS } from '../domain/timer/limits';
import { ALARM_ACTION_SETS } from '../domain/timer/notifications';
import { i18n } from '../i18n';
import type {
  NotificationAction,
  NotificationKind,
  PlannedNotification,
} from '../types/notification';

/** Carried by each notification, and returned in lists and events. */
export type NotificationData = {
  kind: NotificationKind;
  url: string;
  targetId: string;
};

/** Android sounds a notification in the foreground too. A visible app cancels it within this delay. */
const ANDROID_DELAY_MS = SECOND_MS;

/** One channel per `NotificationKind`. */
export function buildChannels(): AndroidChannel[] {
  return [
    {
      id: 'alarm',
      name: i18n.t('timer.channels.alarm'),
      importance: AndroidImportance.HIGH,
      sound: 'alarm',
      vibrationPattern: [700, 500],
    },
    {
      id: 'countdown',
      name: i18n.t('timer.channels.countdown'),
      importance: AndroidImportance.LOW,
      vibration: false,
      badge: false,
    },
    {
      id: 'reminder',
      name: i18n.t('timer.channels.reminder'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
  ];
}

function getCategoryId(actions: readonly NotificationAction[]): string {
  return actions.join('-');
}

export function buildCategories(): IOSNotificationCategory[] {
  return Object.values(ALARM_ACTION_SETS).map(actions => ({
    id: getCategoryId(actions),
    actions: actions.map(id => ({ id, title: i18n.t(`timer.alert.${id}`) })),
  }));
}

function buildAndroidOptions({
  kind,
  fireAtMs,
}: PlannedNotification): NotificationAndroid {
  switch (kind) {
    case 'alarm':
      return {
        category: AndroidCategory.ALARM,
        lightUpScreen: true,
        loopSound: true,
        timeoutAfter: ALERT_SOUND_MS,
      };
    case 'countdown':
      return {
        ongoing: true,
        autoCancel: false,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: fireAtMs,
      };
    case 'reminder':
      return { category: AndroidCategory.REMINDER };
  }
}

function buildIosOptions({
  kind,
  actions = [],
}: PlannedNotification): NotificationIOS {
  if (kind !== 'alarm') {
    return { sound: 'default' };
  }
  return {
    sound: 'alarm.wav',
    categoryId: getCategoryId(actions),
    interruptionLevel: 'timeSensitive',
    foregroundPresentationOptions: {
      alert: false,
      badge: false,
      banner: false,
      list: false,
      sound: false,
    },
  };
}

export function buildNotification(planned: PlannedNotification): Notification {
  const { id, kind, title, body, url, actions = [], targetId = '' } = planned;
  const data: NotificationData = { kind, url, targetId };
  if (Platform.OS === 'ios') {
    return { id, title, body, data, ios: buildIosOptions(planned) };
  }
  return {
    id,
    // Android renders both as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    data,
    android: {
      ...buildAndroidOptions(planned),
      channelId: kind,
      smallIcon: 'ic_notification',
      color: lightTheme.colors.primary,
      pressAction: { id: 'default' },
      actions: actions.map(action => ({
        title: i18n.t(`timer.alert.${action}`),
        pressAction: { id: action },
      })),
    },
  };
}

export function buildTrigger(
  { kind, fireAtMs }: PlannedNotification,
  isExact: boolean,
): TimestampTrigger {
  // notifee throws for a timestamp that is not in the future.
  const earliestMs = Date.now() + SECOND_MS;
  if (Platform.OS === 'ios') {
    // iOS truncates to seconds, which would fire early.
    const seconds = Math.ceil(Math.max(fireAtMs, earliestMs) / SECOND_MS);
    return { type: TriggerType.TIMESTAMP, timestamp: seconds * SECOND_MS };
  }
  const exactType =
    kind === 'alarm'
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(fireAtMs + ANDROID_DELAY_MS, earliestMs),
    alarmManager: {
      type: isExact ? exactType : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
