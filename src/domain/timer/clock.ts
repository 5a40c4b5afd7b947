import type { ClockReading } from '../../types/timer';

/** The two clocks are read separately, so `wallOffsetMs` jitters between readings. */
const OFFSET_TOLERANCE_MS = 250;

export function getWallTime(clock: ClockReading, monotonicMs: number): number {
  return monotonicMs + clock.wallOffsetMs;
}

/** Keeps the previous `wallOffsetMs` unless the wall clock has moved. */
export function stabilizeReading(
  previous: ClockReading,
  current: ClockReading,
): ClockReading {
  const driftMs = Math.abs(current.wallOffsetMs - previous.wallOffsetMs);
  return driftMs > OFFSET_TOLERANCE_MS
    ? current
    : { ...current, wallOffsetMs: previous.wallOffsetMs };
}

function hasRebooted(saved: ClockReading, current: ClockReading): boolean {
  if (saved.bootId !== undefined && current.bootId !== undefined) {
    return saved.bootId !== current.bootId;
  }
  // wallOffsetMs is also the wall time of the boot.
  return (
    current.nowMs < saved.nowMs ||
    current.wallOffsetMs >= getWallTime(saved, saved.nowMs)
  );
}

/** The amount that converts a monotonic time of `saved`'s boot to `current`'s boot. */
export function getRebootShiftMs(
  saved: ClockReading,
  current: ClockReading,
): number {
  if (!hasRebooted(saved, current)) {
    return 0;
  }
  // The save preceded the boot, even if the wall clock has since been set back.
  return Math.min(saved.wallOffsetMs - current.wallOffsetMs, -saved.nowMs);
}
