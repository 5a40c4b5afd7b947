import type { Checklist, Period } from '../../types/checklist';
import { getLocalTimeMs, type DayRange, type EpochDay } from './epochDay';
import { getPeriodResult, type ChecklistHistory } from './history';

/** How many periods are planned, so that reminders continue while the app stays closed. */
const PLANNED_PERIOD_COUNTS: Record<Period, number> = {
  daily: 60,
  weekly: 26,
  monthly: 12,
};

type Reminder = {
  periodStartDay: EpochDay;
  fireAtMs: number;
  remainingCount: number;
};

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

/** One reminder after `nowMs` for each period that is neither complete, skipped nor inactive. */
export function planReminders(
  history: ChecklistHistory,
  nowMs: number,
): Reminder[] {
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
      periodStartDay: result.startDay,
      fireAtMs: getLocalTimeMs(
        getReminderDay(checklist, result, minuteOfDay),
        minuteOfDay,
      ),
      remainingCount: result.itemCount - result.doneCount,
    }))
    .filter(reminder => reminder.fireAtMs > nowMs);
}
