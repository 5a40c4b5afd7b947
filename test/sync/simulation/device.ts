import { mapValues, pick } from 'es-toolkit';
import { z } from 'zod';
import { createFakeCloudStore } from '../../../dev/fakes/cloudStore';
import { createFakeFiles } from '../../../dev/fakes/files';
import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import { createDatabase } from '../../../src/storage/database';
import { createSyncedCollection } from '../../../src/storage/syncedCollection';
import { createSyncEngine } from '../../../src/sync/engine';
import { syncedRecordSchema } from '../../../src/types/record';

/** Each edit appends a unique token, so a version's tokens are the edits that it preserves. */
const noteSchema = syncedRecordSchema.extend({ tokens: z.array(z.int()) });

const DEFINITIONS = [
  {
    name: 'notes',
    schema: noteSchema,
    summarizeRecord: ({ id }) => ({ title: id, body: '' }),
  },
  {
    name: 'sketches',
    schema: noteSchema,
    getFilePaths: ({ tokens }) => [getSketchPath(tokens.at(-1))],
  },
];

export function getSketchPath(token) {
  return `sketches/${token}.txt`;
}

/**
 * Starts the app on `memory`. Its cloud calls and its writes wait in `pendingCalls`
 * until the simulation settles them, so a relaunch loses whatever was not settled.
 */
export async function launchDevice(world, memory) {
  const device = { memory, pendingCalls: [], clockSkewMs: 0, isSyncing: false };

  function deferCalls(service, methodNames) {
    const deferredMethods = mapValues(
      pick(service, methodNames),
      (method, methodName) =>
        (...args) =>
          new Promise((resolve, reject) =>
            device.pendingCalls.push({
              methodName,
              resolve,
              reject,
              performCall: () => method(...args),
            }),
          ),
    );
    return { ...service, ...deferredMethods };
  }

  const services = {
    clock: { getWallTimeMs: () => world.nowMs + device.clockSkewMs },
    files: deferCalls(createFakeFiles(memory), ['writeText']),
    cloudStore: deferCalls(createFakeCloudStore(memory, world.cloudMemory), [
      'list',
      'read',
      'write',
      'remove',
    ]),
  };
  const database = createDatabase(
    deferCalls(createFakeKeyValueStorage(memory), ['setMany']),
  );
  const collections = DEFINITIONS.map(definition =>
    createSyncedCollection(database, services.clock, definition),
  );
  await Promise.all(collections.map(collection => collection.ensureLoaded()));
  const engine = createSyncEngine(services, database, collections);

  async function startSync() {
    if (!device.isSyncing) {
      device.isSyncing = true;
      await engine.runSync();
      device.isSyncing = false;
    }
  }

  return Object.assign(device, { services, database, collections, startSync });
}
