import { getNextMidnightMs } from '../../domain/time/boundaries';
import { getWallTime } from '../../domain/timer/clock';
import { formatFinishTime } from '../../domain/timer/format';
import type { Countdown } from '../../types/timer';
import { useNow } from '../useNow';
import { useTimerState } from './useTimerState';

/** The formatted wall time at which `countdown` ends. Undefined unless it is running. */
export function useFinishTime(
  countdown: Countdown | undefined,
): string | undefined {
  const { clock } = useTimerState();
  const nowMs = useNow(getNextMidnightMs);
  return countdown?.status === 'running'
    ? formatFinishTime(getWallTime(clock, countdown.deadlineMs), nowMs)
    : undefined;
}
