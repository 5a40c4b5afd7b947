import { createStore, del, entries, set, type UseStore } from 'idb-keyval';
import type { FakeMemory } from '../fakes/memory';

/** A map that mirrors each change to IndexedDB. */
class PersistentMap<Value> extends Map<string, Value> {
  private readonly store: UseStore;

  constructor(store: UseStore, storedEntries: [string, Value][]) {
    super();
    this.store = store;
    storedEntries.forEach(([key, value]) => super.set(key, value));
  }

  set(key: string, value: Value): this {
    void set(key, value, this.store);
    return super.set(key, value);
  }

  delete(key: string): boolean {
    void del(key, this.store);
    return super.delete(key);
  }
}

async function loadMap<Value>(
  name: keyof FakeMemory,
): Promise<Map<string, Value>> {
  const store = createStore(`fudebako-${name}`, name);
  return new PersistentMap(store, await entries<string, Value>(store));
}

export async function loadPersistentMemory(): Promise<FakeMemory> {
  return {
    values: await loadMap('values'),
    files: await loadMap('files'),
    system: await loadMap('system'),
  };
}

export function eraseMemory(memory: FakeMemory): void {
  for (const map of Object.values(memory)) {
    [...map.keys()].forEach(key => map.delete(key));
  }
}
