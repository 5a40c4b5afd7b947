import {
  createPurgeMarker,
  getContent,
  isPurgeMarker,
} from '../domain/sync/versions';
import { getTrashedAt, isTombstone } from '../domain/trash/retention';
import type { SyncedRecord } from '../types/record';
import {
  getSyncedCollections,
  type AnySyncedCollection,
} from './collectionList';
import type { Collections } from './collections';
import type { Database } from './database';
import { getRelations } from './recordRelations';

export type TrashEntry = {
  collection: AnySyncedCollection;
  tombstone: SyncedRecord;
};

/** The tombstones of every synced collection. Load `sources` before calling a method. */
export interface Trash {
  sources: readonly AnySyncedCollection[];
  /** What the user can restore, most recently deleted first. */
  listEntries(): TrashEntry[];
  /** Also restores a deleted parent. Returns false when the record has been purged since. */
  restoreEntry(entry: TrashEntry): boolean;
  /** Purges the tombstones that `shouldPurge` selects, with their children. */
  purgeTombstones(shouldPurge: (tombstone: SyncedRecord) => boolean): void;
}

function getTombstones({ versions }: AnySyncedCollection): SyncedRecord[] {
  return versions.getRecords().filter(isTombstone);
}

export function createTrash(
  database: Database,
  collections: Collections,
): Trash {
  const sources = getSyncedCollections(collections);
  const relations = getRelations(collections);

  function getParents({
    collection,
    tombstone,
  }: TrashEntry): { parents: AnySyncedCollection; parentId: string }[] {
    return relations
      .filter(({ children }) => children === collection)
      .map(({ parents, getParentId }) => ({
        parents,
        parentId: getParentId(tombstone),
      }));
  }

  function isRestorable(entry: TrashEntry): boolean {
    return getParents(entry).every(({ parents, parentId }) => {
      const parent = parents.versions.getRecord(parentId);
      return parent && !isPurgeMarker(parent);
    });
  }

  function purgeVersions(
    collection: AnySyncedCollection,
    versions: readonly SyncedRecord[],
  ): void {
    if (versions.length === 0) {
      return;
    }
    const ids = new Set(versions.map(({ id }) => id));
    // Children go first, so that an interrupted purge leaves the parent to purge again.
    for (const { parents, children, getParentId } of relations) {
      if (parents === collection) {
        purgeVersions(
          children,
          children.versions
            .getRecords()
            .filter(
              child => !isPurgeMarker(child) && ids.has(getParentId(child)),
            ),
        );
      }
    }
    collection.putEdits(
      versions.map(version =>
        createPurgeMarker(version, database.getDeviceId()),
      ),
    );
  }

  function restoreEntry(entry: TrashEntry): boolean {
    const { collection } = entry;
    const version = collection.versions.getRecord(entry.tombstone.id);
    if (!version || isPurgeMarker(version)) {
      return false;
    }
    getParents(entry).forEach(({ parents, parentId }) =>
      parents.restoreRecord(parentId),
    );
    if (version.replacedRecordId === undefined) {
      collection.restoreRecord(version.id);
    } else {
      // A derived id would grow with each further conflict, past the limit of a file name.
      collection.createRecord(getContent(version));
      collection.purgeRecord(version.id);
    }
    return true;
  }

  return {
    sources,
    restoreEntry,
    listEntries: () =>
      sources
        .filter(({ definition }) => definition.summarizeRecord)
        .flatMap(collection =>
          getTombstones(collection).map(tombstone => ({
            collection,
            tombstone,
          })),
        )
        .filter(isRestorable)
        .sort(
          (first, second) =>
            getTrashedAt(second.tombstone) - getTrashedAt(first.tombstone),
        ),
    purgeTombstones(shouldPurge) {
      for (const collection of sources) {
        purgeVersions(
          collection,
          getTombstones(collection).filter(shouldPurge),
        );
      }
    },
  };
}
