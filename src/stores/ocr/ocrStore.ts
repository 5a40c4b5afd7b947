import { createStoredValue, type StoredValue } from '../../storage/storedValue';
import { ocrStateSchema, type OcrState } from '../../types/ocr';
import type { StoreContext } from '../context';

export const SCAN_DIRECTORY = 'scans';

/** Keeps a scan across a kill, until its text is saved or discarded. */
export interface OcrStore {
  state: StoredValue<OcrState>;
  clearUnsavedScan(): void;
  /** Removes the image, unless it is that of the unsaved scan. */
  releaseImage(imagePath: string): void;
}

export function createOcrStore({
  services: { files },
  database,
  addStartupTask,
}: StoreContext): OcrStore {
  const state = createStoredValue(database, 'ocr', ocrStateSchema, {});

  async function removeUnusedImages(imagePaths: string[]): Promise<void> {
    for (const imagePath of imagePaths) {
      await state.ensureLoaded();
      if (imagePath !== state.getState().unsavedScan?.imagePath) {
        await files.removeFile(imagePath);
      }
    }
  }

  // An image that cannot be removed now is removed at a later launch.
  addStartupTask(() => {
    files
      .listFiles(SCAN_DIRECTORY)
      .then(removeUnusedImages)
      .catch(() => {});
  });

  return {
    state,
    clearUnsavedScan: () => state.updateState({ unsavedScan: undefined }),
    releaseImage(imagePath) {
      removeUnusedImages([imagePath]).catch(() => {});
    },
  };
}
