import { isEqual, pick } from 'es-toolkit';
import moment from 'moment';
import { DAY_MS, DAYS_PER_WEEK } from '../../constants/time';
import {
  resetScheduleSchema,
  type Checklist,
  type ResetSchedule,
  type ScheduleChange,
} from '../../types/checklist';
import {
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

/** `activeWeekdays` has no effect on when a period starts. */
type ResetTiming = Omit<ResetSchedule, 'activeWeekdays'>;

type Schedule = ResetTiming & Pick<Checklist, 'scheduleChanges'>;

/** The date of `timeMs` when each day begins at `resetMinuteOfDay`. */
export function getScheduleDay(
  { resetMinuteOfDay }: ResetTiming,
  timeMs: number,
): EpochDay {
  const day = getLocalDay(timeMs);
  return timeMs < getLocalTimeMs(day, resetMinuteOfDay) ? day - 1 : day;
}

/** The next instant at which `getToday` can change. */
export function getNextDayStart(schedule: ResetTiming, nowMs: number): number {
  return getLocalTimeMs(
    getScheduleDay(schedule, nowMs) + 1,
    schedule.resetMinuteOfDay,
  );
}

/** Omits the changes that were made under a clock set too far ahead. */
function getValidChanges(
  { scheduleChanges = [] }: Schedule,
  today: EpochDay,
): ScheduleChange[] {
  return scheduleChanges.filter(
    ({ startDate }) => startDate <= formatEpochDay(today + MAX_DAYS_AHEAD),
  );
}

/** The date of a completion made at `nowMs`. */
export function getToday(schedule: Schedule, nowMs: number): EpochDay {
  const day = getScheduleDay(schedule, nowMs);
  const lastChange = getValidChanges(schedule, day).at(-1);
  // A change to a later resetMinuteOfDay must not reopen the previous period.
  return lastChange ? Math.max(day, parseEpochDay(lastChange.startDate)) : day;
}

/** The schedule that was in force on `day`. */
export function getScheduleAt(
  schedule: Schedule & ResetSchedule,
  day: EpochDay,
  today: EpochDay,
): ResetSchedule {
  const nextChange = getValidChanges(schedule, today).find(
    ({ startDate }) => startDate > formatEpochDay(day),
  );
  return nextChange?.previousSchedule ?? schedule;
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
  { period, resetWeekday, resetDayOfMonth }: ResetTiming,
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
export function getPeriodAt(
  schedule: Schedule,
  day: EpochDay,
  today: EpochDay,
): DayRange {
  const change = getValidChanges(schedule, today).find(
    ({ endDate }) => endDate > formatEpochDay(day),
  );
  if (!change) {
    return getRegularPeriod(schedule, day);
  }
  const changeStartDay = parseEpochDay(change.startDate);
  if (day >= changeStartDay) {
    return { startDay: changeStartDay, endDay: parseEpochDay(change.endDate) };
  }
  const { startDay, endDay } = getRegularPeriod(change.previousSchedule, day);
  return { startDay, endDay: Math.min(endDay, changeStartDay) };
}

export function getCurrentPeriod(
  schedule: Schedule,
  today: EpochDay,
): DayRange {
  return getPeriodAt(schedule, today, today);
}

/** The instant of the last reset. */
export function getPeriodStart(schedule: Schedule, nowMs: number): number {
  const { startDay } = getCurrentPeriod(schedule, getToday(schedule, nowMs));
  return getLocalTimeMs(startDay, schedule.resetMinuteOfDay);
}

/** The instant of the next reset. */
export function getNextPeriodStart(schedule: Schedule, nowMs: number): number {
  const { endDay } = getCurrentPeriod(schedule, getToday(schedule, nowMs));
  return getLocalTimeMs(endDay, schedule.resetMinuteOfDay);
}

function pickSchedule(settings: ResetSchedule): ResetSchedule {
  return pick(settings, resetScheduleSchema.keyof().options);
}

type ChangeOptions = {
  nowMs: number;
  /** True when no period has ended yet. `next` then applies to the past too. */
  isFirstPeriod?: boolean;
};

/** The `scheduleChanges` that keep the current completions and the history when `previous` becomes `next`. */
export function getScheduleChanges(
  previous: Schedule & ResetSchedule,
  next: ResetSchedule,
  { nowMs, isFirstPeriod }: ChangeOptions,
): ScheduleChange[] | undefined {
  if (isEqual(pickSchedule(previous), pickSchedule(next))) {
    return previous.scheduleChanges;
  }
  const today = getToday(previous, nowMs);
  const { startDay } = getCurrentPeriod(previous, today);
  const { endDay } = getRegularPeriod(
    next,
    Math.max(startDay, getScheduleDay(next, nowMs)),
  );
  const change = {
    startDate: formatEpochDay(startDay),
    endDate: formatEpochDay(endDay),
    previousSchedule: pickSchedule(
      isFirstPeriod ? next : getScheduleAt(previous, startDay - 1, today),
    ),
  };
  const earlierChanges = getValidChanges(previous, today).filter(
    ({ startDate }) => startDate < change.startDate,
  );
  return isFirstPeriod ? [change] : [...earlierChanges, change];
}
