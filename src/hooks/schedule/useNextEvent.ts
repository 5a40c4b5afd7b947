import { useCallback, useMemo } from 'react';
import { getMonth } from '../../domain/schedule/dates';
import {
  findNextEvent,
  getNextEventChangeMs,
} from '../../domain/schedule/nextEvent';
import type { CalendarEvent } from '../../types/schedule';
import { useNow } from '../useNow';
import { useAgenda } from './useAgenda';

type NextEvent = {
  event: CalendarEvent | undefined;
  /** False until the calendar has been read. */
  isLoaded: boolean;
};

export function useNextEvent(today: string): NextEvent {
  const { eventsByDate } = useAgenda(getMonth(today));
  const events = useMemo(
    () => (eventsByDate ? [...eventsByDate.values()].flat() : []),
    [eventsByDate],
  );
  const nowMs = useNow(
    useCallback(timeMs => getNextEventChangeMs(events, timeMs), [events]),
  );
  return {
    event: findNextEvent(events, nowMs),
    isLoaded: eventsByDate !== undefined,
  };
}
