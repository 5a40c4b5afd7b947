import { shuffle } from 'es-toolkit';
import type { Photo } from '../../types/photo';
import { sortByOrder } from '../ordering';

/** The photos that are not removed, in the user's order. */
export function getActivePhotos(records: readonly Photo[]): Photo[] {
  return sortByOrder(records.filter(photo => !photo.isRemoved));
}

/** One loop of the slideshow. It has each photo once, and starts with `firstPhotoId` if given. */
export function createPlaylist(
  photos: readonly Photo[],
  { firstPhotoId, isShuffled }: { firstPhotoId?: string; isShuffled: boolean },
): Photo[] {
  const loop = isShuffled ? shuffle(photos) : photos;
  const startIndex = Math.max(
    0,
    loop.findIndex(photo => photo.id === firstPhotoId),
  );
  return [...loop.slice(startIndex), ...loop.slice(0, startIndex)];
}
