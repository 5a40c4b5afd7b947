import { MINUTE_MS } from '../../../src/constants/time';
import { loadDevicePair } from '../../support/sync/devices';
import { addMemo, addMemos, getMemoTitles } from '../../support/sync/records';

let device;
let otherDevice;
let list;

async function startApp(settings = { premium: true, syncEnabled: true }) {
  [device, otherDevice] = await loadDevicePair();
  list = jest.spyOn(device.cloud, 'list');
  device.services.billing.setEntitlement(
    settings.premium ? 'owned' : 'notOwned',
  );
  device.stores.settings.updateState(settings);
  await device.stores.startup.startApp();
  await jest.advanceTimersByTimeAsync(2000);
}

afterEach(() => device.stores.startup.stopApp());

test.each([
  [1, { premium: true, syncEnabled: true }],
  [0, { premium: true, syncEnabled: false }],
  [0, { premium: false, syncEnabled: true }],
])('launch starts %i runs with %j', async (expectedRunCount, settings) => {
  await startApp(settings);
  expect(list).toHaveBeenCalledTimes(expectedRunCount);
});

describe('after launch', () => {
  beforeEach(async () => {
    await startApp();
    list.mockClear();
  });

  test('a return to the foreground starts a run', async () => {
    device.services.lifecycle.setState('background');
    device.services.lifecycle.setState('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(list).toHaveBeenCalledTimes(1);
  });

  test('edits in quick succession start one run', async () => {
    addMemo(device, 'First');
    await jest.advanceTimersByTimeAsync(1500);
    addMemo(device, 'Second');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(list).toHaveBeenCalledTimes(1);
  });

  test('leaving the app uploads a pending edit at once', async () => {
    addMemo(device, 'Last thought');
    device.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(await otherDevice.cloud.list()).toHaveLength(1);
  });

  test('a run starts every 5 minutes while the app is open', async () => {
    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
    expect(list).toHaveBeenCalledTimes(3);
  });

  test('no periodic run starts in the background', async () => {
    device.services.lifecycle.setState('background');
    await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);
    expect(list).not.toHaveBeenCalled();
  });

  test('a download starts no further run', async () => {
    addMemo(otherDevice, 'Remote');
    await otherDevice.runSync();
    await device.stores.sync.requestSync();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    expect(list).toHaveBeenCalledTimes(1);
  });

  test.each([
    [1, 500],
    [2, MINUTE_MS],
  ])(
    'requests during a run have started %i runs after %i ms',
    async (expectedRunCount, durationMs) => {
      device.cloud.setLatency(1000);
      void device.stores.sync.requestSync();
      await jest.advanceTimersByTimeAsync(100);
      void device.stores.sync.requestSync();
      void device.stores.sync.requestSync();
      await jest.advanceTimersByTimeAsync(durationMs);
      expect(list).toHaveBeenCalledTimes(expectedRunCount);
    },
  );

  test('a file that was not yet downloaded is read again after 15 seconds', async () => {
    addMemo(otherDevice, 'Remote');
    await otherDevice.runSync();
    jest.spyOn(device.cloud, 'read').mockResolvedValueOnce(undefined);
    await device.stores.sync.requestSync();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getMemoTitles(device)).toEqual(['Remote']);
  });

  test('a failed run leaves lastSyncAt', async () => {
    device.cloud.setFault('unreachable');
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(device.stores.settings.getState().lastSyncAt).toBe(
      Date.parse('2027-01-08T09:41:02+09:00'),
    );
  });

  test('turning sync off during a run starts no further upload', async () => {
    addMemos(device, 20);
    device.cloud.setLatency(1000);
    void device.stores.sync.requestSync();
    await jest.advanceTimersByTimeAsync(1500);
    device.stores.settings.updateState({ syncEnabled: false });
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(await otherDevice.cloud.list()).toHaveLength(4);
  });
});
