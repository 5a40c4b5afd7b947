import { useState } from 'react';
import { addMonths, getMonth } from '../../domain/schedule/dates';
import { useToday } from '../useToday';

export type DateSelection = {
  today: string;
  selectedDate: string;
  /** The month of `selectedDate`. */
  month: string;
  selectDate: (date: string) => void;
  /** Selects the 1st of the target month, or today when that month contains it. */
  moveByMonths: (monthCount: number) => void;
};

export function useDateSelection(): DateSelection {
  const today = useToday();
  // Undefined while today is selected, so that the selection follows it at midnight.
  const [fixedDate, setFixedDate] = useState<string>();
  const selectedDate = fixedDate ?? today;
  const month = getMonth(selectedDate);

  function selectDate(date: string): void {
    setFixedDate(date === today ? undefined : date);
  }

  function moveByMonths(monthCount: number): void {
    const targetMonth = addMonths(month, monthCount);
    selectDate(targetMonth === getMonth(today) ? today : `${targetMonth}-01`);
  }

  return { today, selectedDate, month, selectDate, moveByMonths };
}
