import { getMoveChanges } from '../domain/ordering';
import type { SyncedRecord } from '../types/record';
import type { SyncedCollection } from './syncedCollection';

type OrderedRecord = SyncedRecord & { order: number };

/** Stores the `order` changes that move `sortedRecords[fromIndex]` to `toIndex`. */
export function moveRecord(
  collection: Pick<SyncedCollection<OrderedRecord>, 'updateRecord'>,
  sortedRecords: readonly OrderedRecord[],
  fromIndex: number,
  toIndex: number,
): void {
  for (const { id, order } of getMoveChanges(
    sortedRecords,
    fromIndex,
    toIndex,
  )) {
    collection.updateRecord(id, { order });
  }
}
