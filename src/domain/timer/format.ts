import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import { i18n } from '../../i18n';
import type { Preset } from '../../types/timer';
import { formatDate } from '../../utils/formatting';
import { padNumber } from '../../utils/text';
import { getLocalDate } from '../time/calendar';
import { HUNDREDTH_MS, listLaps } from './stopwatch';

export const DURATION_UNITS = ['hours', 'minutes', 'seconds'] as const;

export type DurationParts = Record<(typeof DURATION_UNITS)[number], number>;

export function splitDuration(durationMs: number): DurationParts {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** `mm:ss`, or `h:mm:ss` from one hour, rounded down. */
export function formatElapsed(elapsedMs: number): string {
  const { hours, minutes, seconds } = splitDuration(elapsedMs);
  const text = `${padNumber(minutes)}:${padNumber(seconds)}`;
  return hours > 0 ? `${hours}:${text}` : text;
}

/** Rounds up, so that `00:00` appears only at the deadline. */
export function formatRemaining(remainingMs: number): string {
  return formatElapsed(Math.ceil(remainingMs / SECOND_MS) * SECOND_MS);
}

export function formatOvertime(overtimeMs: number): string {
  return `+${formatElapsed(overtimeMs).replace(/^0/, '')}`;
}

export function formatHundredths(elapsedMs: number): string {
  return `.${padNumber(Math.floor((elapsedMs % SECOND_MS) / HUNDREDTH_MS))}`;
}

export function formatLapTime(elapsedMs: number): string {
  return formatElapsed(elapsedMs) + formatHundredths(elapsedMs);
}

/** In words, without the units that are zero: `1 h 30 min`. */
export function formatDuration(durationMs: number): string {
  const parts = splitDuration(durationMs);
  const texts = DURATION_UNITS.filter(unit => parts[unit] > 0).map(unit =>
    i18n.t(`timer.duration.${unit}`, { value: parts[unit] }),
  );
  return texts.length > 0
    ? texts.join(i18n.t('timer.duration.separator'))
    : i18n.t('timer.duration.minutes', { value: 0 });
}

export function formatWholeMinutes(durationMs: number): string {
  return formatDuration(durationMs - (durationMs % MINUTE_MS));
}

export function formatTimerName({ label, durationMs }: Preset): string {
  return (
    label ||
    i18n.t('timer.defaultName', { duration: formatDuration(durationMs) })
  );
}

/** Tab-separated, so that it pastes into a spreadsheet as columns. */
export function formatLapTable(splitsMs: readonly number[]): string {
  const header = [
    i18n.t('timer.laps.lap'),
    i18n.t('timer.laps.time'),
    i18n.t('timer.laps.total'),
  ];
  const rows = listLaps(splitsMs).map(lap => [
    lap.lapNumber,
    formatLapTime(lap.durationMs),
    formatLapTime(lap.splitMs),
    ...(lap.rank ? [i18n.t(`timer.laps.${lap.rank}`)] : []),
  ]);
  return [header, ...rows].map(row => row.join('\t')).join('\n');
}

/** The time of day, with the date when `timeMs` is not on the day of `nowMs`. */
export function formatFinishTime(timeMs: number, nowMs: number): string {
  const time = formatDate(timeMs, 'time');
  return getLocalDate(timeMs) === getLocalDate(nowMs)
    ? time
    : i18n.t('timer.timeWithDate', {
        time,
        date: formatDate(timeMs, 'shortMonthDay'),
      });
}
