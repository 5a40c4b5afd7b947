import { useCallback, useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { useStores } from '../../context/StoresContext';
import {
  findSearchGroups,
  getSearchSources,
  type SearchGroup,
} from '../../stores/search/searchSources';
import { combineUnsubscribes, type Subscribe } from '../../utils/emitter';
import { useFocusedSnapshot } from '../useFocusedSnapshot';

/** The results of `query`. They follow record changes, except while another screen covers this one. */
export function useSearchGroups(query: string): SearchGroup[] {
  const sources = getSearchSources(useStores().collections);

  const subscribeToSources = useCallback<Subscribe<unknown>>(
    listener =>
      combineUnsubscribes(
        ...sources.map(({ collection }) => collection.subscribe(listener)),
      ),
    [sources],
  );

  // A snapshot must keep its identity until a collection changes.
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

  return useFocusedSnapshot(subscribeToSources, getGroups);
}
