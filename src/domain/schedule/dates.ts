import moment from 'moment';
import { DAYS_PER_WEEK } from '../../constants/time';
import type { TimeRange } from '../../types/schedule';
import { getNextMidnightMs } from '../time/boundaries';

// A `date` is `YYYY-MM-DD` and a `month` is `YYYY-MM`, both in the device's time zone.

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, monthCount: number): string {
  return moment(month).add(monthCount, 'months').format('YYYY-MM');
}

export function getDayRange(date: string): TimeRange {
  const startMs = moment(date).valueOf();
  return { startMs, endMs: getNextMidnightMs(startMs) };
}

/** Computed in UTC, where no day is shortened by daylight saving time. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return moment.utc(toDate).diff(moment.utc(fromDate), 'days');
}

/** The number of rows in the grid of `month`. `firstWeekday` 0 is Sunday. */
export function countWeeks(month: string, firstWeekday: number): number {
  const firstDay = moment(month);
  const leadingDayCount =
    (firstDay.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Math.ceil((leadingDayCount + firstDay.daysInMonth()) / DAYS_PER_WEEK);
}
