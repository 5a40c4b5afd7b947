import { sumBy } from 'es-toolkit';
import type { ChecklistItem, Period } from '../../types/checklist';
import { isDoneInPeriod } from './completions';
import {
  getPeriodResult,
  type ChecklistHistory,
  type PeriodResult,
} from './history';

/** How many recent periods a completion rate covers. */
export const RATE_PERIOD_COUNTS: Record<Period, number> = {
  daily: 30,
  weekly: 12,
  monthly: 12,
};

/** Converts the periods of an earlier schedule into those of the current one. */
const NOMINAL_DAY_COUNTS: Record<Period, number> = {
  daily: 1,
  weekly: 7,
  monthly: 30,
};

/** A rate is 0..1, and undefined until a period has been completed or missed. */
export type ItemRate = { item: ChecklistItem; rate: number | undefined };

type Statistics = {
  currentStreak: number;
  bestStreak: number;
  completionRate: number | undefined;
  itemRates: ItemRate[];
};

/** Yields the result of each period, from the current one back to the first. */
function* iterateResults(history: ChecklistHistory): Generator<PeriodResult> {
  let result = getPeriodResult(history);
  while (result.status !== 'empty') {
    yield result;
    result = getPeriodResult(history, result.startDay - 1);
  }
}

/** Yields the length of each streak, starting with the current one, which may be 0. */
function* iterateStreaks(history: ChecklistHistory): Generator<number> {
  const daysPerPeriod = NOMINAL_DAY_COUNTS[history.checklist.period];
  let dayCount = 0;
  for (const { status, period } of iterateResults(history)) {
    if (status === 'complete') {
      dayCount += NOMINAL_DAY_COUNTS[period];
    } else if (status === 'missed') {
      yield Math.floor(dayCount / daysPerPeriod);
      dayCount = 0;
    }
  }
  yield Math.floor(dayCount / daysPerPeriod);
}

/** The complete and missed periods within the span of `RATE_PERIOD_COUNTS`. */
function listRatedPeriods(history: ChecklistHistory): PeriodResult[] {
  const { period } = history.checklist;
  const results: PeriodResult[] = [];
  let remainingDayCount =
    RATE_PERIOD_COUNTS[period] * NOMINAL_DAY_COUNTS[period];
  for (const result of iterateResults(history)) {
    results.push(result);
    remainingDayCount -= NOMINAL_DAY_COUNTS[result.period];
    if (remainingDayCount <= 0) {
      break;
    }
  }
  return results.filter(
    ({ status }) => status === 'complete' || status === 'missed',
  );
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
  const ratedPeriods = listRatedPeriods(history);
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
