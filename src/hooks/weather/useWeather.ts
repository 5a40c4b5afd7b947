import { useCallback } from 'react';
import { useStore } from 'zustand';
import { MINUTE_MS } from '../../constants/time';
import { useStores } from '../../context/StoresContext';
import { getCacheExpiryMs, isCacheUsable } from '../../domain/weather';
import type { PermissionStatus } from '../../services/permissions';
import type { RefreshStatus } from '../../stores/weather/weatherStore';
import type { WeatherCache } from '../../types/weather';
import { useLoadStatus } from '../useLoadStatus';
import { useNow } from '../useNow';
import { usePermission } from '../usePermission';
import { usePolling } from '../usePolling';

/** Shorter than the refresh interval, so that a failed request is retried soon. */
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

type WeatherStatus = {
  /** Undefined until both the permission and the stored state are known. */
  permissionStatus: PermissionStatus | undefined;
  isOn: boolean;
  refreshStatus: RefreshStatus;
  /** Undefined when there is nothing to show. */
  currentWeather: WeatherCache | undefined;
};

/** The weather, kept current while the screen is visible. It never prompts. */
export function useWeather(): WeatherStatus {
  const { weather } = useStores();
  const isLoaded = useLoadStatus([weather.state]) === 'ready';
  const { status } = usePermission('location');
  const { isEnabled, cache } = useStore(weather.state);
  const refreshStatus = useStore(weather.refreshStatus);
  const usableCache = useUsableCache(cache);
  const isOn = isLoaded && isEnabled && status === 'granted';
  usePolling(weather.refreshWeather, {
    intervalMs: POLL_INTERVAL_MS,
    isEnabled: isOn,
  });
  return {
    permissionStatus: isLoaded ? status : undefined,
    isOn,
    refreshStatus,
    // Until the first refresh, the device may have left Japan since `cache` was stored.
    currentWeather:
      isOn && refreshStatus !== 'pending' ? usableCache : undefined,
  };
}

/** Returns `cache` until it expires. */
function useUsableCache(
  cache: WeatherCache | undefined,
): WeatherCache | undefined {
  const expiryMs = cache ? getCacheExpiryMs(cache) : Infinity;
  const nowMs = useNow(
    useCallback(
      timeMs => (timeMs < expiryMs ? expiryMs : Infinity),
      [expiryMs],
    ),
  );
  return cache && isCacheUsable(cache, nowMs) ? cache : undefined;
}
