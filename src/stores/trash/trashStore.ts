import { DAY_MS, SECOND_MS } from '../../constants/time';
import { isExpired } from '../../domain/trash/retention';
import type { LifecycleState } from '../../services/lifecycle';
import { createTrash, type Trash, type TrashEntry } from '../../storage/trash';
import { combineUnsubscribes, type Subscribe } from '../../utils/emitter';
import type { StoreContext } from '../context';

/** A purge loads every collection, so it waits until well after launch or foreground. */
const PURGE_DELAY_MS = 30 * SECOND_MS;

export interface TrashStore extends Pick<Trash, 'sources' | 'restoreEntry'> {
  /** The same array is returned until a collection changes. */
  getRecords(): readonly TrashEntry[];
  /** Undefined until every source has loaded. It starts no load. */
  countEntries(): number | undefined;
  /** Fires when a record or the load status of `sources` changes. */
  subscribe: Subscribe<unknown>;
  /** Skips an entry that has changed since it was listed. */
  purgeEntries(entries: readonly TrashEntry[]): void;
  purgeExpiredEntries(): void;
}

export function createTrashStore({
  services: { clock, lifecycle },
  database,
  collections,
  settings,
  addStartupTask,
}: StoreContext): TrashStore {
  const { sources, listEntries, restoreEntry, purgeTombstones } = createTrash(
    database,
    collections,
  );
  let snapshot: readonly TrashEntry[] | undefined;
  let purgeTimeout: ReturnType<typeof setTimeout> | undefined;

  const subscribe: TrashStore['subscribe'] = listener =>
    combineUnsubscribes(
      ...sources.map(source => source.subscribe(listener)),
      ...sources.map(source => source.subscribeToLoadStatus(listener)),
    );
  subscribe(() => {
    snapshot = undefined;
  });

  function getRecords(): readonly TrashEntry[] {
    snapshot ??= listEntries();
    return snapshot;
  }

  function purgeExpiredEntries(): void {
    const nowMs = clock.getWallTimeMs();
    purgeTombstones(tombstone =>
      isExpired(tombstone, settings.getState(), nowMs),
    );
  }

  function handlePurgeTimeout(): void {
    purgeTimeout = setTimeout(handlePurgeTimeout, DAY_MS);
    Promise.all(sources.map(source => source.ensureLoaded()))
      // After a failed read the tombstones stay until the next purge.
      .then(purgeExpiredEntries, () => {});
  }

  function schedulePurge(state: LifecycleState): void {
    clearTimeout(purgeTimeout);
    if (state === 'active') {
      purgeTimeout = setTimeout(handlePurgeTimeout, PURGE_DELAY_MS);
    }
  }

  addStartupTask(() => {
    schedulePurge(lifecycle.getState());
    return combineUnsubscribes(lifecycle.subscribe(schedulePurge), () =>
      clearTimeout(purgeTimeout),
    );
  });

  return {
    sources,
    subscribe,
    restoreEntry,
    purgeExpiredEntries,
    getRecords,
    countEntries: () =>
      sources.every(source => source.getLoadStatus() === 'ready')
        ? getRecords().length
        : undefined,
    purgeEntries(entries) {
      const tombstones = new Set(entries.map(entry => entry.tombstone));
      purgeTombstones(tombstone => tombstones.has(tombstone));
    },
  };
}
