import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { loadDevicePair, skipTime, syncInOrder } from '../support/sync/devices';
import {
  addMemo,
  getMemoTitles,
  getTrashTitles,
} from '../support/sync/records';

let deviceA;
let deviceB;
let memo;

beforeEach(async () => {
  [deviceA, deviceB] = await loadDevicePair();
  memo = addMemo(deviceA, 'Original');
  await syncInOrder(deviceA, deviceB);
});

function renameMemo(device, title) {
  skipTime(MINUTE_MS);
  device.memos.updateRecord(memo.id, { title });
}

function deleteMemo(device) {
  skipTime(MINUTE_MS);
  device.memos.deleteRecord(memo.id);
}

async function expireTombstones(device) {
  await device.runSync();
  skipTime(45 * DAY_MS);
  device.stores.trash.purgeExpiredEntries();
  await device.runSync();
}

function expectOnBothDevices(expectedTitles) {
  const titles = [deviceA, deviceB].map(device => ({
    list: getMemoTitles(device),
    trash: getTrashTitles(device),
  }));
  expect(titles).toEqual([expectedTitles, expectedTitles]);
}

test('successive edits on two devices make no replaced version', async () => {
  renameMemo(deviceA, 'First');
  await syncInOrder(deviceA, deviceB);
  renameMemo(deviceB, 'Second');
  await syncInOrder(deviceB, deviceA);
  expectOnBothDevices({ list: ['Second'], trash: [] });
});

describe('after offline edits of one memo', () => {
  beforeEach(() => {
    renameMemo(deviceA, 'Earlier');
    renameMemo(deviceB, 'Later');
  });

  test('the later edit wins when the earlier one is uploaded first', async () => {
    await syncInOrder(deviceA, deviceB, deviceA);
    expectOnBothDevices({ list: ['Later'], trash: ['Earlier'] });
  });

  test('the later edit wins when it is uploaded first', async () => {
    await syncInOrder(deviceB, deviceA, deviceB);
    expectOnBothDevices({ list: ['Later'], trash: ['Earlier'] });
  });

  test('simultaneous runs keep the earlier edit once', async () => {
    await Promise.all([deviceA.runSync(), deviceB.runSync()]);
    await Promise.all([deviceA.runSync(), deviceB.runSync()]);
    await syncInOrder(deviceA, deviceB);
    expectOnBothDevices({ list: ['Later'], trash: ['Earlier'] });
  });

  test('the replaced version restores as a separate memo', async () => {
    await syncInOrder(deviceA, deviceB);
    const { trash } = deviceB.stores;
    trash.restoreEntry(trash.getRecords()[0]);
    await syncInOrder(deviceB, deviceA, deviceB);
    expectOnBothDevices({ list: ['Earlier', 'Later'], trash: [] });
  });
});

test('equal offline edits make no replaced version', async () => {
  renameMemo(deviceA, 'Same');
  renameMemo(deviceB, 'Same');
  await syncInOrder(deviceA, deviceB, deviceA);
  expectOnBothDevices({ list: ['Same'], trash: [] });
});

test('an offline edit of a memo that was deleted later is in the trash on day 45', async () => {
  renameMemo(deviceB, 'Offline edit');
  deleteMemo(deviceA);
  await expireTombstones(deviceA);
  await syncInOrder(deviceB, deviceA);
  expectOnBothDevices({ list: [], trash: ['Offline edit'] });
});

test('a device that returns on day 45 adds its new memo and does not revive a deleted one', async () => {
  deleteMemo(deviceA);
  await expireTombstones(deviceA);
  addMemo(deviceB, 'New');
  await syncInOrder(deviceB, deviceA);
  expectOnBothDevices({ list: ['New'], trash: [] });
});

test('a downloaded tombstone is kept for 30 days from its download', async () => {
  deleteMemo(deviceA);
  await deviceA.runSync();
  skipTime(45 * DAY_MS);
  await deviceB.runSync();
  deviceB.stores.trash.purgeExpiredEntries();
  expect(getTrashTitles(deviceB)).toEqual(['Original']);
});

test('an edit wins over a synced edit from a clock in 2050', async () => {
  deviceA.services.clock.setWallTime(Date.UTC(2050, 0, 1));
  renameMemo(deviceA, 'From 2050');
  await syncInOrder(deviceA, deviceB);
  renameMemo(deviceB, 'From today');
  await syncInOrder(deviceB, deviceA);
  expectOnBothDevices({ list: ['From today'], trash: [] });
});

test('an edit during a download survives and is uploaded', async () => {
  renameMemo(deviceA, 'Downloaded');
  await deviceA.runSync();
  const { read } = deviceB.cloud;
  jest.spyOn(deviceB.cloud, 'read').mockImplementationOnce(name => {
    renameMemo(deviceB, 'During the run');
    return read(name);
  });
  await syncInOrder(deviceB, deviceB, deviceA);
  expectOnBothDevices({ list: ['During the run'], trash: ['Downloaded'] });
});

test('an edit during an upload survives and is uploaded', async () => {
  renameMemo(deviceA, 'Uploaded');
  const { write } = deviceA.cloud;
  jest.spyOn(deviceA.cloud, 'write').mockImplementationOnce((name, json) => {
    renameMemo(deviceA, 'During the run');
    return write(name, json);
  });
  await syncInOrder(deviceA, deviceA, deviceB);
  expectOnBothDevices({ list: ['During the run'], trash: [] });
});

test('a field from a newer version survives an edit on another device', async () => {
  deviceA.memos.updateRecord(memo.id, { colour: 'red' });
  await syncInOrder(deviceA, deviceB);
  renameMemo(deviceB, 'Renamed');
  await syncInOrder(deviceB, deviceA);
  expect(deviceA.memos.getRecord(memo.id)).toMatchObject({
    title: 'Renamed',
    colour: 'red',
  });
});
