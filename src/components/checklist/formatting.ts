import moment from 'moment';
import {
  DAY_MS,
  DAYS_PER_WEEK,
  HOUR_MS,
  MINUTE_MS,
} from '../../constants/time';
import {
  formatEpochDay,
  getLocalDay,
  getNextPeriodStart,
  MAX_ITEM_COUNT,
  MAX_ITEM_LENGTH,
  type DayRange,
  type ItemError,
  type PeriodResult,
  type Progress,
} from '../../domain/checklist';
import { i18n } from '../../i18n';
import type { Checklist, Period } from '../../types/checklist';
import { formatDate } from '../../utils/formatting';

export function formatFraction({ doneCount, itemCount }: Progress): string {
  return `${doneCount}/${itemCount}`;
}

/** Only a `rate` of 1 reads as 100%. */
export function formatRate(rate: number | undefined): string {
  if (rate === undefined) {
    return '–';
  }
  return rate === 1 ? '100%' : `${Math.min(Math.round(rate * 100), 99)}%`;
}

export function formatItemError(error: ItemError): string {
  return i18n.t(`checklist.errors.${error}`, {
    maxLength: MAX_ITEM_LENGTH,
    maxCount: MAX_ITEM_COUNT,
  });
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return moment.utc(minuteOfDay * MINUTE_MS).format('HH:mm');
}

/** `weekday` is 1 for Monday, and wraps around after 7. */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday % DAYS_PER_WEEK);
}

export function formatShortWeekday(weekday: number): string {
  return moment.weekdaysShort(weekday % DAYS_PER_WEEK);
}

export function formatPeriodCount(period: Period, count: number): string {
  return i18n.t(`checklist.periodCount.${period}`, { count });
}

export function formatTimeToReset(checklist: Checklist, nowMs: number): string {
  const resetMs = getNextPeriodStart(checklist, nowMs);
  const remainingMs = resetMs - nowMs;
  if (remainingMs < HOUR_MS) {
    return i18n.t('checklist.resets.inMinutes', {
      minutes: Math.ceil(remainingMs / MINUTE_MS),
    });
  }
  if (remainingMs <= DAY_MS) {
    return i18n.t('checklist.resets.inHours', {
      hours: Math.floor(remainingMs / HOUR_MS),
    });
  }
  const isWithinWeek =
    getLocalDay(resetMs) - getLocalDay(nowMs) < DAYS_PER_WEEK;
  return i18n.t('checklist.resets.onDay', {
    day: formatDate(resetMs, isWithinWeek ? 'weekday' : 'shortMonthDay'),
  });
}

/** "3/6 done", or the reason that the period does not count. */
export function formatResult({
  status,
  doneCount,
  itemCount,
}: PeriodResult): string {
  return status === 'skipped' || status === 'inactive'
    ? i18n.t(`checklist.statuses.${status}`)
    : i18n.t('checklist.progress', { doneCount, itemCount });
}

export function formatPeriodDates({ startDay, endDay }: DayRange): string {
  const startDate = formatEpochDay(startDay);
  return endDay - startDay === 1
    ? formatDate(startDate, 'weekdayMonthDay')
    : i18n.t('checklist.dateRange', {
        start: formatDate(startDate, 'shortMonthDay'),
        end: formatDate(formatEpochDay(endDay - 1), 'shortMonthDay'),
      });
}

/** The screen reader's name for a period. */
export function formatPeriodLabel(result: PeriodResult): string {
  const label = `${formatPeriodDates(result)}: ${formatResult(result)}`;
  return result.status === 'missed'
    ? `${label}, ${i18n.t('checklist.statuses.missed')}`
    : label;
}
