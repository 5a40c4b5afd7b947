import type { SyncedRecord } from '../../types/record';
import {
  compareNewestFirst,
  createReplacedVersion,
  hasEqualContent,
  isCoveredBy,
  isPurgeMarker,
} from './versions';

/** The versions with content that no later version derives from or repeats. */
function findLosers(newestFirst: readonly SyncedRecord[]): SyncedRecord[] {
  return newestFirst.filter(
    (version, index) =>
      index > 0 &&
      !isPurgeMarker(version) &&
      !newestFirst.slice(0, index).some(later => isCoveredBy(version, later)) &&
      !hasEqualContent(version, newestFirst[0]),
  );
}

/**
 * Merges the `downloaded` versions of record `id` with the stored one, and returns the
 * versions to store. Replaced versions come first, so that they are written before
 * the winner overwrites their content.
 */
export function mergeVersions(
  id: string,
  downloaded: readonly SyncedRecord[],
  getStoredVersion: (id: string) => SyncedRecord | undefined,
  nowMs: number,
): SyncedRecord[] {
  const stored = getStoredVersion(id);
  const versions = (stored ? [stored, ...downloaded] : [...downloaded]).sort(
    compareNewestFirst,
  );
  const [winner] = versions;
  const replacedVersions = findLosers(versions)
    .map(loser => createReplacedVersion(loser, nowMs))
    // The user may have restored or purged one that is stored already.
    .filter(replaced => !getStoredVersion(replaced.id));
  if (winner === stored) {
    return replacedVersions;
  }
  return [
    ...replacedVersions,
    winner.deleted ? { ...winner, trashedAt: nowMs } : winner,
  ];
}
