import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { BatteryStatus } from '../../services/battery';
import { useIsScreenVisible } from '../useIsScreenVisible';

export function useBatteryStatus(): BatteryStatus | undefined {
  const { battery } = useServices();
  const isVisible = useIsScreenVisible();
  const [status, setStatus] = useState<BatteryStatus>();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    function refreshStatus(): void {
      void battery.getStatus().then(setStatus);
    }
    refreshStatus();
    return battery.subscribe(refreshStatus);
  }, [battery, isVisible]);

  return status;
}
