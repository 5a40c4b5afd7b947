import { difference } from 'es-toolkit';
import type { RecordSummary } from '../../types/record';
import { createRecordFilter, type RecordFilter } from './matcher';
import { createRecencySorter, type DatedRecord } from './recency';

/** Creates a search that returns title matches before other matches, each newest first. */
export function createRankedSearch<T extends DatedRecord>(
  summarizeRecord: (record: T) => RecordSummary,
): RecordFilter<T> {
  const sortByRecency = createRecencySorter<T>();
  const filterByTitle = createRecordFilter<T>(
    record => summarizeRecord(record).title,
  );
  const filterByText = createRecordFilter<T>(record => {
    const { title, body } = summarizeRecord(record);
    return `${title}\n${body}`;
  });

  function searchRecords(records: readonly T[], query: string): T[] {
    const matches = filterByText(sortByRecency(records), query);
    const titleMatches = filterByTitle(matches, query);
    return titleMatches.concat(difference(matches, titleMatches));
  }

  function indexRecord(record: T): void {
    filterByTitle.indexRecord(record);
    filterByText.indexRecord(record);
  }

  return Object.assign(searchRecords, { indexRecord });
}
