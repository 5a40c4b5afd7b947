import { range } from 'es-toolkit';
import type {
  CompletionEntries,
  CompletionEntry,
  CompletionLog,
} from '../../types/checklist';
import { formatEpochDay, type DayRange, type EpochDay } from './epochDay';
import { MAX_DAYS_AHEAD } from './periods';

/** The logs of one item: one from each device that has changed it. */
export type ItemLogs = readonly CompletionLog[];

/** The latest `changedAt` wins, then the log id, which sorts by device id. */
function getWinningEntry(
  logs: ItemLogs,
  day: EpochDay,
): CompletionEntry | undefined {
  const date = formatEpochDay(day);
  let winner: CompletionEntry | undefined;
  let winnerLogId = '';
  for (const { id, entries } of logs) {
    const entry: CompletionEntry | undefined = entries[date];
    const isWinner =
      entry &&
      (!winner ||
        entry.changedAt > winner.changedAt ||
        (entry.changedAt === winner.changedAt && id > winnerLogId));
    if (isWinner) {
      winner = entry;
      winnerLogId = id;
    }
  }
  return winner;
}

export function isDoneOnDay(logs: ItemLogs, day: EpochDay): boolean {
  return getWinningEntry(logs, day)?.done ?? false;
}

/** The current period also counts completions made in a time zone that is ahead of this one. */
function getCountedEndDay({ endDay }: DayRange, today: EpochDay): EpochDay {
  return endDay > today ? today + MAX_DAYS_AHEAD + 1 : endDay;
}

/** Reads only the dates of `period`, so the cost does not grow with the history. */
export function isDoneInPeriod(
  logs: ItemLogs,
  period: DayRange,
  today: EpochDay,
): boolean {
  const endDay = getCountedEndDay(period, today);
  for (let day = period.startDay; day < endDay; day += 1) {
    if (isDoneOnDay(logs, day)) {
      return true;
    }
  }
  return false;
}

type CompletionChange = {
  done: boolean;
  period: DayRange;
  today: EpochDay;
  nowMs: number;
};

/** The entries to add to this device's log. Unchecking clears every date that counts for `period`. */
export function createCompletionEntries(
  logs: ItemLogs,
  { done, period, today, nowMs }: CompletionChange,
): CompletionEntries {
  const days = done
    ? [Math.min(today, period.endDay - 1)]
    : range(period.startDay, getCountedEndDay(period, today)).filter(day =>
        isDoneOnDay(logs, day),
      );
  return Object.fromEntries(
    days.map(day => {
      // changedAt exceeds every known value for the date, so that a wrong clock cannot undo it.
      const knownChangedAt = getWinningEntry(logs, day)?.changedAt ?? 0;
      const changedAt = Math.max(nowMs, knownChangedAt + 1);
      return [formatEpochDay(day), { done, changedAt }];
    }),
  );
}
