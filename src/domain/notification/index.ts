import { partition, sortBy } from 'es-toolkit';
import type {
  PlannedNotification,
  SystemNotification,
} from '../../types/notification';

/** Android's limit. That of iOS is 64. */
const MAX_PENDING_COUNT = 50;

/**
 * The notifications to hand to the system: every countdown, every future alarm, and the
 * earliest future reminders that fit in `MAX_PENDING_COUNT`. A past one is never sent again.
 */
export function getExpectedNotifications(
  plan: readonly PlannedNotification[],
  nowMs: number,
): PlannedNotification[] {
  const [countdowns, scheduled] = partition(
    plan,
    ({ kind }) => kind === 'countdown',
  );
  const [alarms, reminders] = partition(
    scheduled.filter(({ fireAtMs }) => fireAtMs > nowMs),
    ({ kind }) => kind === 'alarm',
  );
  const pending = [...alarms, ...sortBy(reminders, ['fireAtMs'])];
  return [...pending.slice(0, MAX_PENDING_COUNT), ...countdowns];
}

/** The notifications of `existing` to cancel. A due one stays for as long as it is in `plan`. */
export function getObsoleteNotifications(
  existing: readonly SystemNotification[],
  plan: readonly PlannedNotification[],
  nowMs: number,
): SystemNotification[] {
  const expectedIds = new Set(
    getExpectedNotifications(plan, nowMs).map(({ id }) => id),
  );
  const dueIds = new Set(
    plan.filter(({ fireAtMs }) => fireAtMs <= nowMs).map(({ id }) => id),
  );
  return existing.filter(({ id, kind, isDisplayed }) => {
    if (expectedIds.has(id)) {
      // Scheduling the new deadline would leave the displayed alarm sounding.
      return kind === 'alarm' && isDisplayed;
    }
    return !dueIds.has(id);
  });
}
