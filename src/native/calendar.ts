import type { Calendar } from '../services/calendar';

// SCAFFOLD
export function createNativeCalendar(): Calendar {
  return {};
}
