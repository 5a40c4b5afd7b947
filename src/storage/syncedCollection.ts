import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  createPurgeMarker,
  createReplacedVersion,
  getContent,
  getFilePaths,
  getNextVersionFields,
  hasEqualContent,
  isPurgeMarker,
  isSameVersion,
} from '../domain/sync/versions';
import type { Clock } from '../services/clock';
import {
  purgeMarkerSchema,
  type CollectionDefinition,
  type PurgeMarker,
  type RecordContent,
  type SyncedRecord,
} from '../types/record';
import {
  createEmitter,
  type Subscribe,
  type Unsubscribe,
} from '../utils/emitter';
import { createId } from '../utils/id';
import {
  createCollection,
  type Collection,
  type ReadableCollection,
} from './collection';
import type { Database } from './database';

/** Every change is a new version. `getRecord` and `getRecords` omit deleted records. */
export interface SyncedCollection<
  T extends SyncedRecord,
> extends ReadableCollection<T> {
  /** Includes tombstones and purge markers. For sync, backup and the trash. */
  versions: Collection<T | PurgeMarker>;
  /** Without `id`, this also works before the collection has loaded. */
  createRecord(content: RecordContent<T>, id?: string): T;
  /** Applies `changes` to the stored version. */
  updateRecord(id: string, changes: Partial<RecordContent<T>>): T;
  /**
   * Applies an editor's `changes` to the version that it loaded, and returns the
   * version to pass next time. A version stored in between becomes a replaced version.
   */
  saveEdit(loadedVersion: T, changes: Partial<RecordContent<T>>): T;
  deleteRecord(id: string): void;
  restoreRecord(id: string): void;
  purgeRecord(id: string): void;
  /** Stores versions as a change made on this device. */
  putEdits(edits: readonly (T | PurgeMarker)[]): void;
  /** Fires for a change made on this device, and not for a load or a download. */
  subscribeToEdits: Subscribe;
  /** Keeps `paths` in use from writing the files until their record is stored. */
  reserveFilePaths(paths: readonly string[]): Unsubscribe;
  /** The reserved paths and those of every stored version. Any other file may be removed. */
  getFilePathsInUse(): Set<string>;
}

export function createSyncedCollection<T extends SyncedRecord>(
  database: Database,
  clock: Clock,
  definition: CollectionDefinition<T>,
): SyncedCollection<T> {
  const versions = createCollection<T | PurgeMarker>(database, {
    name: definition.name,
    toolId: definition.toolId,
    schema: z.union([definition.schema, purgeMarkerSchema]),
  });
  const editEmitter = createEmitter();
  const reservations = new Set<readonly string[]>();
  let liveRecords: readonly T[] | undefined;
  versions.subscribe(() => {
    liveRecords = undefined;
  });

  function isLive(version: T | PurgeMarker | undefined): version is T {
    return version?.deleted === false;
  }

  function getRecord(id: string): T | undefined {
    const version = versions.getRecord(id);
    return isLive(version) ? version : undefined;
  }

  function getVersionWithContent(id: string): T | undefined {
    const version = versions.getRecord(id);
    return version && !isPurgeMarker(version) ? version : undefined;
  }

  function putEdits(edits: readonly (T | PurgeMarker)[]): void {
    versions.putRecords(edits);
    editEmitter.emit();
  }

  function putNextVersion(
    id: string,
    content: RecordContent<T>,
    deleted = false,
  ): T {
    const nowMs = clock.getWallTimeMs();
    const version = {
      ...content,
      ...getNextVersionFields(versions.getRecord(id), {
        deviceId: database.getDeviceId(),
        nowMs,
      }),
      ...(deleted && { trashedAt: nowMs }),
      id,
      deleted,
    } as T;
    putEdits([version]);
    return version;
  }

  return {
    definition,
    versions,
    ensureLoaded: versions.ensureLoaded,
    getLoadStatus: versions.getLoadStatus,
    subscribeToLoadStatus: versions.subscribeToLoadStatus,
    subscribe: versions.subscribe,
    subscribeToEdits: editEmitter.subscribe,
    putEdits,
    getRecord,
    getRecords: () => (liveRecords ??= versions.getRecords().filter(isLive)),
    createRecord: (content, id = createId()) => putNextVersion(id, content),

    updateRecord(id, changes) {
      const stored = getVersionWithContent(id);
      if (!stored) {
        throw new Error(
          `Collection "${definition.name}" has no record with id "${id}"`,
        );
      }
      return putNextVersion(id, { ...getContent(stored), ...changes });
    },

    saveEdit(loadedVersion, changes) {
      const stored = getVersionWithContent(loadedVersion.id);
      const content = { ...getContent(loadedVersion), ...changes };
      const isConflict =
        stored &&
        !isSameVersion(stored, loadedVersion) &&
        !hasEqualContent(stored, loadedVersion) &&
        !isEqual(getContent(stored), content);
      if (isConflict) {
        versions.putRecords([
          createReplacedVersion(stored, clock.getWallTimeMs()),
        ]);
      }
      return putNextVersion(loadedVersion.id, content);
    },

    deleteRecord(id) {
      const record = getRecord(id);
      if (record) {
        putNextVersion(id, getContent(record), true);
      }
    },

    restoreRecord(id) {
      const tombstone = getVersionWithContent(id);
      if (tombstone?.deleted) {
        putNextVersion(id, getContent(tombstone));
      }
    },

    purgeRecord(id) {
      const version = getVersionWithContent(id);
      if (version) {
        putEdits([createPurgeMarker(version, database.getDeviceId())]);
      }
    },

    reserveFilePaths(paths) {
      reservations.add(paths);
      return () => reservations.delete(paths);
    },

    getFilePathsInUse: () =>
      new Set([
        ...[...reservations].flat(),
        ...versions
          .getRecords()
          .flatMap(version => getFilePaths(definition, version)),
      ]),
  };
}
