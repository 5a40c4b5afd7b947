import { z } from 'zod';
import { createFakeKeyValueStorage } from '../../dev/fakes/keyValueStorage';
import { createFakeMemory } from '../../dev/fakes/memory';
import { createCollection } from '../../src/storage/collection';
import { createDatabase } from '../../src/storage/database';
import { installFakeTimers } from '../support/time';

const definition = {
  name: 'notes',
  toolId: 'memo',
  schema: z.object({ id: z.string(), text: z.string() }),
};

function openCollection(storedValues = {}) {
  const memory = {
    ...createFakeMemory(),
    values: new Map(Object.entries(storedValues)),
  };
  const storage = createFakeKeyValueStorage(memory);
  const database = createDatabase(storage);
  return {
    values: memory.values,
    storage,
    database,
    notes: createCollection(database, definition),
  };
}

beforeEach(() => installFakeTimers());

describe('reading', () => {
  test('loads only the records of its own collection', async () => {
    const { notes } = openCollection({
      'notes/a': '{"id":"a","text":"ink"}',
      'other/b': '{"id":"b","text":"pen"}',
    });
    await notes.ensureLoaded();
    expect(notes.getRecords()).toEqual([{ id: 'a', text: 'ink' }]);
  });

  test('preserves unknown fields', async () => {
    const { notes } = openCollection({
      'notes/a': '{"id":"a","text":"ink","color":"red"}',
    });
    await notes.ensureLoaded();
    expect(notes.getRecord('a').color).toBe('red');
  });

  test('keeps a record that was put during the load', async () => {
    const { notes } = openCollection({ 'notes/a': '{"id":"a","text":"old"}' });
    const loading = notes.ensureLoaded();
    notes.putRecords([{ id: 'a', text: 'new' }]);
    await loading;
    expect(notes.getRecord('a').text).toBe('new');
  });

  test('loads on a second attempt after a failed read', async () => {
    const { notes, storage } = openCollection({
      'notes/a': '{"id":"a","text":"ink"}',
    });
    storage.setFault('readError');
    await expect(notes.ensureLoaded()).rejects.toThrow('disk I/O error');
    storage.setFault('none');
    await notes.ensureLoaded();
    expect(notes.getRecords()).toHaveLength(1);
  });
});

describe.each([
  ['malformed JSON', '{"id":"bad","te'],
  ['a value of the wrong shape', '{"id":"bad","text":7}'],
])('a record with %s', (_kind, badJson) => {
  async function loadCollection() {
    const opened = openCollection({
      'notes/bad': badJson,
      'notes/a': '{"id":"a","text":"ink"}',
    });
    await opened.notes.ensureLoaded();
    await opened.database.flushWrites();
    return opened;
  }

  test('does not stop the others from loading', async () => {
    const { notes } = await loadCollection();
    expect(notes.getRecords()).toEqual([{ id: 'a', text: 'ink' }]);
  });

  test('is reported', async () => {
    const { database } = await loadCollection();
    expect(database.health.getState().unreadableCount).toBe(1);
  });

  test('stays untouched in storage', async () => {
    const { values } = await loadCollection();
    expect(values.get('notes/bad')).toBe(badJson);
  });

  test('is kept under another key when its id is written again', async () => {
    const { notes, database, values } = await loadCollection();
    notes.putRecords([{ id: 'bad', text: 'repaired' }]);
    await database.flushWrites();
    expect([...values.values()]).toContain(badJson);
  });
});

describe('writing', () => {
  test('changes of one task share a transaction with the latest value per key', async () => {
    const { notes, storage, database } = openCollection();
    const setMany = jest.spyOn(storage, 'setMany');
    notes.putRecords([{ id: 'a', text: '1' }]);
    notes.putRecords([
      { id: 'a', text: '2' },
      { id: 'b', text: '3' },
    ]);
    await database.flushWrites();
    expect(setMany.mock.calls).toEqual([
      [
        {
          'notes/a': '{"id":"a","text":"2"}',
          'notes/b': '{"id":"b","text":"3"}',
        },
      ],
    ]);
  });

  test('a change during a slow write is stored after it', async () => {
    const { notes, storage, database, values } = openCollection();
    jest
      .spyOn(storage, 'setMany')
      .mockImplementationOnce(async () =>
        notes.putRecords([{ id: 'a', text: '2' }]),
      );
    notes.putRecords([{ id: 'a', text: '1' }]);
    await database.flushWrites();
    expect(values.get('notes/a')).toBe('{"id":"a","text":"2"}');
  });

  test('a transaction holds at most 500 keys', async () => {
    const { notes, storage, database } = openCollection();
    const setMany = jest.spyOn(storage, 'setMany');
    notes.putRecords(
      Array.from({ length: 1200 }, (_, index) => ({
        id: String(index),
        text: '',
      })),
    );
    await database.flushWrites();
    expect(
      setMany.mock.calls.map(([entries]) => Object.keys(entries).length),
    ).toEqual([500, 500, 200]);
  });

  test('a failed write is retried', async () => {
    const { notes, storage, values } = openCollection();
    storage.setFault('full');
    notes.putRecords([{ id: 'a', text: 'ink' }]);
    await jest.advanceTimersByTimeAsync(10_000);
    storage.setFault('none');
    await jest.advanceTimersByTimeAsync(3000);
    expect(values.get('notes/a')).toBe('{"id":"a","text":"ink"}');
  });

  test('removing a record removes its key', async () => {
    const { notes, database, values } = openCollection({
      'notes/a': '{"id":"a","text":"ink"}',
    });
    await notes.ensureLoaded();
    notes.removeRecords(['a']);
    await database.flushWrites();
    expect(values.has('notes/a')).toBe(false);
  });
});
