import type { Checklist, Period } from '../../types/checklist';
import { getLocalTimeMs, type DayRange, type EpochDay } from './epochDay';
import { getPeriodResult, type ChecklistHistory } from './history';

/** How many periods are planned, so that reminders continue while the app stays closed. */
const PLANNED_PERIOD_COUNTS: Record<Period, number> = {
  daily: 60,
  weekly: 26,
  monthly: 12,
};

type Reminder = { fireAtMs: number; remainingCount: number };

/** The calendar day of the reminder, which always falls inside `period`. */
function getReminderDay(
  checklist: Checklist,
  { startDay, endDay }: DayRange,
  minuteOfDay: number,
): EpochDay {
  // A time earlier than resetMinuteOfDay belongs to the following calendar day.
  const dayOffset = minuteOfDay < checklist.resetMinuteOfDay ? 1 : 0;
  const preferredDay = endDay - checklist.reminderDaysBeforeReset;
  return checklist.period !== 'daily' && preferredDay >= startDay + dayOffset
    ? preferredDay
    : endDay - 1 + dayOffset;
}

/**
 * One reminder for each period, from the current one, that is neither complete, skipped
 * nor inactive. The first may be in the past, which keeps its notification displayed.
 */
export function planReminders(history: ChecklistHistory): Reminder[] {
  const { checklist } = history;
  const minuteOfDay = checklist.reminderMinuteOfDay;
  if (minuteOfDay === undefined) {
    return [];
  }
  const results = [getPeriodResult(history)];
  while (results.length < PLANNED_PERIOD_COUNTS[checklist.period]) {
    results.push(getPeriodResult(history, results[results.length - 1].endDay));
  }
  return results
    .filter(result => result.status === 'open')
    .map(result => ({
      fireAtMs: getLocalTimeMs(
        getReminderDay(checklist, result, minuteOfDay),
        minuteOfDay,
      ),
      remainingCount: result.itemCount - result.doneCount,
    }));
}
