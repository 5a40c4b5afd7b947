import type { CalendarEvent, TimeRange } from '../types/schedule';

export interface Calendar {
  /**
   * Every occurrence that overlaps `range`, and possibly some next to it, in any order.
   * Call it only with the `calendar` permission. Rejects when the calendar cannot be read.
   */
  getEvents(range: TimeRange): Promise<CalendarEvent[]>;
}
