import type { SyncedRecord } from '../types/record';
import type { AnySyncedCollection } from './collectionList';
import type { Collections } from './collections';
import type { SyncedCollection } from './syncedCollection';

/** Each record of `children` belongs to one record of `parents`, and is shown only with it. */
type Relation = {
  parents: AnySyncedCollection;
  children: AnySyncedCollection;
  getParentId(child: SyncedRecord): string;
};

function createRelation<T extends SyncedRecord>(
  parents: AnySyncedCollection,
  children: SyncedCollection<T>,
  getParentId: (child: T) => string,
): Relation {
  return { parents, children, getParentId };
}

export function getRelations({
  checklists,
  checklistItems,
  completionLogs,
}: Collections): Relation[] {
  return [
    createRelation(checklists, checklistItems, item => item.checklistId),
    createRelation(checklists, completionLogs, log => log.checklistId),
    createRelation(checklistItems, completionLogs, log => log.itemId),
  ];
}
