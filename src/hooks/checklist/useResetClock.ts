import { useCallback } from 'react';
import { getNextDayStart } from '../../domain/checklist';
import type { Checklist } from '../../types/checklist';
import { useNow } from '../useNow';

/** The wall time, updated whenever a new day begins for one of `checklists`. */
export function useResetClock(
  checklists: Checklist | readonly Checklist[],
): number {
  return useNow(
    useCallback(
      (nowMs: number) =>
        Math.min(
          ...[checklists]
            .flat()
            .map(checklist => getNextDayStart(checklist, nowMs)),
        ),
      [checklists],
    ),
  );
}
