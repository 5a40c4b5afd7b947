import {
  createStore,
  delMany,
  entries,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type { FakeMemory } from '../fakes/memory';

let pendingWrites: Promise<unknown> = Promise.resolve();

/** A map that mirrors its changes to IndexedDB, in batches. */
class PersistentMap<Value> extends Map<string, Value> {
  private readonly store: UseStore;
  private readonly changedKeys = new Set<string>();

  constructor(store: UseStore, storedEntries: [string, Value][]) {
    super();
    this.store = store;
    storedEntries.forEach(([key, value]) => super.set(key, value));
  }

  set(key: string, value: Value): this {
    this.markChanged(key);
    return super.set(key, value);
  }

  delete(key: string): boolean {
    this.markChanged(key);
    return super.delete(key);
  }

  private markChanged(key: string): void {
    if (this.changedKeys.size === 0) {
      pendingWrites = Promise.all([
        pendingWrites,
        Promise.resolve().then(() => this.writeChanges()),
      ]);
    }
    this.changedKeys.add(key);
  }

  private writeChanges(): Promise<unknown> {
    const keys = [...this.changedKeys];
    this.changedKeys.clear();
    return Promise.all([
      setMany(
        keys.filter(key => this.has(key)).map(key => [key, this.get(key)]),
        this.store,
      ),
      delMany(
        keys.filter(key => !this.has(key)),
        this.store,
      ),
    ]);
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

/** Resolves when IndexedDB holds every change so far. A reload before that can drop one. */
export async function flushMemory(): Promise<void> {
  await pendingWrites;
}

export function eraseMemory(memory: FakeMemory): void {
  for (const map of Object.values(memory)) {
    [...map.keys()].forEach(key => map.delete(key));
  }
}
