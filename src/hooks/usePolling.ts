import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { useIsScreenVisible } from './useIsScreenVisible';

type PollingOptions = { intervalMs: number; isEnabled: boolean };

/**
 * Calls `refreshData` when the screen becomes visible, then every `intervalMs` and on a
 * clock or time zone change while it stays so. It must keep its identity between renders.
 */
export function usePolling(
  refreshData: () => void,
  { intervalMs, isEnabled }: PollingOptions,
): void {
  const { clock } = useServices();
  const isActive = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    refreshData();
    const interval = setInterval(refreshData, intervalMs);
    const unsubscribe = clock.subscribe(refreshData);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, intervalMs, isActive, refreshData]);
}
