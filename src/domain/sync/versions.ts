import {
  purgeMarkerSchema,
  type PurgeMarker,
  type RecordContent,
  type SyncedRecord,
} from '../../types/record';

/** The device that makes an edit, and its wall time. */
export type EditStamp = { deviceId: string; nowMs: number };

type VersionFields = Pick<
  SyncedRecord,
  'updatedAt' | 'deviceId' | 'versionVector'
>;

const METADATA_KEYS = new Set(Object.keys(purgeMarkerSchema.shape));

export function isPurgeMarker(version: SyncedRecord): version is PurgeMarker {
  return 'purged' in version;
}

export function isSameVersion(
  first: SyncedRecord,
  second: SyncedRecord,
): boolean {
  return (
    first.updatedAt === second.updatedAt && first.deviceId === second.deviceId
  );
}

export function getContent<T extends SyncedRecord>(
  record: T,
): RecordContent<T> {
  const entries = Object.entries(record).filter(
    ([key]) => !METADATA_KEYS.has(key),
  );
  return Object.fromEntries(entries) as RecordContent<T>;
}

/** `updatedAt` always increases, so that a wrong clock cannot undo an edit. */
export function getNextVersionFields(
  previous: SyncedRecord | undefined,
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
export function createReplacedVersion<T extends SyncedRecord>(
  loser: T,
  nowMs: number,
): T {
  return {
    ...loser,
    id: `${loser.id}-${loser.updatedAt}-${loser.deviceId}`,
    deleted: true,
    trashedAt: nowMs,
    replacedRecordId: loser.id,
  };
}
