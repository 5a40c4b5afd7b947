import { sumBy } from 'es-toolkit';
import { PERIODS, type Checklist, type Period } from '../../types/checklist';
import { sortByOrder } from '../ordering';
import type { ChecklistHistory, PeriodResult, Progress } from './history';

export type ChecklistGroup = { period: Period; checklists: Checklist[] };

/** A checklist's history and the result of its current period. */
export type ChecklistState = {
  history: ChecklistHistory;
  result: PeriodResult;
};

export type OverallProgress = Progress & { period: Period };

/** The non-empty groups, shortest period first, each in the user's order. */
export function groupByPeriod(
  checklists: readonly Checklist[],
): ChecklistGroup[] {
  return PERIODS.map(period => ({
    period,
    checklists: sortByOrder(
      checklists.filter(checklist => checklist.period === period),
    ),
  })).filter(group => group.checklists.length > 0);
}

export function isDue({ result }: ChecklistState): boolean {
  return result.status === 'open' || result.status === 'complete';
}

/** Totals the daily checklists. With none in `dueStates`, the weekly ones, and then the monthly ones. */
export function getOverallProgress(
  dueStates: readonly ChecklistState[],
): OverallProgress | undefined {
  return PERIODS.map(period => {
    const states = dueStates.filter(
      ({ history }) => history.checklist.period === period,
    );
    return {
      period,
      doneCount: sumBy(states, ({ result }) => result.doneCount),
      itemCount: sumBy(states, ({ result }) => result.itemCount),
    };
  }).find(progress => progress.itemCount > 0);
}
