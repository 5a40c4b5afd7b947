import { mapValues } from 'es-toolkit';
import { loadDevicePair, syncInOrder } from '../support/sync/devices';
import { addMemos } from '../support/sync/records';

async function countCallsOfRun({ cloud, services, stores, runSync }) {
  await stores.database.flushWrites();
  const spies = {
    list: jest.spyOn(cloud, 'list'),
    read: jest.spyOn(cloud, 'read'),
    write: jest.spyOn(cloud, 'write'),
    remove: jest.spyOn(cloud, 'remove'),
    setMany: jest.spyOn(services.keyValueStorage, 'setMany'),
  };
  await runSync();
  const callCounts = mapValues(spies, spy => spy.mock.calls.length);
  Object.values(spies).forEach(spy => spy.mockRestore());
  return callCounts;
}

describe('with 5,000 synced records', () => {
  let deviceA;
  let deviceB;
  let memos;

  beforeAll(async () => {
    [deviceA, deviceB] = await loadDevicePair();
    memos = addMemos(deviceA, 5000);
  });

  beforeEach(() => syncInOrder(deviceA, deviceB));

  test('a run with no change only lists', async () => {
    expect(await countCallsOfRun(deviceA)).toEqual({
      list: 1,
      read: 0,
      write: 0,
      remove: 0,
      setMany: 0,
    });
  });

  test('one edit makes one write and removes the previous file', async () => {
    deviceA.memos.updateRecord(memos[0].id, { title: 'Edited' });
    expect(await countCallsOfRun(deviceA)).toEqual({
      list: 1,
      read: 0,
      write: 1,
      remove: 1,
      setMany: 0,
    });
  });

  test('one edit on another device makes one read', async () => {
    deviceA.memos.updateRecord(memos[1].id, { title: 'Edited' });
    await deviceA.runSync();
    expect(await countCallsOfRun(deviceB)).toEqual({
      list: 1,
      read: 1,
      write: 0,
      remove: 0,
      setMany: 1,
    });
  });
});

test('four calls run in parallel', async () => {
  const [device] = await loadDevicePair();
  addMemos(device, 20);
  jest.spyOn(device.cloud, 'write').mockReturnValue(new Promise(() => {}));
  void device.runSync();
  await jest.advanceTimersByTimeAsync(1000);
  expect(device.cloud.write).toHaveBeenCalledTimes(4);
});
