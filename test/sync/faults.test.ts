import {
  loadDevice,
  loadDevicePair,
  skipTime,
  syncInOrder,
} from '../support/sync/devices';
import {
  addChecklist,
  addMemo,
  addMemos,
  getMemoTitles,
} from '../support/sync/records';

let deviceA;
let deviceB;

beforeEach(async () => {
  [deviceA, deviceB] = await loadDevicePair();
});

async function runSyncFor(device, durationMs) {
  const run = device.runSync();
  await jest.advanceTimersByTimeAsync(durationMs);
  return run;
}

describe.each([
  [0, 50],
  [5, 45],
])('a listing of %i of 50 memos', (listedCount, expectedWriteCount) => {
  beforeEach(async () => {
    addMemos(deviceA, 50);
    await deviceA.runSync();
    const names = await deviceA.cloud.list();
    jest
      .spyOn(deviceA.cloud, 'list')
      .mockResolvedValue(names.slice(0, listedCount));
    jest.spyOn(deviceA.cloud, 'write');
    await deviceA.runSync();
  });

  test('deletes none', () => {
    expect(deviceA.memos.getRecords()).toHaveLength(50);
  });

  test(`uploads ${expectedWriteCount} again`, () => {
    expect(deviceA.cloud.write).toHaveBeenCalledTimes(expectedWriteCount);
  });
});

describe.each([
  ['truncated', json => json.slice(0, 40), 'damaged'],
  ['missing a field', json => json.replace('"title"', '"other"'), 'damaged'],
  [
    'named for another record',
    json => json.replace('"id":"', '"id":"x'),
    'damaged',
  ],
  ['not yet downloaded', () => undefined, 'unavailable'],
  ['from a newer version', () => '{"formatVersion":2}', 'newerFormat'],
])('a file that is %s', (_description, corruptJson, expectedReason) => {
  let result;

  beforeEach(async () => {
    addMemo(deviceA, 'Affected');
    addMemo(deviceA, 'Intact');
    await deviceA.runSync();
    jest
      .spyOn(deviceB.cloud, 'read')
      .mockImplementationOnce(async name =>
        corruptJson(await deviceA.cloud.read(name)),
      );
    result = await deviceB.runSync();
  });

  test('does not stop the others', () => {
    expect(getMemoTitles(deviceB)).toEqual(['Intact']);
  });

  test(`is counted as ${expectedReason}`, () => {
    expect(result.skippedCounts[expectedReason]).toBe(1);
  });

  test('stays in the cloud and is read by the next run', async () => {
    await deviceB.runSync();
    expect(getMemoTitles(deviceB)).toEqual(['Affected', 'Intact']);
  });
});

describe('a file that is listed twice', () => {
  let name;

  beforeEach(async () => {
    addMemo(deviceA, 'Only');
    await deviceA.runSync();
    [name] = await deviceA.cloud.list();
    jest.spyOn(deviceB.cloud, 'list').mockResolvedValue([name, name]);
    jest.spyOn(deviceB.cloud, 'read');
    await deviceB.runSync();
  });

  test('is read once', () => {
    expect(deviceB.cloud.read).toHaveBeenCalledTimes(1);
  });

  test('stays in the cloud', async () => {
    expect(await deviceA.cloud.list()).toEqual([name]);
  });
});

test.each([
  ['an unreadable older version', 'memos.first.1.other.json'],
  ['an unknown collection', 'recipes.first.1.other.json'],
  ['a numbered duplicate', 'memos.first.1.other 2.json'],
  ['a name with a path', 'memos.../../first.1.other.json'],
])('the file of %s is never removed', async (_description, name) => {
  deviceA.memos.createRecord(
    { title: 'Mine', body: '', createdAt: 0 },
    'first',
  );
  await deviceA.cloud.write(name, '{');
  await syncInOrder(deviceA, deviceA);
  expect(await deviceA.cloud.read(name)).toBe('{');
});

test('a call fails as slow after 10 seconds', async () => {
  deviceA.cloud.setFault('slow');
  expect((await runSyncFor(deviceA, 10_000)).failure).toBe('slow');
});

test('a write that times out and completes after its successor is removed by the next run', async () => {
  const memo = addMemo(deviceA, 'Late');
  const write = jest
    .spyOn(deviceA.cloud, 'write')
    .mockReturnValueOnce(new Promise(() => {}));
  await runSyncFor(deviceA, 10_000);
  deviceA.memos.updateRecord(memo.id, { title: 'Successor' });
  await deviceA.runSync();
  await deviceA.cloud.write(...write.mock.calls[0]);
  await deviceB.runSync();
  expect(getMemoTitles(deviceB)).toEqual(['Successor']);
  expect(await deviceB.cloud.list()).toHaveLength(1);
});

test('a read that always exceeds the timeout is used by the next run', async () => {
  addMemo(deviceA, 'Large');
  await deviceA.runSync();
  deviceB.cloud.setFault('slow');
  jest.spyOn(deviceB.cloud, 'list').mockImplementation(deviceA.cloud.list);
  await runSyncFor(deviceB, 20_000);
  await runSyncFor(deviceB, 20_000);
  expect(getMemoTitles(deviceB)).toEqual(['Large']);
});

test('the launch after a kill during a run finishes the upload', async () => {
  addMemo(deviceA, 'First');
  addMemo(deviceA, 'Second');
  jest.spyOn(deviceA.cloud, 'write').mockReturnValueOnce(new Promise(() => {}));
  void deviceA.runSync();
  await jest.advanceTimersByTimeAsync(0);
  await syncInOrder(
    await loadDevice(deviceA.cloudMemory, deviceA.memory),
    deviceB,
  );
  expect(getMemoTitles(deviceB)).toEqual(['First', 'Second']);
});

test('a version that cannot be stored locally is not uploaded', async () => {
  deviceA.services.keyValueStorage.setFault('full');
  addMemo(deviceA, 'Unsaved');
  expect((await deviceA.runSync()).failure).toBe('deviceStorage');
  expect(await deviceA.cloud.list()).toEqual([]);
});

test('a full cloud still delivers the changes of later collections', async () => {
  addChecklist(deviceA, 'Morning', []);
  addMemo(deviceB, 'Refused');
  deviceB.cloud.setFault('full');
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.checklists.getRecords()).toHaveLength(1);
});

test('the file of a losing version stays until its replaced version is uploaded', async () => {
  const memo = addMemo(deviceA, 'Original');
  await syncInOrder(deviceA, deviceB);
  deviceA.memos.updateRecord(memo.id, { title: 'Earlier' });
  skipTime(1000);
  deviceB.memos.updateRecord(memo.id, { title: 'Later' });
  await Promise.all([deviceA.runSync(), deviceB.runSync()]);
  deviceB.cloud.setFault('full');
  await deviceB.runSync();
  expect(await deviceB.cloud.list()).toHaveLength(2);
});

test('an account change during a run uploads nothing', async () => {
  addMemo(deviceA, 'Private');
  jest.spyOn(deviceA.cloud, 'list').mockImplementationOnce(async () => {
    deviceA.cloud.setAccountId('work');
    return [];
  });
  expect((await deviceA.runSync()).failure).toBe('accountChanged');
  expect(await deviceA.cloud.list()).toEqual([]);
});
