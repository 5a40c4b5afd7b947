import { useSyncExternalStore } from 'react';
import type { ReadableCollection } from '../storage/collection';
import { useFocusedSnapshot } from './useFocusedSnapshot';

export function useRecords<T>(
  collection: Pick<ReadableCollection<T>, 'subscribe' | 'getRecords'>,
): readonly T[] {
  return useFocusedSnapshot(collection.subscribe, collection.getRecords);
}

export function useRecord<T>(
  collection: ReadableCollection<T>,
  id: string | undefined,
): T | undefined {
  return useSyncExternalStore(collection.subscribe, () =>
    id === undefined ? undefined : collection.getRecord(id),
  );
}
