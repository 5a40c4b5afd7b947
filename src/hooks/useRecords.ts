import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { ReadableCollection } from '../storage/collection';
import type { Subscribe } from '../utils/emitter';

const ignoreChanges: Subscribe = () => () => {};

/** A covered screen does not subscribe, so that saving in an editor does not render its list. */
export function useRecords<T>(collection: ReadableCollection<T>): readonly T[] {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? collection.subscribe : ignoreChanges,
    collection.getRecords,
  );
}

export function useRecord<T>(
  collection: ReadableCollection<T>,
  id: string | undefined,
): T | undefined {
  return useSyncExternalStore(collection.subscribe, () =>
    id === undefined ? undefined : collection.getRecord(id),
  );
}
