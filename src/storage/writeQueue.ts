import { chunk } from 'es-toolkit';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { getWriteFailure, type WriteFailure } from '../utils/errors';

/** SQLite limits the number of variables in one statement. */
export const MAX_BATCH_SIZE = 500;

export const RETRY_DELAY_MS = 3000;

type WriteQueue = {
  /** A `json` of null removes the key. */
  enqueueWrite(key: string, json: string | null): void;
  flushWrites(): Promise<void>;
};

/**
 * Writes in order, keeping only the latest value per key. Changes made in one
 * JavaScript task share a batch. A failed write stays queued and is retried.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onResult: (failure: WriteFailure | undefined) => void,
): WriteQueue {
  const pendingWrites = new Map<string, string | null>();
  let activeFlush: Promise<void> | undefined;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch(batch: [string, string | null][]): Promise<void> {
    const updates = batch.filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    const removedKeys = batch
      .filter(([, json]) => json === null)
      .map(([key]) => key);
    if (updates.length > 0) {
      await storage.setMany(Object.fromEntries(updates));
    }
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    for (const [key, json] of batch) {
      // A key that changed again during the write stays queued.
      if (pendingWrites.get(key) === json) {
        pendingWrites.delete(key);
      }
    }
  }

  async function drainQueue(): Promise<void> {
    clearTimeout(retryTimeout);
    try {
      while (pendingWrites.size > 0) {
        for (const batch of chunk([...pendingWrites], MAX_BATCH_SIZE)) {
          await writeBatch(batch);
        }
      }
      onResult(undefined);
    } catch (error) {
      onResult(getWriteFailure(error));
      retryTimeout = setTimeout(startFlush, RETRY_DELAY_MS);
      throw error;
    } finally {
      activeFlush = undefined;
    }
  }

  function flushWrites(): Promise<void> {
    activeFlush ??= Promise.resolve().then(drainQueue);
    return activeFlush;
  }

  function startFlush(): void {
    if (!activeFlush) {
      // drainQueue has reported the failure through onResult.
      flushWrites().catch(() => {});
    }
  }

  return {
    flushWrites,
    enqueueWrite(key, json) {
      pendingWrites.set(key, json);
      startFlush();
    },
  };
}
