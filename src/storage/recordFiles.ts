import type { FileTexts } from '../domain/sync/recordFiles';
import { getFilePaths } from '../domain/sync/versions';
import type { Files } from '../services/files';
import type { SyncedRecord } from '../types/record';
import type { AnySyncedCollection } from './collectionList';

/** Resolves to undefined when one of the files that `version` refers to is missing. */
export async function readRecordFiles(
  files: Files,
  { definition }: AnySyncedCollection,
  version: SyncedRecord,
): Promise<FileTexts | undefined> {
  const texts: FileTexts = {};
  for (const path of getFilePaths(definition, version)) {
    try {
      texts[path] = await files.readText(path);
    } catch (error) {
      if (await files.hasFile(path)) {
        throw error;
      }
      return undefined;
    }
  }
  return texts;
}

type FileImport = {
  collection: AnySyncedCollection;
  records: readonly SyncedRecord[];
};

/**
 * Writes the files that the records of `imports` refer to, then runs `storeRecords`.
 * A file of a stored record is never overwritten.
 */
export async function importRecordFiles(
  files: Files,
  imports: readonly FileImport[],
  texts: FileTexts,
  storeRecords: () => void,
): Promise<void> {
  const reservations = imports
    .filter(({ collection }) => collection.definition.getFilePaths)
    .map(({ collection, records }) => {
      const paths = records.flatMap(record =>
        getFilePaths(collection.definition, record),
      );
      const storedPaths = collection.getFilePathsInUse();
      return {
        paths,
        storedPaths,
        releasePaths: collection.reserveFilePaths(paths),
      };
    });
  try {
    for (const { paths, storedPaths } of reservations) {
      for (const path of paths) {
        // A file that no record refers to can be the remains of an interrupted write.
        const isComplete = storedPaths.has(path) && (await files.hasFile(path));
        if (!isComplete) {
          await files.writeText(path, texts[path]);
        }
      }
    }
    storeRecords();
  } finally {
    reservations.forEach(({ releasePaths }) => releasePaths());
  }
}
