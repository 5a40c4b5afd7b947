import moment from 'moment';
import { MINUTE_MS, SECOND_MS } from '../../constants/time';

export function getNextSecondMs(nowMs: number): number {
  return nowMs - (nowMs % SECOND_MS) + SECOND_MS;
}

export function getNextMinuteMs(nowMs: number): number {
  return nowMs - (nowMs % MINUTE_MS) + MINUTE_MS;
}

export function getNextMidnightMs(nowMs: number): number {
  return moment(nowMs).endOf('day').valueOf() + 1;
}
