import moment from 'moment';
import { DAY_MS, DAYS_PER_WEEK } from '../../constants/time';
import {
  resetScheduleSchema,
  type Checklist,
  type ResetSchedule,
} from '../../types/checklist';
import {
  containsDay,
  formatEpochDay,
  getLocalDay,
  getLocalTimeMs,
  getWeekStartDay,
  parseEpochDay,
  type DayRange,
  type EpochDay,
} from './epochDay';

/** The largest difference in date between two time zones. A date further ahead is a clock error. */
export const MAX_DAYS_AHEAD = 2;

type Schedule = ResetSchedule & Pick<Checklist, 'transitionPeriod'>;

/** The date of `timeMs` when each day begins at `resetMinuteOfDay`. */
export function getScheduleDay(
  { resetMinuteOfDay }: ResetSchedule,
  timeMs: number,
): EpochDay {
  const day = getLocalDay(timeMs);
  return timeMs < getLocalTimeMs(day, resetMinuteOfDay) ? day - 1 : day;
}

/** The next instant at which `getToday` can change. */
export function getNextDayStart(
  schedule: ResetSchedule,
  nowMs: number,
): number {
  return getLocalTimeMs(
    getScheduleDay(schedule, nowMs) + 1,
    schedule.resetMinuteOfDay,
  );
}

function getTransitionRange({
  transitionPeriod,
}: Schedule): DayRange | undefined {
  return (
    transitionPeriod && {
      startDay: parseEpochDay(transitionPeriod.startDate),
      endDay: parseEpochDay(transitionPeriod.endDate),
    }
  );
}

/** The date of a completion made at `nowMs`. */
export function getToday(schedule: Schedule, nowMs: number): EpochDay {
  const day = getScheduleDay(schedule, nowMs);
  // A change to a later resetMinuteOfDay must not reopen the previous period.
  const startDay = getTransitionRange(schedule)?.startDay ?? day;
  return startDay > day + MAX_DAYS_AHEAD ? day : Math.max(day, startDay);
}

function getMonthlyResetDay(
  day: EpochDay,
  monthOffset: number,
  resetDayOfMonth: number,
): EpochDay {
  const month = moment.utc(day * DAY_MS).add(monthOffset, 'months');
  // Clamp resetDayOfMonth to daysInMonth so that 31 resolves to February 28.
  return (
    month.date(Math.min(resetDayOfMonth, month.daysInMonth())).valueOf() /
    DAY_MS
  );
}

function getRegularPeriod(
  { period, resetWeekday, resetDayOfMonth }: ResetSchedule,
  day: EpochDay,
): DayRange {
  switch (period) {
    case 'daily':
      return { startDay: day, endDay: day + 1 };
    case 'weekly': {
      const startDay = getWeekStartDay(day, resetWeekday);
      return { startDay, endDay: startDay + DAYS_PER_WEEK };
    }
    case 'monthly': {
      const resetDay = getMonthlyResetDay(day, 0, resetDayOfMonth);
      return day < resetDay
        ? {
            startDay: getMonthlyResetDay(day, -1, resetDayOfMonth),
            endDay: resetDay,
          }
        : {
            startDay: resetDay,
            endDay: getMonthlyResetDay(day, 1, resetDayOfMonth),
          };
    }
  }
}

/** The period that contains `day`. Periods never overlap and leave no gaps. */
export function getPeriodAt(schedule: Schedule, day: EpochDay): DayRange {
  const transition = getTransitionRange(schedule);
  if (transition && containsDay(transition, day)) {
    return transition;
  }
  const period = getRegularPeriod(schedule, day);
  return transition && day < transition.startDay
    ? { ...period, endDay: Math.min(period.endDay, transition.startDay) }
    : period;
}

function getCurrentPeriod(schedule: Schedule, nowMs: number): DayRange {
  return getPeriodAt(schedule, getToday(schedule, nowMs));
}

/** The instant of the last reset. */
export function getPeriodStart(schedule: Schedule, nowMs: number): number {
  const { startDay } = getCurrentPeriod(schedule, nowMs);
  return getLocalTimeMs(startDay, schedule.resetMinuteOfDay);
}

/** The instant of the next reset. */
export function getNextPeriodStart(schedule: Schedule, nowMs: number): number {
  const { endDay } = getCurrentPeriod(schedule, nowMs);
  return getLocalTimeMs(endDay, schedule.resetMinuteOfDay);
}

/** The `transitionPeriod` that keeps the current completions when `previous` becomes `next`. */
export function getTransitionPeriod(
  previous: Schedule,
  next: ResetSchedule,
  nowMs: number,
): Checklist['transitionPeriod'] {
  const scheduleKeys = resetScheduleSchema.keyof().options;
  if (scheduleKeys.every(key => previous[key] === next[key])) {
    return previous.transitionPeriod;
  }
  const { startDay } = getCurrentPeriod(previous, nowMs);
  const { endDay } = getRegularPeriod(
    next,
    Math.max(startDay, getScheduleDay(next, nowMs)),
  );
  return {
    startDate: formatEpochDay(startDay),
    endDate: formatEpochDay(endDay),
  };
}
