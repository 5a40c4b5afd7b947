import { useEffect, useReducer } from 'react';
import { useServices } from '../../context/ServicesContext';

type TickOptions = {
  /** Ticks are aligned to this monotonic time. Undefined stops them. */
  originMs: number | undefined;
  intervalMs: number;
  isVisible: boolean;
};

/** Returns the monotonic time, and renders the caller again at each tick while it is visible. */
export function useMonotonicTime({
  originMs,
  intervalMs,
  isVisible,
}: TickOptions): number {
  const { clock } = useServices();
  const [tickCount, handleTick] = useReducer((count: number) => count + 1, 0);
  const nowMs = clock.getMonotonicTimeMs();

  useEffect(() => {
    if (originMs === undefined || !isVisible) {
      return undefined;
    }
    const nextTickIndex = Math.floor((nowMs - originMs) / intervalMs) + 1;
    const delayMs =
      originMs + nextTickIndex * intervalMs - clock.getMonotonicTimeMs();
    const timeout = setTimeout(handleTick, Math.max(Math.ceil(delayMs), 0));
    return () => clearTimeout(timeout);
  }, [clock, intervalMs, isVisible, nowMs, originMs, tickCount]);

  return nowMs;
}
