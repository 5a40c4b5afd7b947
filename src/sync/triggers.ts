import { debounce } from 'es-toolkit';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type { Lifecycle, LifecycleState } from '../services/lifecycle';
import type { AnySyncedCollection } from '../storage/collectionList';
import { combineUnsubscribes, type Unsubscribe } from '../utils/emitter';

/** Also delays the run at launch, so that loading every collection does not delay the menu. */
const DEBOUNCE_MS = 2 * SECOND_MS;

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** Calls `requestSync` soon after subscribing, after edits, on foreground and periodically while open. */
export function subscribeToSyncTriggers(
  lifecycle: Lifecycle,
  collections: readonly AnySyncedCollection[],
  requestSync: () => void,
): Unsubscribe {
  const requestSyncSoon = debounce(requestSync, DEBOUNCE_MS);
  let pollInterval: ReturnType<typeof setInterval> | undefined;

  function updatePolling(state: LifecycleState): void {
    clearInterval(pollInterval);
    if (state !== 'background') {
      pollInterval = setInterval(requestSync, POLL_INTERVAL_MS);
    }
  }

  function handleLifecycleChange(state: LifecycleState): void {
    updatePolling(state);
    if (state === 'active') {
      requestSyncSoon.cancel();
      requestSync();
    } else {
      // No timeout fires once the app is suspended.
      requestSyncSoon.flush();
    }
  }

  function handleEdit(): void {
    if (lifecycle.getState() === 'active') {
      requestSyncSoon();
    } else {
      requestSync();
    }
  }

  updatePolling(lifecycle.getState());
  requestSyncSoon();
  return combineUnsubscribes(
    lifecycle.subscribe(handleLifecycleChange),
    ...collections.map(collection => collection.subscribeToEdits(handleEdit)),
    requestSyncSoon.cancel,
    () => clearInterval(pollInterval),
  );
}
