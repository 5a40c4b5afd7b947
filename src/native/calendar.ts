import moment from 'moment';
import { Platform } from 'react-native';
import CalendarEvents, {
  type CalendarEventReadable,
} from 'react-native-calendar-events';
import { TOOLS } from '../constants/tools';
import { getDayRange } from '../domain/schedule/dates';
import type { Calendar } from '../services/calendar';
import type { CalendarEvent, TimeRange } from '../types/schedule';

/**
 * Android reports an all-day event as UTC midnights with an exclusive end. iOS reports
 * local times, and ends it at 23:59:59 on its last day.
 */
function convertAllDayRange({ startMs, endMs }: TimeRange): TimeRange {
  const parseTime = Platform.OS === 'android' ? moment.utc : moment;
  const [firstDay, lastDay] = [startMs, Math.max(startMs, endMs - 1)].map(
    timeMs => getDayRange(parseTime(timeMs).format('YYYY-MM-DD')),
  );
  return { startMs: firstDay.startMs, endMs: lastDay.endMs };
}

function convertEvent(event: CalendarEventReadable): CalendarEvent {
  const range = {
    startMs: Date.parse(event.startDate),
    endMs: Date.parse(event.endDate || event.startDate),
  };
  return {
    // The occurrences of a repeating event share `event.id`.
    id: `${event.id}/${event.startDate}`,
    title: event.title ?? '',
    location: event.location ?? '',
    calendarName: event.calendar?.title ?? '',
    color: event.calendar?.color ?? TOOLS.schedule.accent,
    isAllDay: event.allDay ?? false,
    ...(event.allDay ? convertAllDayRange(range) : range),
  };
}

export function createNativeCalendar(): Calendar {
  return {
    async getEvents({ startMs, endMs }) {
      const events = await CalendarEvents.fetchAllEvents(
        new Date(startMs).toISOString(),
        new Date(endMs).toISOString(),
      );
      return events.map(convertEvent);
    },
  };
}
