import { useEffect, useMemo } from 'react';
import { groupMemosByDate, type MemoSection } from '../../domain/memo/sections';
import { formatMemoText } from '../../domain/memo/text';
import { createRecordFilter } from '../../domain/search/matcher';
import { createRecencySorter } from '../../domain/search/recency';
import { getNextMidnightMs } from '../../domain/time/boundaries';
import { startIndexing } from '../../stores/search/indexing';
import type { Memo } from '../../types/memo';
import { useLocale } from '../useLocale';
import { useNow } from '../useNow';

const sortByRecency = createRecencySorter<Memo>();
const filterMemos = createRecordFilter<Memo>(formatMemoText);

/** The memos that match `query`, newest first and grouped by date. */
export function useMemoSections(
  memos: readonly Memo[],
  query: string,
  { shouldBuildIndex }: { shouldBuildIndex: boolean },
): MemoSection[] {
  const { firstWeekday } = useLocale();
  const nowMs = useNow(getNextMidnightMs);
  const sortedMemos = sortByRecency(memos);
  useEffect(
    () =>
      shouldBuildIndex
        ? startIndexing(memos, filterMemos.indexRecord)
        : undefined,
    [memos, shouldBuildIndex],
  );
  return useMemo(
    () =>
      groupMemosByDate(filterMemos(sortedMemos, query), nowMs, firstWeekday),
    [sortedMemos, query, nowMs, firstWeekday],
  );
}
