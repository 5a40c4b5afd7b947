import { isEqual } from 'es-toolkit';
import {
  purgeMarkerSchema,
  type CollectionDefinition,
  type PurgeMarker,
  type RecordContent,
  type SyncedRecord,
} from '../../types/record';

/** The device that makes an edit, and its wall time. */
export type EditStamp = { deviceId: string; nowMs: number };

/** What identifies a version among those of one record. */
export type VersionStamp = Pick<SyncedRecord, 'updatedAt' | 'deviceId'>;

type VersionFields = Pick<
  SyncedRecord,
  'updatedAt' | 'deviceId' | 'versionVector'
>;

const METADATA_KEYS = new Set(Object.keys(purgeMarkerSchema.shape));

export function isPurgeMarker(version: SyncedRecord): version is PurgeMarker {
  return 'purged' in version;
}

export function isSameVersion(
  first: VersionStamp,
  second: VersionStamp,
): boolean {
  return (
    first.updatedAt === second.updatedAt && first.deviceId === second.deviceId
  );
}

/** Sorts the winner first: the later `updatedAt`, then the greater `deviceId`. */
export function compareNewestFirst(
  first: VersionStamp,
  second: VersionStamp,
): number {
  if (isSameVersion(first, second)) {
    return 0;
  }
  return (
    second.updatedAt - first.updatedAt ||
    (first.deviceId > second.deviceId ? -1 : 1)
  );
}

/** True when `stamp` is `version` or one of the edits that it derives from. */
export function isCoveredBy(
  stamp: VersionStamp,
  version: SyncedRecord,
): boolean {
  return stamp.updatedAt <= (version.versionVector[stamp.deviceId] ?? -1);
}

export function getFilePaths<T extends SyncedRecord>(
  definition: CollectionDefinition<T>,
  version: T | PurgeMarker,
): string[] {
  return isPurgeMarker(version)
    ? []
    : (definition.getFilePaths?.(version) ?? []);
}

/** Omits undefined fields as JSON does, so that a record equals its stored copy. */
export function getContent<T extends SyncedRecord>(
  record: T,
): RecordContent<T> {
  const entries = Object.entries(record).filter(
    ([key, value]) => value !== undefined && !METADATA_KEYS.has(key),
  );
  return Object.fromEntries(entries) as RecordContent<T>;
}

export function hasEqualContent(
  first: SyncedRecord,
  second: SyncedRecord,
): boolean {
  return isEqual(getContent(first), getContent(second));
}

/** `updatedAt` always increases, so that a wrong clock cannot undo an edit. */
export function getNextVersionFields(
  previous: Omit<VersionFields, 'deviceId'> | undefined,
  { deviceId, nowMs }: EditStamp,
): VersionFields {
  const updatedAt = previous ? Math.max(nowMs, previous.updatedAt + 1) : nowMs;
  return {
    updatedAt,
    deviceId,
    versionVector: { ...previous?.versionVector, [deviceId]: updatedAt },
  };
}

/** The marker is 1 ms after the tombstone, so that it never outranks a later edit. */
export function createPurgeMarker(
  tombstone: SyncedRecord,
  deviceId: string,
): PurgeMarker {
  return {
    id: tombstone.id,
    deleted: true,
    purged: true,
    ...getNextVersionFields(tombstone, {
      deviceId,
      nowMs: tombstone.updatedAt,
    }),
  };
}

/** The id derives from the losing version alone, so that every device creates the same record. */
export function getReplacedVersionId(
  loser: VersionStamp & { id: string },
): string {
  return `${loser.id}-${loser.updatedAt}-${loser.deviceId}`;
}

export function createReplacedVersion<T extends SyncedRecord>(
  loser: T,
  nowMs: number,
): T {
  return {
    ...loser,
    id: getReplacedVersionId(loser),
    deleted: true,
    trashedAt: nowMs,
    replacedRecordId: loser.id,
  };
}
