import { findRefusal, type FileRefusal } from '../../domain/file/fileKind';
import { MAX_FILE_SIZE_BYTES } from '../../domain/file/limits';
import { findSameFile, getFilesToEvict } from '../../domain/file/recentFiles';
import type { RecentFile } from '../../types/file';
import { createId } from '../../utils/id';
import { preloadDetector } from '../../utils/preloadDetector';
import type { StoreContext } from '../context';
import { createLocalCopies } from '../localCopies';

const COPY_DIRECTORY = 'recentFiles';

type PickResult =
  | { status: 'added'; fileId: string }
  | { status: 'refused'; refusal: FileRefusal; name: string; sizeBytes: number }
  | { status: 'cancelled' };

export interface FileStore {
  /** Copies a file that the user picks and adds it to Recent. Rejects when the copy fails. */
  pickFile(): Promise<PickResult>;
  markOpened(id: string): void;
  savePageNumber(id: string, pageNumber: number): void;
  /** Also deletes the app's copies. */
  removeFiles(files: readonly RecentFile[]): void;
}

export function createFileStore(context: StoreContext): FileStore {
  const { services } = context;
  const { recentFiles } = context.collections;
  const copies = createLocalCopies(context, recentFiles, COPY_DIRECTORY);

  function updateFile(id: string, changes: Partial<RecentFile>): void {
    const file = recentFiles.getRecord(id);
    if (file) {
      recentFiles.putRecords([{ ...file, ...changes }]);
    }
  }

  function removeFiles(files: readonly RecentFile[]): void {
    recentFiles.removeRecords(files.map(({ id }) => id));
  }

  function addFile(content: Omit<RecentFile, 'id'>): string {
    const sameFile = findSameFile(recentFiles.getRecords(), content);
    if (sameFile) {
      updateFile(sameFile.id, content);
      return sameFile.id;
    }
    const id = createId();
    removeFiles(getFilesToEvict(recentFiles.getRecords()));
    recentFiles.putRecords([{ ...content, id }]);
    return id;
  }

  async function importPickedFile(): Promise<PickResult> {
    const [result] = await Promise.all([
      services.documentPicker.pickDocument({
        directory: COPY_DIRECTORY,
        maxSizeBytes: MAX_FILE_SIZE_BYTES,
      }),
      preloadDetector(),
    ]);
    if (result.status === 'cancelled') {
      return result;
    }
    if (result.status === 'tooLarge') {
      return { ...result, status: 'refused', refusal: 'tooLarge' };
    }
    const { name, path, sizeBytes, mimeType: mime = '' } = result.document;
    const refusal = findRefusal({ name, mime, sizeBytes });
    if (refusal) {
      await services.files.removeFile(path);
      return { status: 'refused', refusal, name, sizeBytes };
    }
    const openedAt = services.clock.getWallTimeMs();
    return {
      status: 'added',
      fileId: addFile({ name, path, mime, sizeBytes, openedAt }),
    };
  }

  return {
    removeFiles,
    pickFile: () => copies.runImport(importPickedFile),
    markOpened: id =>
      updateFile(id, { openedAt: services.clock.getWallTimeMs() }),
    savePageNumber: (id, pageNumber) => updateFile(id, { pageNumber }),
  };
}
