import { getElapsedMs } from '../../domain/timer/stopwatch';
import type { Stopwatch } from '../../types/timer';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useMonotonicTime } from './useMonotonicTime';

/** Renders the caller every `intervalMs` while `stopwatch` runs, so call it in a leaf component. */
export function useElapsedTime(
  stopwatch: Stopwatch,
  intervalMs: number,
): number {
  const nowMs = useMonotonicTime({
    originMs: stopwatch.originMs,
    intervalMs,
    isVisible: useIsScreenVisible(),
  });
  return getElapsedMs(stopwatch, nowMs);
}
