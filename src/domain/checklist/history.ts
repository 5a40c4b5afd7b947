import { range } from 'es-toolkit';
import type {
  Checklist,
  ChecklistItem,
  Period,
  ResetSchedule,
} from '../../types/checklist';
import { isDoneInPeriod, isDoneOnDay, type ItemLogs } from './completions';
import {
  getIsoWeekday,
  getLocalDay,
  parseEpochDay,
  type DayRange,
  type EpochDay,
} from './epochDay';
import { getPeriodAt, getScheduleAt, getScheduleDay } from './periods';

export type LoggedItem = { item: ChecklistItem; logs: ItemLogs };

type HistoryItem = LoggedItem & {
  /** The first day on which the item counts. */
  firstDay: EpochDay;
};

/** A checklist with its items and completions, as seen on `today`. */
export type ChecklistHistory = {
  checklist: Checklist;
  items: readonly HistoryItem[];
  skippedDays: ReadonlySet<EpochDay>;
  today: EpochDay;
};

/**
 * - `empty`: the checklist had no items yet.
 * - `inactive`: a weekday outside `activeWeekdays`.
 * - `open`: unfinished, and the period has not ended.
 */
type PeriodStatus =
  'empty' | 'complete' | 'skipped' | 'inactive' | 'open' | 'missed';

export type Progress = { doneCount: number; itemCount: number };

export type PeriodResult = DayRange &
  Progress & {
    status: PeriodStatus;
    /** Differs from the checklist's `period` before a schedule change. */
    period: Period;
  };

function getFirstDay(
  checklist: Checklist,
  { item, logs }: LoggedItem,
  today: EpochDay,
): EpochDay {
  // The schedule of the day before decides whether that day had ended at createdAt.
  const schedule = getScheduleAt(
    checklist,
    getLocalDay(item.createdAt) - 1,
    today,
  );
  const createdDay = getScheduleDay(schedule, item.createdAt);
  if (createdDay > today) {
    // createdAt came from a wrong clock, so the earliest log entry replaces it.
    return logs
      .flatMap(log => Object.keys(log.entries).map(parseEpochDay))
      .reduce((earliest, day) => (day < earliest ? day : earliest), today);
  }
  // The item may have been created and completed in a time zone that is a day behind.
  return isDoneOnDay(logs, createdDay - 1) ? createdDay - 1 : createdDay;
}

export function createHistory(
  checklist: Checklist,
  loggedItems: readonly LoggedItem[],
  today: EpochDay,
): ChecklistHistory {
  return {
    checklist,
    today,
    skippedDays: new Set(checklist.skippedDates.map(parseEpochDay)),
    items: loggedItems.map(loggedItem => ({
      ...loggedItem,
      firstDay: getFirstDay(checklist, loggedItem, today),
    })),
  };
}

/** The current items that had been created by the end of `period`. */
export function getPeriodItems(
  history: ChecklistHistory,
  period: DayRange,
): HistoryItem[] {
  return history.items.filter(({ firstDay }) => firstDay < period.endDay);
}

export function isPeriodSkipped(
  { skippedDays }: ChecklistHistory,
  { startDay, endDay }: DayRange,
): boolean {
  return range(startDay, endDay).some(day => skippedDays.has(day));
}

function getPeriodStatus(
  history: ChecklistHistory,
  schedule: ResetSchedule,
  period: DayRange,
  { doneCount, itemCount }: Progress,
): PeriodStatus {
  if (itemCount === 0) {
    return 'empty';
  }
  if (doneCount === itemCount) {
    return 'complete';
  }
  if (isPeriodSkipped(history, period)) {
    return 'skipped';
  }
  if (
    schedule.period === 'daily' &&
    !schedule.activeWeekdays.includes(getIsoWeekday(period.endDay - 1))
  ) {
    return 'inactive';
  }
  return period.endDay > history.today ? 'open' : 'missed';
}

/** The result of the period that contains `day`. */
export function getPeriodResult(
  history: ChecklistHistory,
  day: EpochDay = history.today,
): PeriodResult {
  const { checklist, today } = history;
  const schedule = getScheduleAt(checklist, day, today);
  const period = getPeriodAt(checklist, day, today);
  const items = getPeriodItems(history, period);
  const doneItems = items.filter(({ logs }) =>
    isDoneInPeriod(logs, period, today),
  );
  const progress = { doneCount: doneItems.length, itemCount: items.length };
  return {
    ...period,
    ...progress,
    period: schedule.period,
    status: getPeriodStatus(history, schedule, period, progress),
  };
}

/** The results of `periodCount` consecutive periods, oldest first. The last one contains `lastDay`. */
export function getPeriodResults(
  history: ChecklistHistory,
  periodCount: number,
  lastDay: EpochDay = history.today,
): PeriodResult[] {
  const results = [getPeriodResult(history, lastDay)];
  while (results.length < periodCount) {
    results.unshift(getPeriodResult(history, results[0].startDay - 1));
  }
  return results;
}

/** 0..1, and 0 with no items. */
export function getProgressRatio({ doneCount, itemCount }: Progress): number {
  return itemCount === 0 ? 0 : doneCount / itemCount;
}

/** Whether the period is excluded from streaks, rates and reminders. */
export function isExempt({ status }: PeriodResult): boolean {
  return status === 'skipped' || status === 'inactive';
}
