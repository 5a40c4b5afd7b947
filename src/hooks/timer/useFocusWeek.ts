import { useMemo } from 'react';
import { useStores } from '../../context/StoresContext';
import { getNextMidnightMs } from '../../domain/time/boundaries';
import { summarizeWeek, type FocusWeek } from '../../domain/timer/statistics';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';
import { useRecords } from '../useRecords';

/** `weekOffset` is 0 for this week and -1 for the one before. */
export function useFocusWeek(weekOffset: number): FocusWeek {
  const log = useRecords(useStores().collections.focusLog);
  const nowMs = useNow(getNextMidnightMs);
  const { firstWeekday } = useLocale();
  return useMemo(
    () => summarizeWeek(log, nowMs, firstWeekday, weekOffset),
    [log, nowMs, firstWeekday, weekOffset],
  );
}
