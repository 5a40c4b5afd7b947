import type { NotificationAction } from '../../src/types/notification';
import type { FakeNotification } from '../fakes/notifications';
import type { Preview } from '../preview';
import { runInBackground, type ControlGroup } from './controlGroup';

const NOTHING_DELIVERED = 'No such notification has been delivered';

function findLatestDelivered({
  services,
}: Preview): FakeNotification | undefined {
  return services.notifications
    .getNotifications()
    .filter(({ kind, isDisplayed }) => isDisplayed && kind !== 'countdown')
    .at(-1);
}

function describePending({ services }: Preview): string {
  const pending = services.notifications
    .getNotifications()
    .filter(({ isDisplayed }) => !isDisplayed);
  if (pending.length === 0) {
    return 'None';
  }
  const [{ title, fireAtMs }] = pending;
  return `${pending.length} pending. Next: ${title}, ${new Date(fireAtMs).toLocaleString()}`;
}

function pressNotification(preview: Preview): string {
  const notification = findLatestDelivered(preview);
  if (!notification) {
    return NOTHING_DELIVERED;
  }
  const { lifecycle, notifications } = preview.services;
  lifecycle.setState('active');
  notifications.emitEvent({ type: 'press', url: notification.url });
  return notification.title;
}

function pressAction(preview: Preview, action: NotificationAction): string {
  const notification = findLatestDelivered(preview);
  if (!notification?.targetId) {
    return NOTHING_DELIVERED;
  }
  const { targetId, title } = notification;
  preview.services.notifications.emitEvent({
    type: 'action',
    action,
    targetId,
  });
  return title;
}

function setExactTiming({ services }: Preview, exactTiming: boolean): void {
  runInBackground(services, () =>
    services.notifications.setAlarmAccess({ exactTiming }),
  );
}

export const NOTIFICATION_CONTROLS: ControlGroup[] = [
  {
    title: 'Notifications',
    actions: {
      Pending: describePending,
      'Tap the latest': pressNotification,
      Stop: preview => pressAction(preview, 'dismiss'),
      '+1 min': preview => pressAction(preview, 'extend'),
      'Exact alarms on': preview => setExactTiming(preview, true),
      'Exact alarms off': preview => setExactTiming(preview, false),
    },
  },
];
