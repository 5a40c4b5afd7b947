import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import {
  startLoading,
  type Loadable,
  type LoadStatus,
} from '../storage/loader';
import { combineUnsubscribes } from '../utils/emitter';

function getCombinedStatus(sources: readonly Loadable[]): LoadStatus {
  const statuses = sources.map(source => source.getLoadStatus());
  if (statuses.includes('failed')) {
    return 'failed';
  }
  return statuses.every(status => status === 'ready') ? 'ready' : 'loading';
}

/** Loads the sources of the first render, and returns their combined status. */
export function useLoadStatus(initialSources: readonly Loadable[]): LoadStatus {
  const [sources] = useState(initialSources);
  const subscribeToSources = useCallback(
    (listener: () => void) =>
      combineUnsubscribes(
        ...sources.map(source => source.subscribeToLoadStatus(listener)),
      ),
    [sources],
  );
  useEffect(() => startLoading(sources), [sources]);
  return useSyncExternalStore(subscribeToSources, () =>
    getCombinedStatus(sources),
  );
}
