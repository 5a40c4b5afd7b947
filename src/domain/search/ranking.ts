import type { BaseRecord, RecordSummary } from '../../types/record';
import { createRecordFilter } from './matcher';

/** A synced record has `updatedAt`, a history entry `at`, and a recent file `openedAt`. */
type DatedRecord = BaseRecord & {
  updatedAt?: number;
  at?: number;
  openedAt?: number;
};

type RankedSearch<T> = (records: readonly T[], query: string) => T[];

function getRecordTimeMs({ updatedAt, at, openedAt }: DatedRecord): number {
  return updatedAt ?? at ?? openedAt ?? 0;
}

/** Creates a search that returns title matches before other matches, each newest first. */
export function createRankedSearch<T extends DatedRecord>(
  summarizeRecord: (record: T) => RecordSummary,
): RankedSearch<T> {
  const filterByTitle = createRecordFilter<T>(
    record => summarizeRecord(record).title,
  );
  const filterByText = createRecordFilter<T>(record => {
    const { title, body } = summarizeRecord(record);
    return `${title}\n${body}`;
  });
  // A collection returns the same array until it changes, so typing does not sort again.
  let previousRecords: readonly T[] = [];
  let sortedRecords: readonly T[] = [];

  return (records, query) => {
    if (records !== previousRecords) {
      previousRecords = records;
      sortedRecords = [...records].sort(
        (first, second) => getRecordTimeMs(second) - getRecordTimeMs(first),
      );
    }
    const matches = filterByText(sortedRecords, query);
    const titleMatches = filterByTitle(matches, query);
    const titleMatchSet = new Set(titleMatches);
    return titleMatches.concat(
      matches.filter(record => !titleMatchSet.has(record)),
    );
  };
}
