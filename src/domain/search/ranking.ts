import { difference } from 'es-toolkit';
import type { RecordSummary } from '../../types/record';
import { createRecordFilter } from './matcher';
import { createRecencySorter, type DatedRecord } from './recency';

type RankedSearch<T> = (records: readonly T[], query: string) => T[];

/** Creates a search that returns title matches before other matches, each newest first. */
export function createRankedSearch<T extends DatedRecord>(
  summarizeRecord: (record: T) => RecordSummary,
): RankedSearch<T> {
  const sortByRecency = createRecencySorter<T>();
  const filterByTitle = createRecordFilter<T>(
    record => summarizeRecord(record).title,
  );
  const filterByText = createRecordFilter<T>(record => {
    const { title, body } = summarizeRecord(record);
    return `${title}\n${body}`;
  });

  return (records, query) => {
    const matches = filterByText(sortByRecency(records), query);
    const titleMatches = filterByTitle(matches, query);
    return titleMatches.concat(difference(matches, titleMatches));
  };
}
