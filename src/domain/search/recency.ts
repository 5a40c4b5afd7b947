import { difference, intersection } from 'es-toolkit';
import type { BaseRecord } from '../../types/record';

/** A synced record has `updatedAt`, a history entry `at`, and a recent file `openedAt`. */
export type DatedRecord = BaseRecord & {
  updatedAt?: number;
  at?: number;
  openedAt?: number;
};

type RecencySorter<T> = (records: readonly T[]) => readonly T[];

function getTimeMs({ updatedAt, at, openedAt }: DatedRecord): number {
  return updatedAt ?? at ?? openedAt ?? 0;
}

function compareByRecency(first: DatedRecord, second: DatedRecord): number {
  return getTimeMs(second) - getTimeMs(first);
}

/**
 * Creates a function that orders successive snapshots of one collection, newest first.
 * An edited record becomes the newest, so the unchanged ones are not sorted again.
 */
export function createRecencySorter<T extends DatedRecord>(): RecencySorter<T> {
  let previousRecords: readonly T[] = [];
  let sortedRecords: T[] = [];

  return records => {
    if (records !== previousRecords) {
      const changed = difference(records, previousRecords).sort(
        compareByRecency,
      );
      const unchanged = intersection(sortedRecords, records);
      previousRecords = records;
      sortedRecords = changed.concat(unchanged);
      // Sync can store a version that is older than an unchanged record.
      if (
        unchanged.length > 0 &&
        changed.some(record => compareByRecency(record, unchanged[0]) > 0)
      ) {
        sortedRecords.sort(compareByRecency);
      }
    }
    return sortedRecords;
  };
}
