/** What the fake phone keeps across launches. The preview mirrors it to IndexedDB. */
export type FakeMemory = {
  values: Map<string, string>;
  files: Map<string, Uint8Array>;
  /** State that the system holds for the app, such as permissions, keyed by fake. */
  system: Map<string, unknown>;
};

export function createFakeMemory(): FakeMemory {
  return { values: new Map(), files: new Map(), system: new Map() };
}

type SystemValue<T> = { getValue(): T; setValue(value: T): void };

export function createSystemValue<T>(
  memory: FakeMemory,
  key: string,
  defaultValue: T,
): SystemValue<T> {
  return {
    getValue: () => (memory.system.get(key) as T | undefined) ?? defaultValue,
    setValue: value => memory.system.set(key, value),
  };
}
