import { chunk } from 'es-toolkit';
import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services/keyValueStorage';
import type { WriteFailure } from '../utils/errors';
import { createId } from '../utils/id';
import { parseJson } from '../utils/json';
import { createLoader } from './loader';
import { createMetadata, METADATA_KEY, readMetadata } from './metadata';
import { createWriteQueue, MAX_BATCH_SIZE } from './writeQueue';

type StorageHealth = {
  writeFailure: WriteFailure | undefined;
  /** Set by a store while it retries the write of a record's file. */
  fileWriteFailure?: WriteFailure;
  /** Stored values that failed their schema, since the user last dismissed the report. */
  unreadableCount: number;
};

/** Validated reads and queued writes of JSON values. */
export interface Database {
  health: StoreApi<StorageHealth>;
  /** Available after the first read. */
  getDeviceId(): string;
  /** The keys that `collectionName` had at launch. */
  listKeys(collectionName: string): Promise<string[]>;
  /** Omits missing keys, and reports and omits values that fail `schema`. */
  readValues<T>(keys: string[], schema: z.ZodType<T>): Promise<T[]>;
  /** Whether storage keeps an unreadable value of a loaded collection. It may refer to files. */
  hasUnreadableValues(collectionName: string): boolean;
  writeValue(key: string, value: unknown): void;
  removeValue(key: string): void;
  /** Resolves when every queued write is stored, and rejects when one fails. */
  flushWrites(): Promise<void>;
}

function getCollectionName(key: string): string {
  return key.split('/', 1)[0];
}

export function createDatabase(storage: KeyValueStorage): Database {
  const health = createStore<StorageHealth>(() => ({
    writeFailure: undefined,
    unreadableCount: 0,
  }));
  const queue = createWriteQueue(storage, writeFailure => {
    if (writeFailure !== health.getState().writeFailure) {
      health.setState({ writeFailure });
    }
  });
  const unreadableValues = new Map<string, string>();
  const unreadableCollections = new Set<string>();
  let deviceId: string | undefined;
  let keysAtLaunch: string[] = [];

  const metadataLoader = createLoader(async () => {
    let metadata = await readMetadata(storage);
    if (!metadata) {
      metadata = createMetadata();
      queue.enqueueWrite(METADATA_KEY, JSON.stringify(metadata));
    }
    deviceId = metadata.deviceId;
  });

  const keyLoader = createLoader(async () => {
    keysAtLaunch = await storage.getAllKeys();
  });

  function getDeviceId(): string {
    if (deviceId === undefined) {
      throw new Error(
        'deviceId is unavailable until the storage metadata has loaded',
      );
    }
    return deviceId;
  }

  async function listKeys(collectionName: string): Promise<string[]> {
    await keyLoader.ensureLoaded();
    const prefix = `${collectionName}/`;
    return keysAtLaunch.filter(key => key.startsWith(prefix));
  }

  async function readValues<T>(
    keys: string[],
    schema: z.ZodType<T>,
  ): Promise<T[]> {
    await metadataLoader.ensureLoaded();
    const values: T[] = [];
    for (const batch of chunk(keys, MAX_BATCH_SIZE)) {
      for (const [key, json] of Object.entries(await storage.getMany(batch))) {
        const value = json === null ? undefined : parseJson(json, schema);
        if (value !== undefined) {
          values.push(value);
        } else if (json !== null) {
          unreadableValues.set(key, json);
          unreadableCollections.add(getCollectionName(key));
          health.setState({ unreadableCount: unreadableValues.size });
        }
      }
    }
    return values;
  }

  function hasUnreadableValues(collectionName: string): boolean {
    const movedPrefix = `unreadable/${collectionName}/`;
    return (
      unreadableCollections.has(collectionName) ||
      keysAtLaunch.some(key => key.startsWith(movedPrefix))
    );
  }

  function writeValue(key: string, value: unknown): void {
    const unreadableJson = unreadableValues.get(key);
    if (unreadableJson !== undefined) {
      // The key is needed again, so its unreadable value moves to a key of its own.
      queue.enqueueWrite(`unreadable/${key}/${createId()}`, unreadableJson);
      unreadableValues.delete(key);
    }
    queue.enqueueWrite(key, JSON.stringify(value));
  }

  return {
    health,
    getDeviceId,
    listKeys,
    readValues,
    hasUnreadableValues,
    writeValue,
    removeValue: key => queue.enqueueWrite(key, null),
    flushWrites: queue.flushWrites,
  };
}
