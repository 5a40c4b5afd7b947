import { DAYS_PER_WEEK } from '../../constants/time';
import { getWeekStartDay, type DayRange } from './epochDay';
import type { ChecklistHistory } from './history';
import { getCurrentPeriod, getPeriodAt } from './periods';

/** How many weeks or months one page shows for a weekly or monthly checklist. */
export const PERIODS_PER_PAGE = 12;

type PageLayout = {
  /** 0 is the page that contains today. */
  pageIndex: number;
  /** The number of columns for a daily checklist. */
  weekCount: number;
  firstWeekday: number;
};

/** The days on one page of the heat map. */
export function getHeatMapRange(
  { checklist, today }: ChecklistHistory,
  { pageIndex, weekCount, firstWeekday }: PageLayout,
): DayRange {
  if (checklist.period === 'daily') {
    const dayCount = weekCount * DAYS_PER_WEEK;
    const endDay =
      getWeekStartDay(today, firstWeekday) +
      DAYS_PER_WEEK -
      pageIndex * dayCount;
    return { startDay: endDay - dayCount, endDay };
  }
  const periods = [getCurrentPeriod(checklist, today)];
  while (periods.length < (pageIndex + 1) * PERIODS_PER_PAGE) {
    periods.unshift(getPeriodAt(checklist, periods[0].startDay - 1, today));
  }
  return {
    startDay: periods[0].startDay,
    endDay: periods[PERIODS_PER_PAGE - 1].endDay,
  };
}
