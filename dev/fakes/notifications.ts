import { sortBy } from 'es-toolkit';
import type {
  AlarmAccess,
  AlarmSetting,
  Notifications,
} from '../../src/services/notifications';
import type {
  NotificationEvent,
  NotificationKind,
  PlannedNotification,
} from '../../src/types/notification';
import { createEmitter } from '../../src/utils/emitter';
import { createFakeClock } from './clock';
import { createSystemValue, type FakeMemory } from './memory';

type ScheduledNotification = PlannedNotification & { isExact: boolean };

export type FakeNotification = ScheduledNotification & { isDisplayed: boolean };

export interface FakeNotifications extends Notifications {
  openedSettings: AlarmSetting[];
  /** Earliest first. One is displayed once the wall time reaches its `fireAtMs`. */
  getNotifications(kind?: NotificationKind): FakeNotification[];
  setAlarmAccess(changes: Partial<AlarmAccess>): void;
  emitEvent(event: NotificationEvent): void;
}

export function createFakeNotifications(memory: FakeMemory): FakeNotifications {
  const clock = createFakeClock(memory);
  const emitter = createEmitter<NotificationEvent>();
  const scheduled = createSystemValue<ScheduledNotification[]>(
    memory,
    'notifications',
    [],
  );
  const alarmAccess = createSystemValue<AlarmAccess>(memory, 'alarmAccess', {
    channel: true,
    exactTiming: true,
  });
  const openedSettings: AlarmSetting[] = [];

  function getNotifications(kind?: NotificationKind): FakeNotification[] {
    return sortBy(scheduled.getValue(), ['fireAtMs'])
      .filter(notification => kind === undefined || notification.kind === kind)
      .map(notification => ({
        ...notification,
        isDisplayed:
          notification.kind === 'countdown' ||
          notification.fireAtMs <= clock.getWallTimeMs(),
      }));
  }

  function listOthers(id: string): ScheduledNotification[] {
    return scheduled.getValue().filter(notification => notification.id !== id);
  }

  return {
    openedSettings,
    getNotifications,
    subscribe: emitter.subscribe,
    emitEvent: emitter.emit,
    listNotifications: async () => getNotifications(),
    async scheduleNotification(notification, { isExact }) {
      scheduled.setValue([
        ...listOthers(notification.id),
        { ...notification, isExact },
      ]);
    },
    async cancelNotification(id) {
      scheduled.setValue(listOthers(id));
    },
    getAlarmAccess: async () => alarmAccess.getValue(),
    setAlarmAccess: changes =>
      alarmAccess.setValue({ ...alarmAccess.getValue(), ...changes }),
    async openAlarmSetting(setting) {
      openedSettings.push(setting);
    },
  };
}
