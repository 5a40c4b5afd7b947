import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { createStores } from '../../../src/stores';
import { loadDevicePair, skipTime } from '../../support/sync/devices';
import {
  addChecklist,
  addCompletionLog,
  addDeletedMemo,
  getMemoTitles,
  getTrashTitles,
} from '../../support/sync/records';

let device;
let trash;

beforeEach(async () => {
  [device] = await loadDevicePair();
  trash = device.stores.trash;
});

test('entries of every collection are listed by latest deletion', () => {
  addDeletedMemo(device, 'Oldest');
  skipTime(MINUTE_MS);
  device.checklists.deleteRecord(
    addChecklist(device, 'Middle', []).checklist.id,
  );
  skipTime(MINUTE_MS);
  addDeletedMemo(device, 'Newest');
  expect(getTrashTitles(device)).toEqual(['Newest', 'Middle', 'Oldest']);
});

test('purgeEntries skips a record that was restored after it was listed', () => {
  const memo = addDeletedMemo(device, 'Restored');
  const entries = trash.getRecords();
  device.memos.restoreRecord(memo.id);
  trash.purgeEntries(entries);
  expect(getMemoTitles(device)).toEqual(['Restored']);
});

describe('a checklist with a completed item', () => {
  let checklist;
  let items;
  let log;

  beforeEach(() => {
    ({ checklist, items } = addChecklist(device, 'Morning', [
      'Mail',
      'Plants',
    ]));
    log = addCompletionLog(device, items[0]);
  });

  function countLiveRecords() {
    return [
      device.checklists,
      device.checklistItems,
      device.completionLogs,
    ].map(collection => collection.getRecords().length);
  }

  test('loses its items and logs when it is purged', () => {
    device.checklists.deleteRecord(checklist.id);
    trash.purgeEntries(trash.getRecords());
    expect(countLiveRecords()).toEqual([0, 0, 0]);
  });

  test('is untouched when another checklist is purged', () => {
    device.checklists.deleteRecord(
      addChecklist(device, 'Evening', ['Lights']).checklist.id,
    );
    trash.purgeEntries(trash.getRecords());
    expect(countLiveRecords()).toEqual([1, 2, 1]);
  });

  test('is untouched when its replaced version is purged', () => {
    device.checklists.updateRecord(checklist.id, { title: 'Replaced' });
    device.checklists.saveEdit(checklist, { title: 'Kept' });
    trash.purgeEntries(trash.getRecords());
    expect(countLiveRecords()).toEqual([1, 2, 1]);
  });

  test('loses the log when the item is purged', () => {
    device.checklistItems.deleteRecord(items[0].id);
    trash.purgeEntries(trash.getRecords());
    expect(countLiveRecords()).toEqual([1, 1, 0]);
  });

  test('is restored with its deleted item', () => {
    device.checklistItems.deleteRecord(items[0].id);
    const [itemEntry] = trash.getRecords();
    device.checklists.deleteRecord(checklist.id);
    trash.restoreEntry(itemEntry);
    expect(countLiveRecords()).toEqual([1, 2, 1]);
  });

  test('lists no deleted item once another device has purged the checklist', () => {
    device.checklistItems.deleteRecord(items[0].id);
    device.checklists.purgeRecord(checklist.id);
    expect(getTrashTitles(device)).toEqual([]);
  });

  test('never lists a completion log', () => {
    device.completionLogs.deleteRecord(log.id);
    expect(trash.getRecords()).toEqual([]);
  });
});

describe('a launch without premium, 31 days after a deletion', () => {
  let stores;

  beforeEach(async () => {
    addDeletedMemo(device, 'Expired');
    await device.stores.database.flushWrites();
    skipTime(31 * DAY_MS);
    stores = createStores(device.services);
    await stores.startup.startApp();
  });

  afterEach(() => stores.startup.stopApp());

  test('does not load the memos while the menu appears', async () => {
    await jest.advanceTimersByTimeAsync(5000);
    expect(stores.collections.memos.getLoadStatus()).toBe('idle');
  });

  test('erases the content from storage within a minute', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect([...device.memory.values.values()].join()).not.toContain('Expired');
  });
});
