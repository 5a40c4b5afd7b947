import { loadDevicePair, syncInOrder } from '../support/sync/devices';
import { addDrawing, STROKE_PATH } from '../support/sync/records';

let deviceA;
let deviceB;
let drawing;

beforeEach(async () => {
  [deviceA, deviceB] = await loadDevicePair();
  drawing = await addDrawing(deviceA, 'strokes');
});

test('a drawing arrives with its stroke file', async () => {
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.services.files.readText(STROKE_PATH)).toBe('strokes');
});

test('a deleted drawing arrives with its stroke file', async () => {
  deviceA.drawings.deleteRecord(drawing.id);
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.services.files.readText(STROKE_PATH)).toBe('strokes');
});

test('a partial file from an interrupted download is written again', async () => {
  await deviceB.services.files.writeText(STROKE_PATH, 'str');
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.services.files.readText(STROKE_PATH)).toBe('strokes');
});

test('a download never overwrites the file of a stored drawing', async () => {
  await addDrawing(deviceB, 'other strokes');
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.services.files.readText(STROKE_PATH)).toBe(
    'other strokes',
  );
});

test('a drawing is not stored when its file cannot be written', async () => {
  deviceB.services.files.setFault('full');
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.drawings.getRecords()).toEqual([]);
});

test('a drawing whose file is missing is reported and not uploaded', async () => {
  await deviceA.services.files.removeFile(STROKE_PATH);
  expect((await deviceA.runSync()).skippedCounts.damaged).toBe(1);
  expect(await deviceA.cloud.list()).toEqual([]);
});
