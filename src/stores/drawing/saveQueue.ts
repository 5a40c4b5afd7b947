import { serializeStrokeData } from '../../domain/drawing/strokeData';
import { isPurgeMarker } from '../../domain/sync/versions';
import { RETRY_DELAY_MS } from '../../storage/writeQueue';
import type { Drawing, StrokeData } from '../../types/drawing';
import { getWriteFailure } from '../../utils/errors';
import type { StoreContext } from '../context';
import { createStrokePath } from './drawingFiles';

/** The mutable state of one opened drawing. It outlives its editor until it is saved. */
export type DrawingDraft = {
  readonly id: string;
  /** The version that was last loaded or saved. Undefined until a new drawing is saved. */
  baseVersion?: Drawing;
  /** The content of the canvas. Undefined for an untouched new drawing. */
  strokeData?: StrokeData;
  isDirty: boolean;
};

type SaveRequest = {
  strokeData: StrokeData;
  /** Whether the record was live when the save was requested. */
  wasLive: boolean;
};

type SaveQueue = {
  enqueueSave(draft: DrawingDraft): void;
  findUnsavedDraft(id: string): DrawingDraft | undefined;
  cancelRetry(): void;
};

/** Writes one file at a time, keeping only the latest request per draft. A failed write is retried. */
export function createSaveQueue({
  services: { files, penCanvas },
  database: { health },
  collections: { drawings },
}: StoreContext): SaveQueue {
  const requests = new Map<DrawingDraft, SaveRequest>();
  let isDraining = false;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  function storeVersion(
    { id, baseVersion }: DrawingDraft,
    strokePath: string,
  ): Drawing {
    if (!baseVersion) {
      return drawings.createRecord({ title: '', strokePath }, id);
    }
    const stored = drawings.versions.getRecord(id);
    // A version that differs only in its title is not a conflict.
    const hasSameStrokes =
      stored &&
      !isPurgeMarker(stored) &&
      stored.strokePath === baseVersion.strokePath;
    return drawings.saveEdit(hasSameStrokes ? stored : baseVersion, {
      strokePath,
    });
  }

  async function writeDraft(
    draft: DrawingDraft,
    { strokeData, wasLive }: SaveRequest,
  ): Promise<void> {
    const text = serializeStrokeData(await penCanvas.attachPreview(strokeData));
    const strokePath = createStrokePath();
    const releasePath = drawings.reserveFilePaths([strokePath]);
    try {
      await files.writeText(strokePath, text);
    } catch (error) {
      releasePath();
      // A partial file would take space on a disk that may be full.
      await files.removeFile(strokePath).catch(() => {});
      throw error;
    }
    const isDeletedSinceRequest = wasLive && !drawings.getRecord(draft.id);
    draft.baseVersion = storeVersion(draft, strokePath);
    draft.isDirty = draft.strokeData !== strokeData;
    releasePath();
    if (isDeletedSinceRequest) {
      drawings.deleteRecord(draft.id);
    }
  }

  async function drainQueue(): Promise<void> {
    if (isDraining) {
      return;
    }
    isDraining = true;
    clearTimeout(retryTimeout);
    try {
      while (requests.size > 0) {
        const [[draft, request]] = requests;
        await writeDraft(draft, request);
        // A draft that was saved again during the write stays queued.
        if (requests.get(draft) === request) {
          requests.delete(draft);
        }
      }
      if (health.getState().fileWriteFailure) {
        health.setState({ fileWriteFailure: undefined });
      }
    } catch (error) {
      health.setState({ fileWriteFailure: getWriteFailure(error) });
      retryTimeout = setTimeout(drainQueue, RETRY_DELAY_MS);
    } finally {
      isDraining = false;
    }
  }

  return {
    enqueueSave(draft) {
      if (draft.strokeData) {
        requests.set(draft, {
          strokeData: draft.strokeData,
          wasLive: drawings.getRecord(draft.id) !== undefined,
        });
        void drainQueue();
      }
    },
    findUnsavedDraft: id => [...requests.keys()].find(draft => draft.id === id),
    cancelRetry: () => clearTimeout(retryTimeout),
  };
}
