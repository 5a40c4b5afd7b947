import { debounce } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MINUTE_MS } from '../../constants/time';
import { getMoveChanges, getNextOrder } from '../../domain/ordering';
import {
  MAX_PHOTO_COUNT,
  MAX_PHOTOS_PER_PICK,
} from '../../domain/photo/limits';
import { getActivePhotos } from '../../domain/photo/playlist';
import { createStoredValue, type StoredValue } from '../../storage/storedValue';
import {
  slideshowOptionsSchema,
  type Photo,
  type SlideshowOptions,
} from '../../types/photo';
import { combineUnsubscribes } from '../../utils/emitter';
import { createId } from '../../utils/id';
import type { StoreContext } from '../context';
import { createLocalCopies } from '../localCopies';

export const PHOTO_DIRECTORY = 'photos';

/** Longer than the Undo toast stays visible. */
const PURGE_DELAY_MS = MINUTE_MS;

const DEFAULT_OPTIONS: SlideshowOptions = {
  hasClock: false,
  isShuffled: false,
  isCropped: false,
};

/** After `limitReached`, the photos that fit `MAX_PHOTO_COUNT` have been added. */
type PickResult = 'added' | 'cancelled' | 'denied' | 'limitReached';

export interface PhotoStore {
  state: StoreApi<{ isPicking: boolean }>;
  options: StoredValue<SlideshowOptions>;
  /** Appends copies of the photos that the user picks. Rejects when a copy fails. */
  pickPhotos(): Promise<PickResult>;
  movePhoto(fromIndex: number, toIndex: number): void;
  /** The copies are deleted after `PURGE_DELAY_MS`, or by the next pick. */
  removePhotos(ids: readonly string[]): void;
  restorePhotos(ids: readonly string[]): void;
}

export function createPhotoStore(context: StoreContext): PhotoStore {
  const { services, database, addStartupTask } = context;
  const { photos } = context.collections;
  const copies = createLocalCopies(context, photos, PHOTO_DIRECTORY);
  const state = createStore(() => ({ isPicking: false }));
  const schedulePurge = debounce(purgeRemovedPhotos, PURGE_DELAY_MS);

  function updatePhotos(ids: readonly string[], changes: Partial<Photo>): void {
    photos.putRecords(
      ids
        .flatMap(id => photos.getRecord(id) ?? [])
        .map(photo => ({ ...photo, ...changes })),
    );
  }

  function purgeRemovedPhotos(): void {
    const removedPhotos = photos.getRecords().filter(photo => photo.isRemoved);
    if (removedPhotos.length > 0) {
      photos.removeRecords(removedPhotos.map(photo => photo.id));
    }
  }

  function appendPhotos(paths: readonly string[]): void {
    const firstOrder = getNextOrder(photos.getRecords());
    photos.putRecords(
      paths.map((path, index) => ({
        id: createId(),
        path,
        order: firstOrder + index,
      })),
    );
  }

  async function importPickedPhotos(): Promise<PickResult> {
    const freeCount = MAX_PHOTO_COUNT - photos.getRecords().length;
    if (freeCount <= 0) {
      return 'limitReached';
    }
    const result = await services.imagePicker.pickImages({
      directory: PHOTO_DIRECTORY,
      maxCount: Math.min(freeCount, MAX_PHOTOS_PER_PICK),
    });
    if (result.status !== 'picked') {
      return result.status === 'denied' ? 'denied' : 'cancelled';
    }
    appendPhotos(result.paths.slice(0, freeCount));
    // Android's fallback picker, on a phone without the photo picker, ignores maxCount.
    const excessPaths = result.paths.slice(freeCount);
    await Promise.all(excessPaths.map(path => services.files.removeFile(path)));
    return excessPaths.length > 0 ? 'limitReached' : 'added';
  }

  async function pickPhotos(): Promise<PickResult> {
    if (state.getState().isPicking) {
      return 'cancelled';
    }
    state.setState({ isPicking: true });
    try {
      // The user may have removed photos to free storage for these.
      purgeRemovedPhotos();
      return await copies.runImport(importPickedPhotos);
    } finally {
      state.setState({ isPicking: false });
    }
  }

  addStartupTask(() =>
    combineUnsubscribes(
      // The previous launch may have ended before its purge.
      photos.subscribeToLoadStatus(purgeRemovedPhotos),
      schedulePurge.cancel,
    ),
  );

  return {
    state,
    options: createStoredValue(
      database,
      'slideshowOptions',
      slideshowOptionsSchema,
      DEFAULT_OPTIONS,
    ),
    pickPhotos,
    movePhoto(fromIndex, toIndex) {
      const activePhotos = getActivePhotos(photos.getRecords());
      const changes = getMoveChanges(activePhotos, fromIndex, toIndex);
      for (const { id, order } of changes) {
        updatePhotos([id], { order });
      }
    },
    removePhotos(ids) {
      updatePhotos(ids, { isRemoved: true });
      schedulePurge();
    },
    restorePhotos: ids => updatePhotos(ids, { isRemoved: false }),
  };
}
