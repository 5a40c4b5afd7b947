import { SECOND_MS } from '../../constants/time';
import { getRemainingMs } from '../../domain/timer/countdown';
import { formatRemaining } from '../../domain/timer/format';
import type { Countdown } from '../../types/timer';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useMonotonicTime } from './useMonotonicTime';

/** Renders the caller once a second while `countdown` runs, so call it in a leaf component. */
export function useRemainingText(countdown: Countdown): string {
  const nowMs = useMonotonicTime({
    originMs: countdown.status === 'running' ? countdown.deadlineMs : undefined,
    intervalMs: SECOND_MS,
    isVisible: useIsScreenVisible(),
  });
  return formatRemaining(getRemainingMs(countdown, nowMs));
}
