import { createFakeMemory } from '../../../dev/fakes/memory';
import {
  addDrawing,
  buildVectorData,
  readSavedData,
  STROKE_PATH,
} from '../../fixtures/drawing';
import { loadStores } from '../../support/stores';
import { installFakeTimers } from '../../support/time';

const CLEANUP_DELAY_MS = 5000;
const RETRY_DELAY_MS = 3000;

async function openSketch(memory = createFakeMemory()) {
  installFakeTimers();
  const app = await loadStores(memory);
  await app.stores.startup.startApp();
  await addDrawing(app);
  const draft = await app.stores.drawing.openDraft('sketch');
  return { ...app, draft, drawings: app.stores.collections.drawings };
}

function saveStrokes({ stores, draft }, strokeCount) {
  stores.drawing.changeDraft(draft, buildVectorData(strokeCount));
  stores.drawing.saveDraft(draft);
}

function listPaths({ memory }) {
  return [...memory.files.keys()];
}

describe('saving', () => {
  test('saves that arrive during a write are merged into one', async () => {
    const app = await openSketch();
    const writeText = jest.spyOn(app.services.files, 'writeText');
    [2, 3, 4].forEach(strokeCount => saveStrokes(app, strokeCount));
    await jest.advanceTimersByTimeAsync(0);
    expect(writeText).toHaveBeenCalledTimes(2);
    expect((await readSavedData(app)).strokes).toHaveLength(4);
  });

  test('a failed write leaves the record on its previous file', async () => {
    const app = await openSketch();
    app.services.files.setFault('full');
    saveStrokes(app, 2);
    await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
    expect((await readSavedData(app)).strokes).toHaveLength(1);
  });

  test('a failed write is retried', async () => {
    const app = await openSketch();
    app.services.files.setFault('full');
    saveStrokes(app, 2);
    await jest.advanceTimersByTimeAsync(0);
    app.services.files.setFault('none');
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect((await readSavedData(app)).strokes).toHaveLength(2);
  });

  test('a rename during a save is kept without a replaced version', async () => {
    const app = await openSketch();
    saveStrokes(app, 2);
    app.drawings.updateRecord('sketch', { title: 'Plan' });
    await jest.advanceTimersByTimeAsync(0);
    expect(app.drawings.versions.getRecords()).toMatchObject([
      { title: 'Plan' },
    ]);
  });

  test('a note that is deleted during a save stays deleted', async () => {
    const app = await openSketch();
    saveStrokes(app, 2);
    app.drawings.deleteRecord('sketch');
    await jest.advanceTimersByTimeAsync(0);
    expect(app.drawings.getRecords()).toEqual([]);
  });

  test('a deletion during a save keeps the new strokes in the trash', async () => {
    const app = await openSketch();
    saveStrokes(app, 2);
    app.drawings.deleteRecord('sketch');
    await jest.advanceTimersByTimeAsync(0);
    expect((await readSavedData(app)).strokes).toHaveLength(2);
  });

  test('strokes stored since the draft opened become a replaced version', async () => {
    const app = await openSketch();
    app.drawings.updateRecord('sketch', { strokePath: 'drawings/remote.json' });
    saveStrokes(app, 2);
    await jest.advanceTimersByTimeAsync(0);
    expect(app.drawings.versions.getRecords()).toContainEqual(
      expect.objectContaining({
        replacedRecordId: 'sketch',
        strokePath: 'drawings/remote.json',
      }),
    );
  });
});

describe('cleanup', () => {
  test('the previous stroke file and its thumbnail are removed', async () => {
    const app = await openSketch();
    await app.stores.drawing.loadThumbnail(STROKE_PATH);
    saveStrokes(app, 2);
    await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
    expect(listPaths(app)).toEqual([
      app.drawings.getRecord('sketch').strokePath,
    ]);
  });

  test('the previous file stays until the new record is stored', async () => {
    const app = await openSketch();
    app.services.keyValueStorage.setFault('writeError');
    saveStrokes(app, 2);
    await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
    expect(listPaths(app)).toContain(STROKE_PATH);
  });

  test('a file stays while its write is in progress', async () => {
    const app = await openSketch();
    const { writeText } = app.services.files;
    app.services.files.writeText = async (path, text) => {
      await writeText(path, text);
      await new Promise(resolve => setTimeout(resolve, 2 * CLEANUP_DELAY_MS));
    };
    saveStrokes(app, 2);
    await jest.advanceTimersByTimeAsync(3 * CLEANUP_DELAY_MS);
    expect((await readSavedData(app)).strokes).toHaveLength(2);
  });

  test.each([
    ['deleteRecord', [STROKE_PATH]],
    ['purgeRecord', []],
  ])('%s leaves the files %j', async (methodName, expectedPaths) => {
    const app = await openSketch();
    app.drawings[methodName]('sketch');
    await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
    expect(listPaths(app)).toEqual(expectedPaths);
  });

  test.each([
    ['drawings/damaged', [STROKE_PATH]],
    ['unreadable/drawings/damaged/1', [STROKE_PATH]],
    ['memos/damaged', []],
  ])(
    'with an unreadable value at %s, a purge leaves the files %j',
    async (key, expectedPaths) => {
      const memory = createFakeMemory();
      memory.values.set(key, '{');
      const app = await openSketch(memory);
      app.drawings.purgeRecord('sketch');
      await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);
      expect(listPaths(app)).toEqual(expectedPaths);
    },
  );
});

describe('thumbnails', () => {
  test('a stored thumbnail is read without the stroke file', async () => {
    const { services, stores } = await openSketch();
    await stores.drawing.loadThumbnail(STROKE_PATH);
    const readText = jest.spyOn(services.files, 'readText');
    await stores.drawing.loadThumbnail(STROKE_PATH);
    expect(readText.mock.calls).toEqual([['drawingThumbnails/first.json']]);
  });

  test('a damaged thumbnail is generated again', async () => {
    const { services, stores } = await openSketch();
    await services.files.writeText('drawingThumbnails/first.json', '{');
    expect(
      (await stores.drawing.loadThumbnail(STROKE_PATH)).paths,
    ).toHaveLength(1);
  });
});
