import { partition, sortBy } from 'es-toolkit';
import { HOUR_MS } from '../../constants/time';
import type {
  PlannedNotification,
  SystemNotification,
} from '../../types/notification';

/** Android's limit. That of iOS is 64. */
const MAX_PENDING_COUNT = 50;

/** Android delivers an inexact notification up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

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

function isDueReminder(
  { kind, isDisplayed, fireAtMs }: SystemNotification,
  nowMs: number,
): boolean {
  const isAwaitingDelivery =
    fireAtMs <= nowMs && nowMs < fireAtMs + MAX_DELIVERY_DELAY_MS;
  return kind === 'reminder' && (isDisplayed || isAwaitingDelivery);
}

/** The notifications of `existing` to cancel. */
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
  return existing.filter(notification => {
    const { id, kind, isDisplayed } = notification;
    if (expectedIds.has(id)) {
      // Scheduling the new deadline would leave the displayed alarm sounding.
      return kind === 'alarm' && isDisplayed;
    }
    return !dueIds.has(id) && !isDueReminder(notification, nowMs);
  });
}
