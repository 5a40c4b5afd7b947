import notifee, {
  AndroidNotificationSetting,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { memoize } from 'es-toolkit';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Notifications } from '../services/notifications';
import { createLoader } from '../storage/loader';
import type {
  NotificationAction,
  NotificationEvent,
  SystemNotification,
} from '../types/notification';
import {
  buildCategories,
  buildChannels,
  buildNotification,
  buildTrigger,
  type NotificationData,
} from './notificationRequests';

/** Undefined for a notification that the app did not schedule, such as Android's group summary. */
function readData(notification?: Notification): NotificationData | undefined {
  return notification?.data?.kind
    ? (notification.data as NotificationData)
    : undefined;
}

function parseNotifications(
  entries: { notification: Notification }[],
  isDisplayed: boolean,
): SystemNotification[] {
  return entries.flatMap(({ notification }) => {
    const data = readData(notification);
    return data && notification.id
      ? { id: notification.id, kind: data.kind, isDisplayed }
      : [];
  });
}

function parseEvent({ type, detail }: Event): NotificationEvent | undefined {
  const data = readData(detail.notification);
  if (data && type === EventType.PRESS) {
    return { type: 'press', url: data.url };
  }
  if (data && type === EventType.ACTION_PRESS) {
    const action = detail.pressAction?.id as NotificationAction;
    return { type: 'action', action, targetId: data.targetId };
  }
  return data?.kind === 'alarm' && type === EventType.DELIVERED
    ? { type: 'delivery' }
    : undefined;
}

function createObserver(
  listener: (event: NotificationEvent) => Promise<void> | void,
): (libraryEvent: Event) => Promise<void> {
  return async libraryEvent => {
    const event = parseEvent(libraryEvent);
    if (event) {
      await listener(event);
    }
  };
}

/** Must be called while the entry file loads, because the event may be what launched the process. */
export function setBackgroundEventHandler(
  handleEvent: (event: NotificationEvent) => Promise<void>,
): void {
  notifee.onBackgroundEvent(createObserver(handleEvent));
}

export function createNativeNotifications(): Notifications {
  // Channel names and action titles are translated, so each language registers them once.
  const getRegistration = memoize((_language: string) =>
    createLoader(async () => {
      await notifee.createChannels(buildChannels());
      await notifee.setNotificationCategories(buildCategories());
    }),
  );

  return {
    async listNotifications() {
      return [
        ...parseNotifications(await notifee.getTriggerNotifications(), false),
        ...parseNotifications(await notifee.getDisplayedNotifications(), true),
      ];
    },
    async scheduleNotification(planned, { isExact }) {
      await getRegistration(i18n.language).ensureLoaded();
      const notification = buildNotification(planned);
      if (planned.kind === 'countdown') {
        await notifee.displayNotification(notification);
      } else {
        await notifee.createTriggerNotification(
          notification,
          buildTrigger(planned, isExact),
        );
      }
    },
    cancelNotification: id => notifee.cancelNotification(id),
    async getAlarmAccess() {
      const { android } = await notifee.getNotificationSettings();
      return {
        channel: !(await notifee.isChannelBlocked('alarm')),
        exactTiming: android.alarm !== AndroidNotificationSetting.DISABLED,
      };
    },
    openAlarmSetting: setting =>
      setting === 'channel'
        ? notifee.openNotificationSettings('alarm')
        : notifee.openAlarmPermissionSettings(),
    subscribe(listener) {
      const observeEvent = createObserver(listener);
      // iOS reports the tap that launched the app as an ordinary event.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then(
            detail => detail && observeEvent({ type: EventType.PRESS, detail }),
          );
      }
      return notifee.onForegroundEvent(observeEvent);
    },
  };
}
