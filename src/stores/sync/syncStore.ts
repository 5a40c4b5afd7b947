import { debounce } from 'es-toolkit';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SECOND_MS } from '../../constants/time';
import { isSyncActive } from '../../domain/sync/activation';
import { getSyncedCollections } from '../../storage/collectionList';
import {
  createSyncEngine,
  type SyncProgress,
  type SyncResult,
} from '../../sync/engine';
import { subscribeToSyncTriggers } from '../../sync/triggers';
import { combineUnsubscribes } from '../../utils/emitter';
import type { StoreContext } from '../context';

/** How long iCloud gets to download the files that it has only listed. */
const UNAVAILABLE_RETRY_MS = 15 * SECOND_MS;

/** Cleared by the first transferred record, because the rest of the run can take minutes. */
const ACCESS_FAILURES: SyncResult['failure'][] = [
  'signedOut',
  'accountChanged',
  'unreachable',
];

type SyncState = {
  isRunning: boolean;
  /** Of the current run, once it has transferred a record. */
  progress?: SyncProgress;
  lastResult?: SyncResult;
};

export interface SyncStore {
  state: StoreApi<SyncState>;
  /** Resolves after a run that started after the call. It does nothing while sync is off. */
  requestSync(): Promise<void>;
  setSyncEnabled(syncEnabled: boolean): Promise<void>;
  /** Rejects when the provider's sign-in cannot open. */
  signIn(): Promise<void>;
  acceptAccountChange(): Promise<void>;
}

export function createSyncStore({
  services,
  database,
  collections,
  settings,
  addStartupTask,
}: StoreContext): SyncStore {
  const { clock, cloudStore, lifecycle } = services;
  const syncedCollections = getSyncedCollections(collections);
  const engine = createSyncEngine(services, database, syncedCollections);
  const state = createStore<SyncState>(() => ({ isRunning: false }));
  const runSerially = pLimit(1);
  const retryUnavailableFiles = debounce(requestSync, UNAVAILABLE_RETRY_MS);
  let queuedRun: Promise<void> | undefined;
  /** Defined while sync is active. */
  let abortController: AbortController | undefined;

  function handleProgress(progress: SyncProgress): void {
    state.setState(({ lastResult }) => ({
      progress,
      lastResult: ACCESS_FAILURES.includes(lastResult?.failure)
        ? undefined
        : lastResult,
    }));
  }

  async function runSync(): Promise<void> {
    queuedRun = undefined;
    if (!abortController) {
      return;
    }
    const { signal } = abortController;
    const startedAt = clock.getWallTimeMs();
    state.setState({ isRunning: true });
    const result = await engine.runSync({ signal, onProgress: handleProgress });
    state.setState(
      { isRunning: false, lastResult: signal.aborted ? undefined : result },
      true,
    );
    if (signal.aborted || result.failure) {
      return;
    }
    if (result.skippedCounts.unavailable > 0) {
      retryUnavailableFiles();
    } else {
      // The listing dates from the start, and the app may have been suspended since.
      settings.updateState({ lastSyncAt: startedAt });
    }
  }

  function requestSync(): Promise<void> {
    queuedRun ??= runSerially(runSync);
    return queuedRun;
  }

  function setActive(isActive: boolean): void {
    if (!isActive) {
      abortController?.abort();
      abortController = undefined;
    } else if (!abortController) {
      const stopTriggers = combineUnsubscribes(
        subscribeToSyncTriggers(lifecycle, syncedCollections, requestSync),
        retryUnavailableFiles.cancel,
      );
      abortController = new AbortController();
      abortController.signal.addEventListener('abort', stopTriggers);
    }
  }

  function applySettings(): void {
    const isActive = isSyncActive(settings.getState());
    setActive(isActive);
    if (!isActive) {
      state.setState({ lastResult: undefined });
    }
  }

  addStartupTask(() => {
    applySettings();
    return combineUnsubscribes(settings.subscribe(applySettings), () =>
      setActive(false),
    );
  });

  return {
    state,
    requestSync,
    setSyncEnabled(syncEnabled) {
      settings.updateState({ syncEnabled });
      return requestSync();
    },
    async signIn() {
      await cloudStore.signIn();
      await requestSync();
    },
    acceptAccountChange() {
      engine.acceptAccountChange();
      return requestSync();
    },
  };
}
