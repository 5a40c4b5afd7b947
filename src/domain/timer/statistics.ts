import { orderBy, range, sumBy } from 'es-toolkit';
import moment from 'moment';
import { DAYS_PER_WEEK } from '../../constants/time';
import type { FocusLogEntry } from '../../types/timer';

export type FocusPeriod = {
  startMs: number;
  /** Exclusive. */
  endMs: number;
  /** Latest first. An entry belongs to the period in which it ended. */
  entries: FocusLogEntry[];
  totalMs: number;
};

export type FocusWeek = FocusPeriod & {
  days: FocusPeriod[];
  /** The current day, whichever week this is. */
  today: FocusPeriod;
  hasEarlierEntries: boolean;
};

function summarizePeriod(
  log: readonly FocusLogEntry[],
  startMs: number,
  dayCount: number,
): FocusPeriod {
  const endMs = moment(startMs).add(dayCount, 'days').valueOf();
  const entries = log.filter(
    ({ endedAt }) => endedAt >= startMs && endedAt < endMs,
  );
  return {
    startMs,
    endMs,
    entries: orderBy(entries, ['endedAt'], ['desc']),
    totalMs: sumBy(entries, entry => entry.durationMs),
  };
}

/** `weekOffset` is 0 for the week of `nowMs` and -1 for the one before. `firstWeekday` 0 is Sunday. */
export function summarizeWeek(
  log: readonly FocusLogEntry[],
  nowMs: number,
  firstWeekday: number,
  weekOffset: number,
): FocusWeek {
  const todayIndex =
    (moment(nowMs).day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const start = moment(nowMs)
    .add(weekOffset * DAYS_PER_WEEK - todayIndex, 'days')
    .startOf('day');
  const week = summarizePeriod(log, start.valueOf(), DAYS_PER_WEEK);
  const days = range(DAYS_PER_WEEK).map(dayIndex =>
    summarizePeriod(
      week.entries,
      start.clone().add(dayIndex, 'days').valueOf(),
      1,
    ),
  );
  return {
    ...week,
    days,
    today: summarizePeriod(log, moment(nowMs).startOf('day').valueOf(), 1),
    hasEarlierEntries: log.some(({ endedAt }) => endedAt < week.startMs),
  };
}
