import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { useStores } from '../../context/StoresContext';
import {
  findSearchGroups,
  getSearchSources,
  type SearchGroup,
} from '../../stores/search/searchSources';
import { combineUnsubscribes } from '../../utils/emitter';

/** The results of `query`. They follow record changes, except while another screen covers this one. */
export function useSearchGroups(query: string): SearchGroup[] {
  const sources = getSearchSources(useStores().collections);
  const isFocused = useIsFocused();

  const subscribeToSources = useCallback(
    (listener: () => void) =>
      combineUnsubscribes(
        ...(isFocused ? sources : []).map(({ collection }) =>
          collection.subscribe(listener),
        ),
      ),
    [sources, isFocused],
  );

  // useSyncExternalStore needs the same result until a collection changes.
  const getGroups = useMemo(() => {
    let previousSnapshots: unknown[] = [];
    let groups: SearchGroup[] = [];
    return () => {
      const snapshots = sources.map(({ collection }) =>
        collection.getRecords(),
      );
      if (!shallow(snapshots, previousSnapshots)) {
        previousSnapshots = snapshots;
        groups = findSearchGroups(sources, query);
      }
      return groups;
    };
  }, [sources, query]);

  return useSyncExternalStore(subscribeToSources, getGroups);
}
