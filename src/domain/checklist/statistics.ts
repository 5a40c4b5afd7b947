import { sumBy } from 'es-toolkit';
import type { ChecklistItem, Period } from '../../types/checklist';
import { isDoneInPeriod } from './completions';
import {
  getPeriodResult,
  getPeriodResults,
  type ChecklistHistory,
} from './history';

/** How many recent periods a completion rate covers. */
export const RATE_PERIOD_COUNTS: Record<Period, number> = {
  daily: 30,
  weekly: 12,
  monthly: 12,
};

/** A rate is 0..1, and undefined until a period has been completed or missed. */
export type ItemRate = { item: ChecklistItem; rate: number | undefined };

type Statistics = {
  currentStreak: number;
  bestStreak: number;
  completionRate: number | undefined;
  itemRates: ItemRate[];
};

/** Yields the length of each streak, starting with the current one, which may be 0. */
function* iterateStreaks(history: ChecklistHistory): Generator<number> {
  let streak = 0;
  let result = getPeriodResult(history);
  while (result.status !== 'empty') {
    if (result.status === 'complete') {
      streak += 1;
    } else if (result.status === 'missed') {
      yield streak;
      streak = 0;
    }
    result = getPeriodResult(history, result.startDay - 1);
  }
  yield streak;
}

/** Reads the history only as far back as the last missed period. */
export function getCurrentStreak(history: ChecklistHistory): number {
  const [currentStreak] = iterateStreaks(history);
  return currentStreak;
}

function getRate(doneCount: number, dueCount: number): number | undefined {
  return dueCount === 0 ? undefined : doneCount / dueCount;
}

export function getStatistics(history: ChecklistHistory): Statistics {
  const streaks = [...iterateStreaks(history)];
  const ratedPeriods = getPeriodResults(
    history,
    RATE_PERIOD_COUNTS[history.checklist.period],
  ).filter(({ status }) => status === 'complete' || status === 'missed');
  const itemCounts = history.items.map(({ item, logs, firstDay }) => {
    const duePeriods = ratedPeriods.filter(({ endDay }) => firstDay < endDay);
    const donePeriods = duePeriods.filter(period =>
      isDoneInPeriod(logs, period, history.today),
    );
    return { item, doneCount: donePeriods.length, dueCount: duePeriods.length };
  });
  return {
    currentStreak: streaks[0],
    bestStreak: streaks.reduce((best, streak) => Math.max(best, streak)),
    completionRate: getRate(
      sumBy(itemCounts, counts => counts.doneCount),
      sumBy(itemCounts, counts => counts.dueCount),
    ),
    itemRates: itemCounts.map(({ item, doneCount, dueCount }) => ({
      item,
      rate: getRate(doneCount, dueCount),
    })),
  };
}
