import { range, uniq } from 'es-toolkit';
import { DAYS_PER_WEEK } from '../../../constants/time';
import { Decimal, removeResidue } from '../../formula/decimal';
import { CellError } from '../values/cellError';
import {
  createNumberValue,
  type CellValue,
  type NumberValue,
} from '../values/cellValue';
import { coerceToNumber } from '../values/coercion';
import { listValues, type Operand } from '../values/matrix';
import {
  convertDaysToSeconds,
  convertSecondsToDays,
  getDateSerial,
  getUtcDate,
  isValidSerial,
  SECONDS_PER_DAY,
} from '../values/serialDate';
import { defineFunction, type FunctionDefinition } from './definition';
import {
  defineScalar,
  INTEGER,
  makeOptional,
  NUMBER_VALUE,
  RANGE_OR_VALUE,
} from './parameters';

const WORKDAYS_PER_WEEK = 5;

/** By the second argument of WEEKDAY, the day that starts the week. 0 is Sunday. */
const FIRST_WEEKDAYS: Record<number, number | undefined> = {
  1: 0,
  2: 1,
  3: 1,
  11: 1,
  12: 2,
  13: 3,
  14: 4,
  15: 5,
  16: 6,
  17: 0,
};
const ZERO_BASED_WEEKDAY_TYPE = 3;

function requireSerial(serial: number): number {
  if (!isValidSerial(serial)) {
    throw new CellError('invalidDate');
  }
  return serial;
}

function coerceToSerial(value: CellValue): number {
  return requireSerial(
    removeResidue(coerceToNumber(value).number).floor().toNumber(),
  );
}

const SERIAL = defineScalar(coerceToSerial);

const SECOND_OF_DAY = defineScalar(value => {
  const seconds = convertDaysToSeconds(coerceToNumber(value).number);
  requireSerial(Math.floor(seconds / SECONDS_PER_DAY));
  return seconds % SECONDS_PER_DAY;
});

function createDate(serial: number, datePattern?: string): NumberValue {
  return createNumberValue(new Decimal(requireSerial(serial)), {
    type: 'date',
    datePattern,
  });
}

/** As in Excel, a `year` below 1900 counts from 1900. */
function buildDate(year: number, month: number, day: number): NumberValue {
  if (year < 0 || year > 9999) {
    throw new CellError('invalidDate');
  }
  return createDate(
    getDateSerial(year < 1900 ? year + 1900 : year, month, day),
  );
}

function buildTime(
  hours: number,
  minutes: number,
  seconds: number,
): NumberValue {
  const totalSeconds = hours * 3600 + minutes * 60 + seconds;
  if (totalSeconds < 0 || !Number.isSafeInteger(totalSeconds)) {
    throw new CellError('invalidNumber');
  }
  return createNumberValue(
    convertSecondsToDays(totalSeconds % SECONDS_PER_DAY),
    {
      type: 'time',
      timePattern: totalSeconds % 60 === 0 ? 'H:mm' : 'H:mm:ss',
    },
  );
}

/** `day` defaults to that of `start`, and is clamped to the length of the resulting month. */
function addMonths(
  start: NumberValue,
  monthCount: number,
  day?: number,
): NumberValue {
  const date = getUtcDate(coerceToSerial(start));
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + 1 + monthCount;
  const serial = Math.min(
    getDateSerial(year, month, day ?? date.getUTCDate()),
    getDateSerial(year, month + 1, 0),
  );
  return createDate(serial, start.format?.datePattern);
}

function getWeekdayNumber(serial: number, type: number): number {
  const firstWeekday = FIRST_WEEKDAYS[type];
  if (firstWeekday === undefined) {
    throw new CellError('invalidNumber');
  }
  const index =
    (getUtcDate(serial).getUTCDay() - firstWeekday + DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  return type === ZERO_BASED_WEEKDAY_TYPE ? index : index + 1;
}

function isWorkday(serial: number): boolean {
  return getWeekdayNumber(serial, ZERO_BASED_WEEKDAY_TYPE) < WORKDAYS_PER_WEEK;
}

/** Both ends count. The result is negative when `end` is before `start`. */
function countWorkdays(start: number, end: number, holidays: Operand): number {
  if (end < start) {
    return -countWorkdays(end, start, holidays);
  }
  const weekCount = Math.floor((end - start) / DAYS_PER_WEEK);
  const remainingWorkdays = range(
    start + weekCount * DAYS_PER_WEEK,
    end + 1,
  ).filter(isWorkday);
  const workdayHolidays = listValues(holidays)
    .filter(value => value !== null)
    .map(coerceToSerial)
    .filter(serial => serial >= start && serial <= end && isWorkday(serial));
  return (
    weekCount * WORKDAYS_PER_WEEK +
    remainingWorkdays.length -
    uniq(workdayHolidays).length
  );
}

const TODAY: FunctionDefinition = {
  parameters: [],
  repeated: [],
  evaluate: (_, { todaySerial }) => createDate(todaySerial),
};

export const DATE_FUNCTIONS = {
  TODAY,
  DATE: defineFunction([INTEGER, INTEGER, INTEGER], buildDate),
  YEAR: defineFunction([SERIAL], serial => getUtcDate(serial).getUTCFullYear()),
  MONTH: defineFunction(
    [SERIAL],
    serial => getUtcDate(serial).getUTCMonth() + 1,
  ),
  DAY: defineFunction([SERIAL], serial => getUtcDate(serial).getUTCDate()),
  WEEKDAY: defineFunction([SERIAL, makeOptional(INTEGER, 1)], getWeekdayNumber),
  EDATE: defineFunction([NUMBER_VALUE, INTEGER], addMonths),
  EOMONTH: defineFunction([NUMBER_VALUE, INTEGER], (start, monthCount) =>
    addMonths(start, monthCount, 31),
  ),
  DAYS: defineFunction([SERIAL, SERIAL], (end, start) => end - start),
  NETWORKDAYS: defineFunction(
    [SERIAL, SERIAL, makeOptional(RANGE_OR_VALUE, null)],
    countWorkdays,
  ),
  TIME: defineFunction([INTEGER, INTEGER, INTEGER], buildTime),
  HOUR: defineFunction([SECOND_OF_DAY], seconds => Math.floor(seconds / 3600)),
  MINUTE: defineFunction(
    [SECOND_OF_DAY],
    seconds => Math.floor(seconds / 60) % 60,
  ),
};
