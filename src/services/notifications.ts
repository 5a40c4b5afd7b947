import type {
  NotificationEvent,
  PlannedNotification,
  SystemNotification,
} from '../types/notification';
import type { Subscribe } from '../utils/emitter';

/** Android settings, apart from the notification permission, that an alarm depends on. */
export type AlarmSetting = 'channel' | 'exactTiming';

/** Whether each setting is on. Both always are on iOS. */
export type AlarmAccess = Record<AlarmSetting, boolean>;

export interface Notifications {
  listNotifications(): Promise<SystemNotification[]>;
  /** Replaces the pending notification, or the countdown, that has the same id. */
  scheduleNotification(
    notification: PlannedNotification,
    options: { isExact: boolean },
  ): Promise<void>;
  /** Removes the notification, whether pending or displayed. */
  cancelNotification(id: string): Promise<void>;
  getAlarmAccess(): Promise<AlarmAccess>;
  openAlarmSetting(setting: AlarmSetting): Promise<void>;
  /** Fires while the app is in the foreground, and for the tap that launched it. */
  subscribe: Subscribe<NotificationEvent>;
}
