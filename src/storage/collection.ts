import type { BaseRecord, CollectionDefinition } from '../types/record';
import { createEmitter, type Subscribe } from '../utils/emitter';
import type { Database } from './database';
import { createLoader, type Loadable } from './loader';

/** Records are immutable: a change replaces the object. */
export interface ReadableCollection<T> extends Loadable {
  definition: CollectionDefinition<T>;
  getRecord(id: string): T | undefined;
  /** Unsorted. The same array is returned until a record changes. */
  getRecords(): readonly T[];
  /** Fires with the ids that were loaded, changed or removed. */
  subscribe: Subscribe<readonly string[]>;
}

export interface Collection<T> extends ReadableCollection<T> {
  putRecords(records: readonly T[]): void;
  removeRecords(ids: readonly string[]): void;
}

/** Keeps one storage key per record. A change is visible at once and is written in order. */
export function createCollection<T extends BaseRecord>(
  database: Database,
  definition: CollectionDefinition<T>,
): Collection<T> {
  const { name, schema } = definition;
  const emitter = createEmitter<readonly string[]>();
  const recordsById = new Map<string, T>();
  let snapshot: readonly T[] | undefined;

  function publishChange(ids: readonly string[]): void {
    snapshot = undefined;
    emitter.emit(ids);
  }

  const loader = createLoader(async () => {
    const storedRecords = await database.readValues(
      await database.listKeys(name),
      schema,
    );
    for (const record of storedRecords) {
      // A record that was put during the read is newer than its stored value.
      if (!recordsById.has(record.id)) {
        recordsById.set(record.id, record);
      }
    }
    publishChange(storedRecords.map(record => record.id));
  });

  return {
    ...loader,
    definition,
    subscribe: emitter.subscribe,
    getRecord: id => recordsById.get(id),
    getRecords: () => (snapshot ??= [...recordsById.values()]),
    putRecords(records) {
      for (const record of records) {
        recordsById.set(record.id, record);
        database.writeValue(`${name}/${record.id}`, record);
      }
      publishChange(records.map(record => record.id));
    },
    removeRecords(ids) {
      for (const id of ids) {
        recordsById.delete(id);
        database.removeValue(`${name}/${id}`);
      }
      publishChange(ids);
    },
  };
}
