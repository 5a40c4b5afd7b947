import { loadDevicePair, skipTime } from '../support/sync/devices';
import {
  addDrawing,
  addMemo,
  getMemoTitles,
  getTrashTitles,
  STROKE_PATH,
} from '../support/sync/records';

let device;
let memos;
let memo;

beforeEach(async () => {
  [device] = await loadDevicePair();
  memos = device.memos;
  jest.setSystemTime(1000);
  memo = addMemo(device, 'Original');
});

test.each([
  [1500, 500],
  [1001, 0],
  [1001, -500],
])(
  'updatedAt goes from 1000 to %i after the clock moves by %i ms',
  (expectedUpdatedAt, durationMs) => {
    skipTime(durationMs);
    expect(memos.updateRecord(memo.id, { title: 'Edited' }).updatedAt).toBe(
      expectedUpdatedAt,
    );
  },
);

test('an edit keeps the entries of other devices in the version vector', () => {
  memos.versions.putRecords([
    { ...memo, deviceId: 'other', versionVector: { other: 1000 } },
  ]);
  expect(memos.updateRecord(memo.id, {}).versionVector).toEqual({
    other: 1000,
    [memo.deviceId]: 1001,
  });
});

test('updateRecord throws for an unknown id', () => {
  expect(() => memos.updateRecord('absent', {})).toThrow(
    'no record with id "absent"',
  );
});

test('getRecord omits a deleted record', () => {
  memos.deleteRecord(memo.id);
  expect(memos.getRecord(memo.id)).toBeUndefined();
});

test('restoreRecord stores the content as a new edit', () => {
  memos.deleteRecord(memo.id);
  skipTime(500);
  memos.restoreRecord(memo.id);
  expect(memos.getRecord(memo.id)).toMatchObject({
    title: 'Original',
    updatedAt: 1500,
  });
});

test('purgeRecord leaves a marker without content, 1 ms after the tombstone', () => {
  memos.deleteRecord(memo.id);
  skipTime(500);
  memos.purgeRecord(memo.id);
  expect(memos.versions.getRecord(memo.id)).toEqual({
    id: memo.id,
    deleted: true,
    purged: true,
    updatedAt: 1002,
    deviceId: memo.deviceId,
    versionVector: { [memo.deviceId]: 1002 },
  });
});

test.each([
  ['In between', ['In between']],
  ['Original', []],
  ['Typed', []],
])(
  'saveEdit over the stored title "%s" leaves %j in the trash',
  (storedTitle, expectedTitles) => {
    memos.updateRecord(memo.id, { title: storedTitle });
    memos.saveEdit(memo, { title: 'Typed' });
    expect(getTrashTitles(device)).toEqual(expectedTitles);
  },
);

test('saveEdit revives a record that was purged while its editor was open', () => {
  memos.purgeRecord(memo.id);
  memos.saveEdit(memo, { title: 'Typed' });
  expect(getMemoTitles(device)).toEqual(['Typed']);
});

test('the file of a deleted record is in use', async () => {
  device.drawings.deleteRecord((await addDrawing(device, 'strokes')).id);
  expect([...device.drawings.getFilePathsInUse()]).toEqual([STROKE_PATH]);
});

test('the file of a purged record is not in use', async () => {
  device.drawings.purgeRecord((await addDrawing(device, 'strokes')).id);
  expect([...device.drawings.getFilePathsInUse()]).toEqual([]);
});

test('a reserved path is in use', () => {
  device.drawings.reserveFilePaths([STROKE_PATH]);
  expect([...device.drawings.getFilePathsInUse()]).toEqual([STROKE_PATH]);
});

test('a released path is not in use', () => {
  const releasePaths = device.drawings.reserveFilePaths([STROKE_PATH]);
  releasePaths();
  expect([...device.drawings.getFilePathsInUse()]).toEqual([]);
});
