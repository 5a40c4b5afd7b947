import { createContext, useContext } from 'react';
import type { GridMetrics } from '../../domain/schedule/gridMetrics';
import type { EventsByDate } from '../../types/schedule';

export type MonthGrid = {
  today: string;
  eventsByDate: EventsByDate | undefined;
  metrics: GridMetrics;
  selectedDate?: string;
  /** Without it, days are not controls. */
  onSelectDate?: (date: string) => void;
};

/** react-native-calendars passes no custom props to a header or day component. */
export const MonthGridContext = createContext<MonthGrid | undefined>(undefined);

export function useMonthGrid(): MonthGrid {
  const grid = useContext(MonthGridContext);
  if (!grid) {
    throw new Error('useMonthGrid was called outside MonthCalendar');
  }
  return grid;
}
