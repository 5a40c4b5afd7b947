import type { ReadableCollection } from '../../storage/collection';

const NO_RECORDS: readonly never[] = [];

/**
 * Groups a collection by a key that never changes for a record, and returns the lookup
 * function. A group keeps its identity until one of its own records changes.
 */
export function createRecordIndex<T>(
  collection: ReadableCollection<T>,
  getKey: (record: T) => string,
  sortRecords: (records: T[]) => T[] = records => records,
): (key: string) => readonly T[] {
  const keysById = new Map<string, string>();
  const idsByKey = new Map<string, Set<string>>();
  const groups = new Map<string, readonly T[]>();

  function indexRecord(id: string): void {
    const record = collection.getRecord(id);
    const key = record ? getKey(record) : keysById.get(id);
    if (key !== undefined) {
      keysById.set(id, key);
      idsByKey.set(key, (idsByKey.get(key) ?? new Set<string>()).add(id));
      groups.delete(key);
    }
  }

  collection.subscribe(ids => ids.forEach(indexRecord));

  return key => {
    const ids = idsByKey.get(key);
    if (ids && !groups.has(key)) {
      groups.set(
        key,
        sortRecords([...ids].flatMap(id => collection.getRecord(id) ?? [])),
      );
    }
    return groups.get(key) ?? NO_RECORDS;
  };
}
