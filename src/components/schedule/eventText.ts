import moment from 'moment';
import { DAYS_PER_WEEK } from '../../constants/time';
import { getEventDay } from '../../domain/schedule/agenda';
import { countDaysBetween } from '../../domain/schedule/dates';
import { getLocalDate } from '../../domain/time/calendar';
import { i18n } from '../../i18n';
import type { CalendarEvent } from '../../types/schedule';
import { formatDate } from '../../utils/formatting';

export function getEventTitle(event: CalendarEvent): string {
  return event.title.trim() || i18n.t('common.untitled');
}

/**
 * The start of an upcoming event, most significant part first: the time today, the
 * weekday and time within a week, and the date after that.
 */
export function formatStartParts(
  event: CalendarEvent,
  today: string,
): string[] {
  const start = moment(event.startMs);
  const time = formatDate(event.startMs, 'time');
  const dayOffset = countDaysBetween(today, getLocalDate(event.startMs));
  if (dayOffset === 0) {
    return [event.isAllDay ? i18n.t('schedule.today') : time];
  }
  if (dayOffset >= DAYS_PER_WEEK) {
    return [start.format(i18n.t('schedule.compactDateFormat'))];
  }
  const weekday = start.format(i18n.t('schedule.compactWeekdayFormat'));
  return event.isAllDay ? [weekday] : [weekday, time];
}

/** The lines of the agenda's time column, for the part of `event` that is on `date`. */
export function formatTimeLines(
  event: CalendarEvent,
  date: string,
): [primary: string, secondary?: string] {
  const { dayNumber, dayCount } = getEventDay(event, date);
  const isFirstDay = dayNumber === 1;
  const isLastDay = dayNumber === dayCount;
  if (event.isAllDay || (!isFirstDay && !isLastDay)) {
    return [i18n.t('schedule.allDay')];
  }
  const startTime = formatDate(event.startMs, 'time');
  const endTime = formatDate(event.endMs, 'time');
  if (!isFirstDay) {
    return [endTime, i18n.t('schedule.ends')];
  }
  return [startTime, isLastDay ? endTime : i18n.t('schedule.starts')];
}

export function formatEventSubtitle(
  event: CalendarEvent,
  date: string,
): string {
  const eventDay = getEventDay(event, date);
  return [
    eventDay.dayCount > 1 && i18n.t('schedule.dayOf', eventDay),
    event.location,
    event.calendarName,
  ]
    .filter(Boolean)
    .join(' · ');
}
