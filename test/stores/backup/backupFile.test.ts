import { openBackupText, saveBackupText } from '../../support/sync/backups';
import { loadDevicePair } from '../../support/sync/devices';
import { addDrawing, addMemo, STROKE_PATH } from '../../support/sync/records';

let device;
let backupText;

beforeEach(async () => {
  [device] = await loadDevicePair();
  addMemo(device, '会議メモ');
  await addDrawing(device, 'strokes');
  backupText = await saveBackupText(device);
});

test.each([
  ['an empty file', 'foreign', () => ''],
  ['plain text', 'foreign', () => 'milk, eggs'],
  ['the JSON of another app', 'foreign', () => '{"formatVersion":1}'],
  ['a JPEG', 'foreign', () => Uint8Array.of(0xff, 0xd8, 0xff)],
  ['a file over 200 MB', 'tooLarge', () => new Uint8Array(200_000_001)],
  ['a truncated backup', 'damaged', text => text.slice(0, -20)],
  [
    'a record without a field',
    'damaged',
    text => text.replace('"title"', '"other"'),
  ],
  [
    'a record that is null',
    'damaged',
    text => text.replace('"memos":[', '"memos":[null,'),
  ],
  [
    'a record id with a path',
    'damaged',
    text => text.replace('"id":"', '"id":"../'),
  ],
  [
    'a stroke path outside the app',
    'damaged',
    text => text.replaceAll(STROKE_PATH, '../outside.json'),
  ],
  [
    'a drawing without its file',
    'damaged',
    text => JSON.stringify({ ...JSON.parse(text), files: {} }),
  ],
  [
    'a newer format',
    'newerFormat',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
])(
  '%s is refused as %s',
  async (_description, expectedProblem, createContent) => {
    expect(await openBackupText(device, createContent(backupText))).toEqual({
      status: 'refused',
      name: 'backup.json',
      problem: expectedProblem,
    });
  },
);

test('a backup that an editor saved with a byte order mark and indentation opens', async () => {
  const editedText = `\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2)}\r\n`;
  expect((await openBackupText(device, editedText)).status).toBe('opened');
});

test('the records of an unknown collection are counted', async () => {
  const newerText = backupText.replace(
    '"memos":',
    '"recipes":[{},{}],"memos":',
  );
  expect((await openBackupText(device, newerText)).summary.unknownCount).toBe(
    2,
  );
});

test('the copy of the chosen file is removed', async () => {
  await openBackupText(device, backupText);
  expect(await device.services.files.listFiles('temporary')).toEqual([]);
});

test('saveBackup refuses data that would be too large to restore', async () => {
  jest
    .spyOn(device.services.files, 'readText')
    .mockResolvedValue('x'.repeat(200_000_001));
  expect(await device.stores.backup.saveBackup()).toEqual({
    status: 'tooLarge',
  });
});

describe('with a missing stroke file', () => {
  beforeEach(() => device.services.files.removeFile(STROKE_PATH));

  test('saveBackup reports the omitted drawing', async () => {
    expect(await device.stores.backup.saveBackup()).toEqual({
      status: 'saved',
      omittedCount: 1,
    });
  });

  test('the saved backup opens', async () => {
    expect(
      (await openBackupText(device, await saveBackupText(device))).status,
    ).toBe('opened');
  });
});
