import { getNextMidnightMs } from '../domain/time/boundaries';
import { getLocalDate } from '../domain/time/calendar';
import { useNow } from './useNow';

/** The local date as `YYYY-MM-DD`, which changes at midnight. */
export function useToday(): string {
  return getLocalDate(useNow(getNextMidnightMs));
}
