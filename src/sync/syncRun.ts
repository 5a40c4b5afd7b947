import pLimit from 'p-limit';
import type { CloudFileProblem } from '../domain/sync/cloudFile';
import type { Clock } from '../services/clock';
import type { CloudFiles } from '../services/cloudStore';
import type { Files } from '../services/files';
import type { AnySyncedCollection } from '../storage/collectionList';
import type { Database } from '../storage/database';

export const MAX_PARALLEL_CALLS = 4;

/** Why a run left a file for a later run. */
type SkipReason = CloudFileProblem | 'unavailable';

/** What the steps of one run share. */
export type SyncRun = {
  cloud: CloudFiles;
  clock: Clock;
  files: Files;
  database: Database;
  /** The listed names, and those that this run has written. */
  cloudNames: Set<string>;
  skippedCounts: Record<SkipReason, number>;
  /** Rejects when the signed-in account is not the one that the user agreed to. */
  verifyAccount(): Promise<void>;
  throwIfCancelled(): void;
  reportRecordDone(collection: AnySyncedCollection, id: string): void;
};

/**
 * Runs `task` for each item, a few at a time. After a failure no further task starts,
 * and the rejection waits for the running ones, so that no task outlives its run.
 */
export async function runInParallel<T>(
  run: SyncRun,
  items: readonly T[],
  task: (item: T) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  await pLimit(MAX_PARALLEL_CALLS).map(items, async item => {
    if (errors.length > 0) {
      return;
    }
    try {
      run.throwIfCancelled();
      await task(item);
    } catch (error) {
      errors.push(error);
    }
  });
  if (errors.length > 0) {
    throw errors[0];
  }
}
