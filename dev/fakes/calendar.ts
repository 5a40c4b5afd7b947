import { isEventInRange } from '../../src/domain/schedule/agenda';
import type { Calendar } from '../../src/services/calendar';
import type { CalendarEvent } from '../../src/types/schedule';
import { createSystemValue, type FakeMemory } from './memory';

type CalendarFault = 'none' | 'readError';

export interface FakeCalendar extends Calendar {
  setEvents(events: CalendarEvent[]): void;
  setFault(fault: CalendarFault): void;
}

export function createFakeCalendar(memory: FakeMemory): FakeCalendar {
  const events = createSystemValue<CalendarEvent[]>(memory, 'calendar', []);
  let fault: CalendarFault = 'none';
  return {
    setEvents: events.setValue,
    setFault(nextFault) {
      fault = nextFault;
    },
    async getEvents(range) {
      if (fault === 'readError') {
        throw new Error('The fake calendar has the fault readError');
      }
      // Copies, since a native module returns new objects from each call.
      return events
        .getValue()
        .filter(event => isEventInRange(event, range))
        .map(event => ({ ...event }));
    },
  };
}
