import { difference } from 'es-toolkit';
import {
  getExpectedNotifications,
  getObsoleteNotifications,
} from '../../domain/notification';
import type { Services } from '../../services';
import type {
  NotificationKind,
  PlannedNotification,
} from '../../types/notification';

type ReconcileOptions = {
  isExact: boolean;
  /** The kinds whose source could not be read. Their notifications stay as they are. */
  unreadableKinds: readonly NotificationKind[];
};

type Reconciler = (
  plan: readonly PlannedNotification[],
  options: ReconcileOptions,
) => Promise<void>;

/** Unlike `Promise.all`, rejects only after every task has settled. */
async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

/** Creates the function that makes the system's notifications match a plan. Calls must not overlap. */
export function createReconciler({
  clock,
  notifications,
}: Services): Reconciler {
  // Empty at launch, so everything is scheduled again: a force stop on Android
  // clears the system's alarms while they are still listed as pending.
  const signaturesById = new Map<string, string>();

  async function scheduleIfChanged(
    notification: PlannedNotification,
    isExact: boolean,
  ): Promise<void> {
    // iOS stores a local date and time, so a new UTC offset needs a new request.
    const utcOffset = new Date(notification.fireAtMs).getTimezoneOffset();
    const signature = JSON.stringify([notification, isExact, utcOffset]);
    if (signaturesById.get(notification.id) !== signature) {
      await notifications.scheduleNotification(notification, { isExact });
      signaturesById.set(notification.id, signature);
    }
  }

  return async function reconcileNotifications(
    plan,
    { isExact, unreadableKinds },
  ) {
    const nowMs = clock.getWallTimeMs();
    const existing = await notifications.listNotifications();
    const obsoleteIds = getObsoleteNotifications(existing, plan, nowMs)
      .filter(({ kind }) => !unreadableKinds.includes(kind))
      .map(({ id }) => id);
    const missingIds = difference(
      [...signaturesById.keys()],
      existing.map(({ id }) => id),
    );
    [...obsoleteIds, ...missingIds].forEach(id => signaturesById.delete(id));

    await waitForAll(
      obsoleteIds.map(id => notifications.cancelNotification(id)),
    );
    await waitForAll(
      getExpectedNotifications(plan, nowMs).map(notification =>
        scheduleIfChanged(notification, isExact),
      ),
    );
  };
}
