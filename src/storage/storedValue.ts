import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from './database';
import { createLoader, type Loadable } from './loader';

/** A zustand store that is persisted under one key. Read it with `useStore`. */
export interface StoredValue<T>
  extends Loadable, Omit<StoreApi<T>, 'setState'> {
  /** Merges `changes` and writes the result. Throws before the value has loaded. */
  updateState(changes: Partial<T>): void;
}

export function createStoredValue<T extends object>(
  database: Database,
  key: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): StoredValue<T> {
  const { setState, ...store } = createStore<T>(() => defaultValue);

  const loader = createLoader(async () => {
    const [storedValue = defaultValue] = await database.readValues(
      [key],
      schema,
    );
    setState(storedValue);
  });

  function updateState(changes: Partial<T>): void {
    if (loader.getLoadStatus() !== 'ready') {
      throw new Error(`Stored value "${key}" was updated before it loaded`);
    }
    setState(changes);
    database.writeValue(key, store.getState());
  }

  return { ...store, ...loader, updateState };
}
