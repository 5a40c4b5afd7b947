import type { Stopwatch } from '../../types/timer';
import { MAX_LAP_COUNT } from './limits';

export const HUNDREDTH_MS = 10;

export const INITIAL_STOPWATCH: Stopwatch = { accumulatedMs: 0, splitsMs: [] };

export type Lap = {
  lapNumber: number;
  durationMs: number;
  splitMs: number;
  rank?: 'fastest' | 'slowest';
};

export function isStopwatchRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.originMs !== undefined;
}

export function getStopwatchStatus(
  stopwatch: Stopwatch,
): 'idle' | 'running' | 'paused' {
  if (isStopwatchRunning(stopwatch)) {
    return 'running';
  }
  return stopwatch.accumulatedMs > 0 ? 'paused' : 'idle';
}

export function getElapsedMs(
  { originMs, accumulatedMs }: Stopwatch,
  nowMs: number,
): number {
  return originMs === undefined ? accumulatedMs : nowMs - originMs;
}

export function startStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { ...stopwatch, originMs: nowMs - getElapsedMs(stopwatch, nowMs) };
}

export function pauseStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return {
    accumulatedMs: getElapsedMs(stopwatch, nowMs),
    splitsMs: stopwatch.splitsMs,
  };
}

export function canAddLap(stopwatch: Stopwatch): boolean {
  return (
    isStopwatchRunning(stopwatch) && stopwatch.splitsMs.length < MAX_LAP_COUNT
  );
}

export function addLap(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  if (!canAddLap(stopwatch)) {
    return stopwatch;
  }
  // Truncated to the displayed precision, so that the lap times add up to the total.
  const elapsedMs = getElapsedMs(stopwatch, nowMs);
  const splitMs = elapsedMs - (elapsedMs % HUNDREDTH_MS);
  return { ...stopwatch, splitsMs: [...stopwatch.splitsMs, splitMs] };
}

/** Oldest first. Unless all laps are equal, the first fastest and first slowest have a `rank`. */
export function listLaps(splitsMs: readonly number[]): Lap[] {
  const laps: Lap[] = splitsMs.map((splitMs, index) => ({
    lapNumber: index + 1,
    durationMs: splitMs - (splitsMs[index - 1] ?? 0),
    splitMs,
  }));
  const durationsMs = laps.map(lap => lap.durationMs);
  const fastestMs = Math.min(...durationsMs);
  const slowestMs = Math.max(...durationsMs);
  if (fastestMs < slowestMs) {
    laps[durationsMs.indexOf(fastestMs)].rank = 'fastest';
    laps[durationsMs.indexOf(slowestMs)].rank = 'slowest';
  }
  return laps;
}
