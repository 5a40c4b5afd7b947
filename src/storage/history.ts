import type { BaseRecord } from '../types/record';
import { createId } from '../utils/id';
import type { Collection } from './collection';

type HistoryEntry = BaseRecord & { at: number };

export function sortNewestFirst<T extends HistoryEntry>(
  entries: readonly T[],
): T[] {
  return [...entries].sort((first, second) => second.at - first.at);
}

/** Adds an entry to a loaded local collection, and removes the oldest ones past `maxCount`. */
export function addHistoryEntry<T extends HistoryEntry>(
  collection: Collection<T>,
  content: Omit<T, keyof HistoryEntry>,
  { nowMs, maxCount }: { nowMs: number; maxCount: number },
): T {
  const entries = sortNewestFirst(collection.getRecords());
  // `at` always increases, so that a clock set back cannot make the new entry the oldest.
  const at = Math.max(nowMs, (entries[0]?.at ?? 0) + 1);
  const entry = { ...content, id: createId(), at } as T;
  collection.putRecords([entry]);
  collection.removeRecords(entries.slice(maxCount - 1).map(({ id }) => id));
  return entry;
}
