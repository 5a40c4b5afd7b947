import type { SyncedRecord } from '../../types/record';
import {
  getCloudFileName,
  parseCloudFileName,
  type CloudEntry,
} from './cloudFileName';
import { compareNewestFirst } from './versions';

/** How one collection differs from the cloud listing. */
export type SyncPlan = {
  /** The records whose stored version has no cloud file. */
  unlistedIds: string[];
  /** Per record id, the cloud files of other versions than the stored one, newest first. */
  otherEntriesById: Map<string, CloudEntry[]>;
};

export function createSyncPlan(
  collectionName: string,
  storedVersions: readonly SyncedRecord[],
  listedNames: readonly string[],
): SyncPlan {
  const prefix = `${collectionName}.`;
  const otherNames = new Set(
    listedNames.filter(name => name.startsWith(prefix)),
  );
  const unlistedIds: string[] = [];
  for (const version of storedVersions) {
    const isListed = otherNames.delete(
      getCloudFileName(collectionName, version),
    );
    if (!isListed) {
      unlistedIds.push(version.id);
    }
  }

  const otherEntriesById = new Map<string, CloudEntry[]>();
  for (const name of otherNames) {
    const entry = parseCloudFileName(name);
    if (entry) {
      const entries = otherEntriesById.get(entry.id) ?? [];
      otherEntriesById.set(
        entry.id,
        entries.concat(entry).sort(compareNewestFirst),
      );
    }
  }
  return { unlistedIds, otherEntriesById };
}

/** The number of records that the plan downloads, uploads or both. */
export function countChangedRecords({
  unlistedIds,
  otherEntriesById,
}: SyncPlan): number {
  return (
    otherEntriesById.size +
    unlistedIds.filter(id => !otherEntriesById.has(id)).length
  );
}
