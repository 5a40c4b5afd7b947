import { createFakeServices } from '../../../dev/fakes';
import { createFakeCloudStore } from '../../../dev/fakes/cloudStore';
import { createFakeMemory } from '../../../dev/fakes/memory';
import { createStores } from '../../../src/stores';
import { createSyncEngine } from '../../../src/sync/engine';
import { installFakeTimers } from '../time';

/** A loaded app with no startup task running, which syncs only on `runSync`. */
export async function loadDevice(
  cloudMemory = createFakeMemory(),
  memory = createFakeMemory(),
) {
  const cloud = createFakeCloudStore(memory, cloudMemory);
  const services = { ...createFakeServices(memory), cloudStore: cloud };
  const stores = createStores(services);
  await Promise.all(
    [stores.settings, ...stores.backup.sources].map(source =>
      source.ensureLoaded(),
    ),
  );
  const engine = createSyncEngine(
    services,
    stores.database,
    stores.trash.sources,
  );
  return {
    ...stores.collections,
    ...engine,
    cloud,
    cloudMemory,
    memory,
    services,
    stores,
  };
}

/** Installs fake timers and loads two devices that share one cloud. */
export function loadDevicePair() {
  installFakeTimers();
  const cloudMemory = createFakeMemory();
  return Promise.all([loadDevice(cloudMemory), loadDevice(cloudMemory)]);
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.runSync();
  }
}

export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}
