import pLimit from 'p-limit';
import type { Drawing, StrokeData, Thumbnail } from '../../types/drawing';
import { combineUnsubscribes } from '../../utils/emitter';
import { createId } from '../../utils/id';
import type { StoreContext } from '../context';
import {
  readStrokeData,
  readThumbnail,
  removeUnusedFiles,
} from './drawingFiles';
import { createSaveQueue, type DrawingDraft } from './saveQueue';

const CLEANUP_DELAY_MS = 5000;
const MAX_CONCURRENT_THUMBNAILS = 4;

export type OpenFailure = 'deleted' | 'unreadable' | 'readFailed';

export interface DrawingStore {
  /** The record is created by the first save. */
  createDraft(): DrawingDraft;
  /** Includes changes that are still waiting to be written. The collection must have loaded. */
  openDraft(id: string): Promise<DrawingDraft | OpenFailure>;
  changeDraft(draft: DrawingDraft, strokeData: StrokeData): void;
  /** `version` has the strokes of the draft's `baseVersion`, and may have another title. */
  rebaseDraft(draft: DrawingDraft, version: Drawing): void;
  /** Writes a new stroke file, then points the record at it. It also restores a deleted record. */
  saveDraft(draft: DrawingDraft): void;
  /** Resolves to undefined when the stroke file cannot be read. */
  loadThumbnail(strokePath: string): Promise<Thumbnail | undefined>;
}

export function createDrawingStore(context: StoreContext): DrawingStore {
  const { files } = context.services;
  const { drawings } = context.collections;
  const saveQueue = createSaveQueue(context);
  const limitConcurrency = pLimit(MAX_CONCURRENT_THUMBNAILS);
  let cleanupTimeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleCleanup(): void {
    cleanupTimeout ??= setTimeout(() => {
      cleanupTimeout = undefined;
      // A file that remains is removed after the next change or load.
      removeUnusedFiles(context).catch(() => {});
    }, CLEANUP_DELAY_MS);
  }

  async function readDraft(id: string): Promise<DrawingDraft | OpenFailure> {
    const baseVersion = drawings.getRecord(id);
    if (!baseVersion) {
      return 'deleted';
    }
    try {
      const strokeData = await readStrokeData(files, baseVersion.strokePath);
      return strokeData
        ? { id, baseVersion, strokeData, isDirty: false }
        : 'unreadable';
    } catch {
      return 'readFailed';
    }
  }

  context.addStartupTask(() =>
    combineUnsubscribes(
      drawings.subscribe(scheduleCleanup),
      saveQueue.cancelRetry,
      () => clearTimeout(cleanupTimeout),
    ),
  );

  return {
    createDraft: () => ({ id: createId(), isDirty: false }),
    openDraft: async id => saveQueue.findUnsavedDraft(id) ?? readDraft(id),
    changeDraft(draft, strokeData) {
      draft.strokeData = strokeData;
      draft.isDirty = true;
    },
    rebaseDraft(draft, version) {
      draft.baseVersion = version;
    },
    saveDraft: saveQueue.enqueueSave,
    loadThumbnail: strokePath =>
      limitConcurrency(readThumbnail, files, strokePath).catch(() => undefined),
  };
}
