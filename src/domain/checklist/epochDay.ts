import { memoize } from 'es-toolkit';
import { DAY_MS, DAYS_PER_WEEK } from '../../constants/time';

/** A calendar date as the number of days since 1970-01-01. It has no time zone. */
export type EpochDay = number;

/** `endDay` is exclusive. */
export type DayRange = { startDay: EpochDay; endDay: EpochDay };

const EPOCH_ISO_WEEKDAY = 4;

/** Returns `YYYY-MM-DD`. Memoized, because statistics look up each date once per item. */
export const formatEpochDay: (day: EpochDay) => string = memoize(
  (day: EpochDay) => new Date(day * DAY_MS).toISOString().slice(0, 10),
);

export function parseEpochDay(date: string): EpochDay {
  return Date.parse(date) / DAY_MS;
}

export function containsDay(range: DayRange, day: EpochDay): boolean {
  return range.startDay <= day && day < range.endDay;
}

export function getIsoWeekday(day: EpochDay): number {
  return day - getWeekStartDay(day, 1) + 1;
}

/** The latest day up to `day` that falls on `weekday`. Both 0 and 7 are Sunday. */
export function getWeekStartDay(day: EpochDay, weekday: number): EpochDay {
  const anchorDay = weekday - EPOCH_ISO_WEEKDAY;
  const weekCount = Math.floor((day - anchorDay) / DAYS_PER_WEEK);
  return anchorDay + weekCount * DAYS_PER_WEEK;
}

export function getLocalDay(timeMs: number): EpochDay {
  const date = new Date(timeMs);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/**
 * The instant of a local time. A time skipped by daylight saving moves forward by
 * the gap, and a repeated time resolves to its first occurrence.
 */
export function getLocalTimeMs(day: EpochDay, minuteOfDay: number): number {
  return new Date(1970, 0, 1 + day, 0, minuteOfDay).getTime();
}
