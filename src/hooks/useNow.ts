import { useLayoutEffect, useState } from 'react';
import { DAY_MS } from '../constants/time';
import { useServices } from '../context/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * The wall time, updated at each time that `getNextTickMs` returns, on a clock or time
 * zone change, and when the screen becomes visible. No timeout runs while it is not.
 * `getNextTickMs` must keep its identity between renders.
 */
export function useNow(getNextTickMs: (nowMs: number) => number): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  // An object, so that a time zone change renders even within the same millisecond.
  const [tick, setTick] = useState(() => ({ nowMs: clock.getWallTimeMs() }));

  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function handleTick(): void {
      const nowMs = clock.getWallTimeMs();
      setTick({ nowMs });
      clearTimeout(timeout);
      // setTimeout overflows past 24 days.
      timeout = setTimeout(
        handleTick,
        Math.min(getNextTickMs(nowMs) - nowMs, DAY_MS),
      );
    }

    handleTick();
    const unsubscribe = clock.subscribe(handleTick);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, getNextTickMs, isVisible]);

  return tick.nowMs;
}
