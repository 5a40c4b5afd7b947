import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Subscribe } from '../utils/emitter';

const ignoreChanges: Subscribe = () => () => {};

/** A covered screen does not subscribe, so that saving in an editor does not render its list. */
export function useFocusedSnapshot<T>(
  subscribe: Subscribe<unknown>,
  getSnapshot: () => T,
): T {
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? subscribe : ignoreChanges,
    getSnapshot,
  );
}
