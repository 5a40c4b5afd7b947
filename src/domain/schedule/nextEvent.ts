import { minBy } from 'es-toolkit';
import type { CalendarEvent } from '../../types/schedule';
import { getNextMidnightMs } from '../time/boundaries';

/** A timed event is upcoming until it starts, and an all-day event until its first day ends. */
function getExpiryMs(event: CalendarEvent): number {
  return event.isAllDay ? getNextMidnightMs(event.startMs) : event.startMs;
}

/** The earliest upcoming event. An all-day event ranks after the timed events of its day. */
export function findNextEvent(
  events: readonly CalendarEvent[],
  nowMs: number,
): CalendarEvent | undefined {
  return minBy(
    events.filter(event => getExpiryMs(event) > nowMs),
    getExpiryMs,
  );
}

/** When the next event, or its distance in days, changes. */
export function getNextEventChangeMs(
  events: readonly CalendarEvent[],
  nowMs: number,
): number {
  const nextEvent = findNextEvent(events, nowMs);
  return Math.min(
    getNextMidnightMs(nowMs),
    nextEvent ? getExpiryMs(nextEvent) : Infinity,
  );
}
