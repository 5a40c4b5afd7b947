import { z } from 'zod';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';
import { createFakeMemory } from '../../dev/fakes/memory';
import { createDatabase } from '../../src/storage/database';
import { createStoredValue } from '../../src/storage/storedValue';

function createCounter(memory = createFakeMemory()) {
  const database = createDatabase(createFakeKeyValueStorage(memory));
  return createStoredValue(
    database,
    'counter',
    z.object({ count: z.number() }),
    { count: 0 },
  );
}

test('a stored value replaces the default', async () => {
  const memory = createFakeMemory();
  memory.values.set('counter', '{"count":7}');
  const counter = createCounter(memory);
  await counter.ensureLoaded();
  expect(counter.getState()).toEqual({ count: 7 });
});

test('updateState throws before the value has loaded', () => {
  expect(() => createCounter().updateState({ count: 1 })).toThrow(
    'Stored value "counter" was updated before it loaded',
  );
});
