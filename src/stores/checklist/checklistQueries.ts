import {
  createHistory,
  getPeriodResult,
  getToday,
  type ChecklistState,
  type EpochDay,
  type ItemLogs,
} from '../../domain/checklist';
import { sortByOrder } from '../../domain/ordering';
import type { Loadable } from '../../storage/loader';
import type { Checklist, ChecklistItem } from '../../types/checklist';
import { createEmitter, type Subscribe } from '../../utils/emitter';
import type { StoreContext } from '../context';
import { createRecordIndex } from './recordIndex';

/** Each query returns the same object until its result changes. */
export interface ChecklistQueries {
  /** Must have loaded before any query or command is used. */
  sources: readonly Loadable[];
  /** Fires when a record or the load status of `sources` changes. */
  subscribe: Subscribe;
  /** Fires `subscribe` once for all of `applyChanges`, because each listener reads a whole checklist. */
  batchChanges<Result>(applyChanges: () => Result): Result;
  /** In the user's order. */
  getItems(checklistId: string): readonly ChecklistItem[];
  getLogs(itemId: string): ItemLogs;
  getState(checklist: Checklist, nowMs: number): ChecklistState;
}

export function createChecklistQueries({
  collections,
}: StoreContext): ChecklistQueries {
  const { checklists, checklistItems, completionLogs } = collections;
  const sources = [checklists, checklistItems, completionLogs];
  const getItems = createRecordIndex(
    checklistItems,
    item => item.checklistId,
    sortByOrder,
  );
  const getLogs = createRecordIndex(completionLogs, log => log.itemId);
  const cachedStates = new WeakMap<Checklist, Map<EpochDay, ChecklistState>>();
  const emitter = createEmitter();
  let isBatching = false;

  for (const source of sources) {
    source.subscribe(emitChange);
    source.subscribeToLoadStatus(emitChange);
  }

  function emitChange(): void {
    if (!isBatching) {
      emitter.emit();
    }
  }

  function batchChanges<Result>(applyChanges: () => Result): Result {
    isBatching = true;
    try {
      return applyChanges();
    } finally {
      isBatching = false;
      emitter.emit();
    }
  }

  function isUpToDate({ history }: ChecklistState): boolean {
    const items = getItems(history.checklist.id);
    return (
      items.length === history.items.length &&
      history.items.every(
        ({ item, logs }, index) =>
          item === items[index] && logs === getLogs(item.id),
      )
    );
  }

  function getState(checklist: Checklist, nowMs: number): ChecklistState {
    const today = getToday(checklist, nowMs);
    // Keyed by day, because a covered screen keeps the time at which it was last visible.
    const statesByDay =
      cachedStates.get(checklist) ?? new Map<EpochDay, ChecklistState>();
    const cachedState = statesByDay.get(today);
    if (cachedState && isUpToDate(cachedState)) {
      return cachedState;
    }
    const loggedItems = getItems(checklist.id).map(item => ({
      item,
      logs: getLogs(item.id),
    }));
    const history = createHistory(checklist, loggedItems, today);
    const state = { history, result: getPeriodResult(history) };
    cachedStates.set(checklist, statesByDay.set(today, state));
    return state;
  }

  return {
    sources,
    getItems,
    getLogs,
    getState,
    batchChanges,
    subscribe: emitter.subscribe,
  };
}
