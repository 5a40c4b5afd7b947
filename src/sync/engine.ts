import { partition, sumBy } from 'es-toolkit';
import { countChangedRecords, createSyncPlan } from '../domain/sync/plan';
import type { Services } from '../services';
import { CloudError, type CloudFailure } from '../services/cloudStore';
import type { AnySyncedCollection } from '../storage/collectionList';
import type { Database } from '../storage/database';
import { AccountChangedError, createAccountGuard } from './account';
import { downloadChanges } from './download';
import type { SyncRun } from './syncRun';
import { addTimeouts } from './timeouts';
import { removeSupersededFiles, uploadChanges } from './upload';

export type SyncFailure = CloudFailure | 'accountChanged' | 'deviceStorage';

export type SyncProgress = { doneCount: number; totalCount: number };

export type SyncResult = Pick<SyncRun, 'skippedCounts'> & {
  failure: SyncFailure | undefined;
};

type RunOptions = {
  /** Stops the run before its next transfer. The result of such a run has no meaning. */
  signal?: AbortSignal;
  onProgress?: (progress: SyncProgress) => void;
};

type SyncEngine = {
  /** Never rejects. The caller starts one run at a time. */
  runSync(options?: RunOptions): Promise<SyncResult>;
  acceptAccountChange(): void;
};

function getFailure(error: unknown): SyncFailure {
  if (error instanceof CloudError) {
    return error.failure;
  }
  return error instanceof AccountChangedError
    ? 'accountChanged'
    : 'deviceStorage';
}

export function createSyncEngine(
  {
    cloudStore,
    clock,
    files,
  }: Pick<Services, 'cloudStore' | 'clock' | 'files'>,
  database: Database,
  syncedCollections: readonly AnySyncedCollection[],
): SyncEngine {
  const cloud = addTimeouts(cloudStore);
  const { verifyAccount, acceptAccountChange } = createAccountGuard(
    database,
    cloud,
  );
  // Collections with files go last, so that a large transfer that times out delays no other.
  const collections = partition(
    syncedCollections,
    ({ definition }) => !definition.getFilePaths,
  ).flat();

  async function syncCollections(
    result: SyncResult,
    { signal, onProgress }: RunOptions,
  ): Promise<void> {
    await verifyAccount();
    await Promise.all(collections.map(collection => collection.ensureLoaded()));
    const listedNames = await cloud.list();
    const steps = collections
      .map(collection => ({
        collection,
        plan: createSyncPlan(
          collection.definition.name,
          collection.versions.getRecords(),
          listedNames,
        ),
      }))
      .filter(({ plan }) => countChangedRecords(plan) > 0);
    const totalCount = sumBy(steps, ({ plan }) => countChangedRecords(plan));
    const doneKeys = new Set<string>();
    const run: SyncRun = {
      cloud,
      clock,
      files,
      database,
      verifyAccount,
      cloudNames: new Set(listedNames),
      skippedCounts: result.skippedCounts,
      throwIfCancelled() {
        if (signal?.aborted) {
          throw new Error('The sync run was aborted through its signal');
        }
      },
      reportRecordDone({ definition }, id) {
        doneKeys.add(`${definition.name}/${id}`);
        // Replaced versions are uploaded without being part of the plan.
        onProgress?.({
          doneCount: Math.min(doneKeys.size, totalCount),
          totalCount,
        });
      },
    };

    for (const { collection, plan } of steps) {
      const mergedEntries = await downloadChanges(run, collection, plan);
      try {
        await uploadChanges(run, collection, plan);
      } catch (error) {
        if (getFailure(error) !== 'full') {
          throw error;
        }
        // A full cloud still allows downloads, and removals free space.
        result.failure = 'full';
      }
      await removeSupersededFiles(run, collection, mergedEntries);
    }
  }

  async function runSync(options: RunOptions = {}): Promise<SyncResult> {
    const result: SyncResult = {
      failure: undefined,
      skippedCounts: { unavailable: 0, damaged: 0, newerFormat: 0 },
    };
    try {
      await syncCollections(result, options);
    } catch (error) {
      result.failure = getFailure(error);
    }
    return result;
  }

  return { runSync, acceptAccountChange };
}
