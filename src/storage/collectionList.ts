import type { SyncedRecord } from '../types/record';
import type { Collections } from './collections';
import type { SyncedCollection } from './syncedCollection';

/** A synced collection, to code that does not depend on the type of its records. */
export type AnySyncedCollection = SyncedCollection<SyncedRecord>;

export function getSyncedCollections(
  collections: Collections,
): AnySyncedCollection[] {
  return Object.values(collections).filter(
    collection => 'versions' in collection,
  );
}
