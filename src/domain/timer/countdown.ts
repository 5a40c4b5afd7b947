import { MINUTE_MS } from '../../constants/time';
import type { Countdown } from '../../types/timer';
import { MAX_DURATION_MS } from './limits';

export function createCountdown(totalMs: number): Countdown {
  return { status: 'idle', totalMs, remainingMs: totalMs };
}

export function getRemainingMs(countdown: Countdown, nowMs: number): number {
  return 'deadlineMs' in countdown
    ? Math.max(countdown.deadlineMs - nowMs, 0)
    : countdown.remainingMs;
}

export function startCountdown(countdown: Countdown, nowMs: number): Countdown {
  if ('deadlineMs' in countdown) {
    return countdown;
  }
  const { totalMs, remainingMs } = countdown;
  return { status: 'running', totalMs, deadlineMs: nowMs + remainingMs };
}

/** Requires that `countdown` has been advanced to `nowMs`. */
export function pauseCountdown(countdown: Countdown, nowMs: number): Countdown {
  if (countdown.status !== 'running') {
    return countdown;
  }
  const { totalMs, deadlineMs } = countdown;
  return { status: 'paused', totalMs, remainingMs: deadlineMs - nowMs };
}

/** Adds a minute, up to `MAX_DURATION_MS`. An ended countdown runs for a minute from `nowMs`. */
export function extendCountdown(
  countdown: Countdown,
  nowMs: number,
): Countdown {
  const previousMs = getRemainingMs(countdown, nowMs);
  const remainingMs = Math.min(previousMs + MINUTE_MS, MAX_DURATION_MS);
  const totalMs = countdown.totalMs + remainingMs - previousMs;
  return 'deadlineMs' in countdown
    ? { status: 'running', totalMs, deadlineMs: nowMs + remainingMs }
    : { ...countdown, totalMs, remainingMs };
}

export function advanceCountdown(
  countdown: Countdown,
  nowMs: number,
): Countdown {
  return countdown.status === 'running' && countdown.deadlineMs <= nowMs
    ? { ...countdown, status: 'ended' }
    : countdown;
}
