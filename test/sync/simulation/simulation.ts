import { setImmediate as settlePromises } from 'node:timers/promises';
import { omit, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { createFakeMemory } from '../../../dev/fakes/memory';
import { WEIGHTED_ACTIONS } from './actions';
import { launchDevice } from './device';

const STEP_COUNT = 400;

/** A version reaches every device in two rounds, and its replaced versions in one more. */
const FINAL_ROUND_COUNT = 3;

function createRandomSource(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.nat()), {
    seed,
    numRuns: 1,
    unbiased: true,
  });
  const pickIndex = items => numbers.next().value % items.length;
  return {
    pickItem: items => items[pickIndex(items)],
    takeItem: items => items.splice(pickIndex(items), 1)[0],
  };
}

async function createWorld() {
  const world = {
    nowMs: Date.UTC(2027, 0, 8),
    cloudMemory: createFakeMemory(),
    devices: [],
    lateCalls: [],
    backupRecords: [],
    tokenCount: 0,
    storedTokens: new Set(),
    purgedTokens: new Set(),
  };
  for (const deviceId of ['a', 'b', 'c']) {
    const memory = createFakeMemory();
    memory.values.set(
      'metadata',
      JSON.stringify({ formatVersion: 1, deviceId }),
    );
    const setValue = memory.values.set.bind(memory.values);
    memory.values.set = (key, json) => {
      JSON.parse(json).tokens?.forEach(token => world.storedTokens.add(token));
      return setValue(key, json);
    };
    world.devices.push(await launchDevice(world, memory));
  }
  return world;
}

async function completeAllCalls(device) {
  do {
    device.pendingCalls
      .splice(0)
      .forEach(call => call.resolve(call.performCall()));
    await settlePromises();
  } while (device.pendingCalls.length > 0);
}

async function syncWithoutFaults({ devices, lateCalls }) {
  await Promise.all(lateCalls.map(call => call.performCall()));
  await Promise.all(devices.map(completeAllCalls));
  for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
    for (const device of devices) {
      void device.startSync();
      await completeAllCalls(device);
    }
  }
}

function getVersions({ collections }) {
  const versions = collections.flatMap(collection =>
    collection.versions.getRecords(),
  );
  return sortBy(versions, ['id']).map(version => omit(version, ['trashedAt']));
}

function getMissingPaths({ collections, memory }) {
  return collections
    .flatMap(collection => [...collection.getFilePathsInUse()])
    .filter(path => !memory.files.has(path));
}

/** Runs random actions on three devices, lets them sync, and reports the outcome. */
export async function runSimulation(seed) {
  const random = createRandomSource(seed);
  const world = await createWorld();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    // Time often stands still, so that versions tie.
    world.nowMs += random.pickItem([0, 0, 0, 0, 0, 0, 1, 1000]);
    const device = random.pickItem(world.devices);
    const collection = random.pickItem(device.collections);
    await random.pickItem(WEIGHTED_ACTIONS)({
      ...random,
      world,
      device,
      collection,
    });
    await settlePromises();
  }
  await syncWithoutFaults(world);

  const versionsByDevice = world.devices.map(getVersions);
  const keptTokens = new Set(
    versionsByDevice[0].flatMap(version => version.tokens),
  );
  return {
    versionsByDevice,
    cloudFileCount: world.cloudMemory.system.size,
    missingPaths: world.devices.flatMap(getMissingPaths),
    lostTokens: [...world.storedTokens].filter(
      token => !keptTokens.has(token) && !world.purgedTokens.has(token),
    ),
  };
}
