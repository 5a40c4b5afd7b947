import { getCurrentStreak } from '../../src/domain/checklist';
import {
  loadDevice,
  loadDevicePair,
  syncInOrder,
} from '../support/sync/devices';
import { addChecklist } from '../support/sync/records';

let deviceA;
let deviceB;
let checklist;
let items;

beforeEach(async () => {
  [deviceA, deviceB] = await loadDevicePair();
  ({ checklist, items } = addChecklist(deviceA, 'Morning', ['Mail', 'Plants']));
  await syncInOrder(deviceA, deviceB);
});

function getDoneCounts() {
  return [deviceA, deviceB].map(
    ({ stores }) =>
      stores.checklist.getState(checklist, Date.now()).result.doneCount,
  );
}

test('a completion at 08:00 survives a device that was last used yesterday', async () => {
  deviceB.stores.checklist.setItemDone(items[0], true);
  jest.setSystemTime(new Date('2027-01-09T08:00:00+09:00'));
  deviceA.stores.checklist.setItemDone(items[0], true);
  await deviceA.runSync();
  jest.setSystemTime(new Date('2027-01-09T09:00:00+09:00'));
  await syncInOrder(deviceB, deviceA);
  expect(getDoneCounts()).toEqual([1, 1]);
});

test('offline completions of different items are on both devices', async () => {
  deviceA.stores.checklist.setItemDone(items[0], true);
  deviceB.stores.checklist.setItemDone(items[1], true);
  await syncInOrder(deviceA, deviceB, deviceA);
  expect(getDoneCounts()).toEqual([2, 2]);
});

test.each([
  ['rename', { text: 'Letters' }],
  ['move', { order: 5 }],
])(
  'an offline completion and a %s of one item are both kept',
  async (_name, changes) => {
    deviceA.stores.checklist.setItemDone(items[0], true);
    deviceB.checklistItems.updateRecord(items[0].id, changes);
    await syncInOrder(deviceA, deviceB, deviceA);
    expect(getDoneCounts()).toEqual([1, 1]);
    expect(deviceA.checklistItems.getRecord(items[0].id)).toMatchObject(
      changes,
    );
  },
);

test('a completion after a corrupt log keeps the history in the cloud', async () => {
  deviceA.stores.checklist.setItemsDone(items, true);
  await deviceA.runSync();
  const [log] = deviceA.completionLogs.getRecords();
  deviceA.memory.values.set(`completionLogs/${log.id}`, '{');
  jest.setSystemTime(new Date('2027-01-09T08:00:00+09:00'));
  const { stores, runSync } = await loadDevice(
    deviceA.cloudMemory,
    deviceA.memory,
  );
  stores.checklist.setItemsDone(items, true);
  await runSync();
  const { history } = stores.checklist.getState(checklist, Date.now());
  expect(getCurrentStreak(history)).toBe(2);
});
