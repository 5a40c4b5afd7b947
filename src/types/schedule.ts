/** One occurrence of an event in the device's calendar. */
export type CalendarEvent = {
  /** Unique per occurrence. */
  id: string;
  title: string;
  location: string;
  calendarName: string;
  /** The calendar's colour, as `#RRGGBB`. */
  color: string;
  /** An all-day event starts and ends at midnight in the device's time zone. */
  isAllDay: boolean;
  startMs: number;
  /** Exclusive. */
  endMs: number;
};

export type TimeRange = Pick<CalendarEvent, 'startMs' | 'endMs'>;

/** Keyed by `YYYY-MM-DD`, in ascending order. A date with no events is absent. */
export type EventsByDate = ReadonlyMap<string, readonly CalendarEvent[]>;
