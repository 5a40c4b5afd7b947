import moment from 'moment';
import type {
  CalendarEvent,
  EventsByDate,
  TimeRange,
} from '../../types/schedule';
import { getNextMidnightMs } from '../time/boundaries';
import { getLocalDate } from '../time/calendar';
import { addMonths, countDaysBetween } from './dates';

/** Two, so that the last day of a month still has upcoming events. */
export const AGENDA_MONTH_COUNT = 2;

export type EventProgress = 'upcoming' | 'ongoing' | 'ended';

type AgendaDay = { date: string; events: readonly CalendarEvent[] };

export function getAgendaRange(month: string): TimeRange {
  return {
    startMs: moment(month).valueOf(),
    endMs: moment(addMonths(month, AGENDA_MONTH_COUNT)).valueOf(),
  };
}

/** The inclusive end of `range`. An event with no duration occupies its start. */
export function getLastInstantMs({ startMs, endMs }: TimeRange): number {
  return Math.max(startMs, endMs - 1);
}

export function isEventInRange(
  event: CalendarEvent,
  range: TimeRange,
): boolean {
  return (
    event.startMs < range.endMs && getLastInstantMs(event) >= range.startMs
  );
}

function compareEvents(first: CalendarEvent, second: CalendarEvent): number {
  return (
    Number(second.isAllDay) - Number(first.isAllDay) ||
    first.startMs - second.startMs ||
    first.endMs - second.endMs
  );
}

/** Lists each event under every day of `range` that it overlaps, all-day events first. */
export function groupEventsByDate(
  events: readonly CalendarEvent[],
  range: TimeRange,
): EventsByDate {
  const sortedEvents = [...events].sort(compareEvents);
  const eventsByDate = new Map<string, CalendarEvent[]>();
  let startMs = range.startMs;
  while (startMs < range.endMs) {
    const day = { startMs, endMs: getNextMidnightMs(startMs) };
    const dayEvents = sortedEvents.filter(event => isEventInRange(event, day));
    if (dayEvents.length > 0) {
      eventsByDate.set(getLocalDate(startMs), dayEvents);
    }
    startMs = day.endMs;
  }
  return eventsByDate;
}

/** `firstDate`, even when it has no events, and each later day that has some. */
export function listAgendaDays(
  eventsByDate: EventsByDate,
  firstDate: string,
): AgendaDay[] {
  const laterDates = [...eventsByDate.keys()].filter(date => date > firstDate);
  return [firstDate, ...laterDates].map(date => ({
    date,
    events: eventsByDate.get(date) ?? [],
  }));
}

/** The position of `date` among the days that `event` overlaps. `dayNumber` starts at 1. */
export function getEventDay(
  event: CalendarEvent,
  date: string,
): { dayNumber: number; dayCount: number } {
  const firstDate = getLocalDate(event.startMs);
  const lastDate = getLocalDate(getLastInstantMs(event));
  return {
    dayNumber: countDaysBetween(firstDate, date) + 1,
    dayCount: countDaysBetween(firstDate, lastDate) + 1,
  };
}

export function getEventProgress(
  event: CalendarEvent,
  nowMs: number,
): EventProgress {
  if (nowMs < event.startMs) {
    return 'upcoming';
  }
  return nowMs < event.endMs ? 'ongoing' : 'ended';
}
