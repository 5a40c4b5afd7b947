import { mergeWith } from 'es-toolkit';
import type { CollectionDefinition, SyncedRecord } from '../../types/record';
import {
  compareNewestFirst,
  createReplacedVersion,
  getNextVersionFields,
  hasEqualContent,
  isPurgeMarker,
  type EditStamp,
} from '../sync/versions';

type GetStoredVersion = (id: string) => SyncedRecord | undefined;

/** A new edit with the content of `record`, which outranks and covers both versions. */
function createRestoredVersion(
  record: SyncedRecord,
  stored: SyncedRecord | undefined,
  stamp: EditStamp,
): SyncedRecord {
  const previous = stored
    ? {
        updatedAt: Math.max(record.updatedAt, stored.updatedAt),
        versionVector: mergeWith(
          { ...record.versionVector },
          stored.versionVector,
          (first = 0, second) => Math.max(first, second),
        ),
      }
    : record;
  return { ...record, ...getNextVersionFields(previous, stamp) };
}

/** Puts `tombstone` in the trash, unless its record is stored with content. */
function restoreTombstone(
  tombstone: SyncedRecord,
  getStoredVersion: GetStoredVersion,
  { deviceId, nowMs }: EditStamp,
): SyncedRecord[] {
  const stored = getStoredVersion(tombstone.id);
  if (stored && !isPurgeMarker(stored)) {
    return [];
  }
  // A `nowMs` of 0 dates it just after the marker, so that it deletes no later edit.
  const version = stored
    ? createRestoredVersion(tombstone, stored, { deviceId, nowMs: 0 })
    : tombstone;
  return [{ ...version, trashedAt: nowMs }];
}

/**
 * The versions to store for one `record` of a backup. A restore deletes nothing: of two
 * different contents, the one that does not stay on the list becomes a replaced version.
 */
export function mergeBackupRecord(
  definition: CollectionDefinition<SyncedRecord>,
  record: SyncedRecord,
  getStoredVersion: GetStoredVersion,
  stamp: EditStamp,
): SyncedRecord[] {
  function preserveVersion(loser: SyncedRecord): SyncedRecord[] {
    return restoreTombstone(
      createReplacedVersion(loser, stamp.nowMs),
      getStoredVersion,
      stamp,
    );
  }

  if (record.deleted) {
    return restoreTombstone(record, getStoredVersion, stamp);
  }
  const stored = getStoredVersion(record.id);
  if (!stored && !definition.summarizeRecord) {
    // A new edit would outrank a later version in the cloud, which the trash could not show.
    return [record];
  }
  if (!stored || isPurgeMarker(stored)) {
    return [createRestoredVersion(record, stored, stamp)];
  }
  if (hasEqualContent(record, stored)) {
    return stored.deleted ? [createRestoredVersion(record, stored, stamp)] : [];
  }
  if (stored.deleted) {
    return [
      ...preserveVersion(stored),
      createRestoredVersion(record, stored, stamp),
    ];
  }
  return compareNewestFirst(stored, record) <= 0
    ? preserveVersion(record)
    : [...preserveVersion(stored), record];
}
