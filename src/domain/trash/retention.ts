import { clamp } from 'es-toolkit';
import { DAY_MS } from '../../constants/time';
import type { SyncedRecord } from '../../types/record';
import type { Settings } from '../../types/settings';
import { isSyncActive } from '../sync/activation';
import { isPurgeMarker } from '../sync/versions';

export const RETENTION_DAYS = 30;

/** A deleted version that still has its content. */
export function isTombstone(version: SyncedRecord): boolean {
  return version.deleted && !isPurgeMarker(version);
}

export function getTrashedAt(tombstone: SyncedRecord): number {
  return tombstone.trashedAt ?? tombstone.updatedAt;
}

function getRemainingMs(tombstone: SyncedRecord, nowMs: number): number {
  return getTrashedAt(tombstone) + RETENTION_DAYS * DAY_MS - nowMs;
}

export function getRemainingDays(
  tombstone: SyncedRecord,
  nowMs: number,
): number {
  return clamp(
    Math.ceil(getRemainingMs(tombstone, nowMs) / DAY_MS),
    1,
    RETENTION_DAYS,
  );
}

/**
 * While sync is on, time counts only up to the last complete run. Otherwise a device
 * that was offline would purge the items of a list that another device has restored.
 */
export function isExpired(
  tombstone: SyncedRecord,
  settings: Settings,
  nowMs: number,
): boolean {
  const confirmedMs = isSyncActive(settings)
    ? Math.min(nowMs, settings.lastSyncAt ?? 0)
    : nowMs;
  return getRemainingMs(tombstone, confirmedMs) <= 0;
}
