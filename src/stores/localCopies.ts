import pLimit from 'p-limit';
import type { ReadableCollection } from '../storage/collection';
import { combineUnsubscribes } from '../utils/emitter';
import type { StoreContext } from './context';

interface LocalCopies {
  /**
   * Runs `importFiles`, which copies files into the directory and stores their records,
   * once the collection has loaded. No file is removed until it has finished.
   */
  runImport<Result>(importFiles: () => Promise<Result>): Promise<Result>;
}

/**
 * Manages `directory`, where each record of a local `collection` has its own file at `path`.
 * A file is removed with its record, and files without a record when the collection loads.
 */
export function createLocalCopies<T extends { path: string }>(
  { services: { files }, database, addStartupTask }: StoreContext,
  collection: ReadableCollection<T>,
  directory: string,
): LocalCopies {
  const runSerially = pLimit(1);
  const pathsById = new Map<string, string | undefined>();
  let hasScannedDirectory = false;
  let hasCleanupFailed = false;

  async function removeUnreferenced(paths: string[]): Promise<void> {
    const pathsBeforeFlush = new Set(pathsById.values());
    // Until the flush, storage can still hold a record that refers to one of `paths`.
    await database.flushWrites();
    const pathsInUse = new Set([...pathsBeforeFlush, ...pathsById.values()]);
    for (const path of paths) {
      if (!pathsInUse.has(path)) {
        await files.removeFile(path);
      }
    }
  }

  async function scanDirectory(): Promise<void> {
    await collection.ensureLoaded();
    // An unreadable record may refer to any of the files.
    if (!database.hasUnreadableValues(collection.definition.name)) {
      await removeUnreferenced(await files.listFiles(directory));
    }
  }

  function enqueueCleanup(cleanup: () => Promise<void>): void {
    runSerially(cleanup).catch(() => {
      hasCleanupFailed = true;
    });
  }

  // The user may have removed the records in order to free a full disk.
  function retryCleanup(): void {
    if (hasCleanupFailed && !database.health.getState().writeFailure) {
      hasCleanupFailed = false;
      enqueueCleanup(scanDirectory);
    }
  }

  function handleChange(ids: readonly string[]): void {
    const releasedPaths: string[] = [];
    for (const id of ids) {
      const previousPath = pathsById.get(id);
      const path = collection.getRecord(id)?.path;
      pathsById.set(id, path);
      if (previousPath !== undefined && previousPath !== path) {
        releasedPaths.push(previousPath);
      }
    }
    if (releasedPaths.length > 0) {
      enqueueCleanup(() => removeUnreferenced(releasedPaths));
    }
    if (!hasScannedDirectory) {
      hasScannedDirectory = true;
      enqueueCleanup(scanDirectory);
    }
  }

  addStartupTask(() =>
    combineUnsubscribes(
      collection.subscribe(handleChange),
      database.health.subscribe(retryCleanup),
    ),
  );

  return {
    async runImport(importFiles) {
      await collection.ensureLoaded();
      try {
        return await runSerially(importFiles);
      } catch (error) {
        // A partial copy would take space on a disk that may be full.
        enqueueCleanup(scanDirectory);
        throw error;
      }
    },
  };
}
