import { round } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import type { Position, WeatherCache } from '../../types/weather';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const MAX_CACHE_AGE_MS = 3 * HOUR_MS;

/** About 20 km. */
const MAX_CACHE_DISTANCE_DEGREES = 0.2;

/** Rounds to about 1 km. No finer position is sent or stored. */
export function roundPosition({ latitude, longitude }: Position): Position {
  return { latitude: round(latitude, 2), longitude: round(longitude, 2) };
}

/** The first instant at which `cache` is too old to show. */
export function getCacheExpiryMs(cache: WeatherCache): number {
  return cache.fetchedAt + MAX_CACHE_AGE_MS + 1;
}

/** A `fetchedAt` after `nowMs` means that the clock was set back, so the age is unknown. */
export function isCacheUsable(cache: WeatherCache, nowMs: number): boolean {
  return cache.fetchedAt <= nowMs && nowMs < getCacheExpiryMs(cache);
}

/** True when `cache` is recent and near enough to `position` that no request is needed. */
export function isCacheFresh(
  cache: WeatherCache,
  { latitude, longitude }: Position,
  nowMs: number,
): boolean {
  return (
    isCacheUsable(cache, nowMs) &&
    nowMs - cache.fetchedAt < REFRESH_INTERVAL_MS &&
    Math.hypot(latitude - cache.lat, longitude - cache.lon) <=
      MAX_CACHE_DISTANCE_DEGREES
  );
}
