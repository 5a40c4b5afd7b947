import { DAY_MS } from '../../../constants/time';
import { Decimal, roundDecimal } from '../../formula/decimal';

export const SECONDS_PER_DAY = 86_400;

/** With this epoch, serial numbers equal Excel's from 1 March 1900 on. */
const EPOCH_MS = Date.UTC(1899, 11, 30);

/** A `month` (1 is January) or `day` outside its range carries over. */
export function getDateSerial(
  year: number,
  month: number,
  day: number,
): number {
  return (Date.UTC(year, month - 1, day) - EPOCH_MS) / DAY_MS;
}

const MAX_SERIAL = getDateSerial(9999, 12, 31);

export function isValidSerial(serial: number): boolean {
  return serial >= 0 && serial <= MAX_SERIAL;
}

/** Midnight UTC of that day. Serial numbers have no time zone. */
export function getUtcDate(serial: number): Date {
  return new Date(EPOCH_MS + serial * DAY_MS);
}

export function convertSecondsToDays(seconds: number): Decimal {
  return new Decimal(seconds).dividedBy(SECONDS_PER_DAY);
}

/** Rounds to a whole second. */
export function convertDaysToSeconds(days: Decimal): number {
  return roundDecimal(days.times(SECONDS_PER_DAY), 0).toNumber();
}
