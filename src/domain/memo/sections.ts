import moment from 'moment';
import type { Memo } from '../../types/memo';

export type MemoPeriod =
  'today' | 'yesterday' | 'thisWeek' | 'thisMonth' | 'month';

type PeriodStart = { period: MemoPeriod; startMs: number };

export type MemoSection = PeriodStart & { key: string; data: Memo[] };

function getMonthStartMs(timeMs: number): number {
  return moment(timeMs).startOf('month').valueOf();
}

function getRecentPeriodStarts(
  nowMs: number,
  firstWeekday: number,
): PeriodStart[] {
  function getDayStartMs(daysAgo: number): number {
    return moment(nowMs).subtract(daysAgo, 'days').startOf('day').valueOf();
  }
  const daysSinceWeekStart = (moment(nowMs).day() - firstWeekday + 7) % 7;
  return [
    { period: 'today', startMs: getDayStartMs(0) },
    { period: 'yesterday', startMs: getDayStartMs(1) },
    { period: 'thisWeek', startMs: getDayStartMs(daysSinceWeekStart) },
    { period: 'thisMonth', startMs: getMonthStartMs(nowMs) },
  ];
}

/** Groups `sortedMemos`, which are newest first, by `updatedAt`. `firstWeekday` is 0 for Sunday. */
export function groupMemosByDate(
  sortedMemos: readonly Memo[],
  nowMs: number,
  firstWeekday: number,
): MemoSection[] {
  const recentStarts = getRecentPeriodStarts(nowMs, firstWeekday);
  const sections: MemoSection[] = [];
  let section: MemoSection | undefined;
  for (const memo of sortedMemos) {
    if (!section || memo.updatedAt < section.startMs) {
      const start: PeriodStart = recentStarts.find(
        ({ startMs }) => memo.updatedAt >= startMs,
      ) ?? {
        period: 'month',
        startMs: getMonthStartMs(memo.updatedAt),
      };
      section = { ...start, key: String(start.startMs), data: [] };
      sections.push(section);
    }
    section.data.push(memo);
  }
  return sections;
}
