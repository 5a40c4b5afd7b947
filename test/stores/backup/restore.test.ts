import { MINUTE_MS } from '../../../src/constants/time';
import { restoreBackupText, saveBackupText } from '../../support/sync/backups';
import {
  loadDevicePair,
  skipTime,
  syncInOrder,
} from '../../support/sync/devices';
import {
  addChecklist,
  addCompletionLog,
  addDeletedMemo,
  addDrawing,
  addMemo,
  getMemoTitles,
  getTrashTitles,
  STROKE_PATH,
} from '../../support/sync/records';

let deviceA;
let deviceB;
let memo;
let backupText;

beforeEach(async () => {
  [deviceA, deviceB] = await loadDevicePair();
  memo = addMemo(deviceA, 'Backed up');
  backupText = await saveBackupText(deviceA);
  skipTime(MINUTE_MS);
});

async function transferBackup() {
  await restoreBackupText(deviceB, await saveBackupText(deviceA));
}

function getTitles(device) {
  return { list: getMemoTitles(device), trash: getTrashTitles(device) };
}

test('a restore keeps the records that the backup lacks', async () => {
  addMemo(deviceB, 'Local');
  await transferBackup();
  expect(getMemoTitles(deviceB)).toEqual(['Backed up', 'Local']);
});

test('a restore leaves an unchanged record as it is', async () => {
  await restoreBackupText(deviceA, backupText);
  expect(deviceA.memos.versions.getRecords()).toEqual([memo]);
});

test('a later stored edit stays, and restoring twice puts the older content in the trash once', async () => {
  deviceA.memos.updateRecord(memo.id, { title: 'Later' });
  await restoreBackupText(deviceA, backupText);
  await restoreBackupText(deviceA, backupText);
  expect(getTitles(deviceA)).toEqual({ list: ['Later'], trash: ['Backed up'] });
});

test('stored content that a later backup overwrites becomes a replaced version', async () => {
  await syncInOrder(deviceA, deviceB);
  deviceA.memos.updateRecord(memo.id, { title: 'Later' });
  await transferBackup();
  expect(getTitles(deviceB)).toEqual({ list: ['Later'], trash: ['Backed up'] });
});

test('a record that was edited and then deleted keeps that edit in the trash', async () => {
  deviceA.memos.updateRecord(memo.id, { title: 'Later' });
  deviceA.memos.deleteRecord(memo.id);
  await restoreBackupText(deviceA, backupText);
  expect(getTitles(deviceA)).toEqual({ list: ['Backed up'], trash: ['Later'] });
});

test.each(['deleteRecord', 'purgeRecord'])(
  'a record restored after %s and a sync stays on both devices',
  async methodName => {
    deviceA.memos[methodName](memo.id);
    await syncInOrder(deviceA, deviceB);
    await restoreBackupText(deviceA, backupText);
    await syncInOrder(deviceA, deviceB, deviceA);
    expect([deviceA, deviceB].map(getMemoTitles)).toEqual([
      ['Backed up'],
      ['Backed up'],
    ]);
  },
);

test('a record restored on a new device outranks its tombstone in the cloud', async () => {
  deviceA.memos.deleteRecord(memo.id);
  await deviceA.runSync();
  skipTime(MINUTE_MS);
  await restoreBackupText(deviceB, backupText);
  await deviceB.runSync();
  expect(getMemoTitles(deviceB)).toEqual(['Backed up']);
});

test('a completion log restored on a new device does not replace later completions', async () => {
  const log = addCompletionLog(
    deviceA,
    addChecklist(deviceA, 'Morning', ['Mail']).items[0],
  );
  const olderText = await saveBackupText(deviceA);
  const entries = { '2027-01-08': { done: true, changedAt: 1 } };
  deviceA.completionLogs.updateRecord(log.id, { entries });
  skipTime(MINUTE_MS);
  await restoreBackupText(deviceB, olderText);
  await syncInOrder(deviceB, deviceA);
  expect(deviceA.completionLogs.getRecord(log.id).entries).toEqual(entries);
});

test('a deleted record is restored into the trash', async () => {
  addDeletedMemo(deviceA, 'Deleted');
  await transferBackup();
  expect(getTrashTitles(deviceB)).toEqual(['Deleted']);
});

test('a deletion in the backup does not delete a stored record', async () => {
  await syncInOrder(deviceA, deviceB);
  deviceA.memos.deleteRecord(memo.id);
  await transferBackup();
  expect(getMemoTitles(deviceB)).toEqual(['Backed up']);
});

test('a field from a newer version is restored', async () => {
  deviceA.memos.updateRecord(memo.id, { colour: 'red' });
  await transferBackup();
  expect(deviceB.memos.getRecord(memo.id).colour).toBe('red');
});

test('a drawing is restored with its stroke file', async () => {
  await addDrawing(deviceA, 'strokes');
  await transferBackup();
  expect(await deviceB.services.files.readText(STROKE_PATH)).toBe('strokes');
});

test('no record changes when a stroke file cannot be written', async () => {
  await addDrawing(deviceA, 'strokes');
  jest
    .spyOn(deviceB.services.files, 'writeText')
    .mockRejectedValue(new Error('ENOSPC'));
  await expect(transferBackup()).rejects.toThrow('ENOSPC');
  expect(getMemoTitles(deviceB)).toEqual([]);
});

test('a file that no record refers to is not written', async () => {
  await restoreBackupText(
    deviceB,
    JSON.stringify({
      ...JSON.parse(backupText),
      files: { '../outside.txt': 'text' },
    }),
  );
  expect([...deviceB.memory.files.keys()]).toEqual([]);
});

test('the focus log is merged', async () => {
  deviceA.focusLog.putRecords([{ id: 'restored', endedAt: 1, durationMs: 1 }]);
  deviceB.focusLog.putRecords([{ id: 'local', endedAt: 2, durationMs: 1 }]);
  await transferBackup();
  expect(deviceB.focusLog.getRecords().map(entry => entry.id)).toEqual([
    'local',
    'restored',
  ]);
});

test('the settings are restored', async () => {
  deviceA.stores.settings.updateState({ showSeconds: false });
  await transferBackup();
  expect(deviceB.stores.settings.getState().showSeconds).toBe(false);
});

test('a backup that claims premium grants neither premium nor sync', async () => {
  await restoreBackupText(
    deviceB,
    JSON.stringify({
      ...JSON.parse(backupText),
      settings: { premium: true, syncEnabled: true },
    }),
  );
  expect(deviceB.stores.settings.getState()).toMatchObject({
    premium: false,
    syncEnabled: false,
  });
});
