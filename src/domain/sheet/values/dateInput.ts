import moment from 'moment';
import { Decimal } from '../../formula/decimal';
import { createNumberValue, type NumberValue } from './cellValue';
import { convertSecondsToDays, getDateSerial, getUtcDate } from './serialDate';

const MIN_YEAR = 1900;

const YEAR_FIRST_PATTERN = /^(\d{4})([-/.年])(\d\d?)([-/.月])(\d\d?)(日?)$/;
const YEAR_FIRST_SEPARATORS = ['--', '//', '..', '年月日'];

const MONTH_NAME_PATTERN =
  /^(\d\d?[ -][a-z]{3,9}|[a-z]{3,9} \d\d?,?)[ -]\d{4}$/i;
const MONTH_NAME_FORMATS = ['D', 'DD'].flatMap(day => [
  `${day} MMM YYYY`,
  `${day} MMMM YYYY`,
  `${day}-MMM-YYYY`,
  `MMM ${day}, YYYY`,
  `MMMM ${day}, YYYY`,
  `MMM ${day} YYYY`,
  `MMMM ${day} YYYY`,
]);

const TIME_PATTERN =
  /^(-?)(\d{1,4}):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?(?:\s?([AP])M)?$/i;
const WHOLE_HOUR_PATTERN = /^\d\d?(?=\s?[AP]M$)/i;
const JAPANESE_TIME_PATTERN = /^(\d\d?)時(?:([0-5]?\d)分)?$/;
const DATE_TIME_PATTERN = /^(.+?)(?:\s+|T)(\d\d?(?::.+|時.*|\s?[AP]M))$/i;

function createDateValue(
  year: number,
  month: number,
  day: number,
  datePattern: string,
): NumberValue | undefined {
  const serial = getDateSerial(year, month, day);
  // A day that does not exist carries over into another month.
  const isValid =
    year >= MIN_YEAR && getUtcDate(serial).getUTCMonth() + 1 === month;
  return isValid
    ? createNumberValue(new Decimal(serial), { type: 'date', datePattern })
    : undefined;
}

function parseYearFirstDate(text: string): NumberValue | undefined {
  const match = YEAR_FIRST_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, year, afterYear, month, afterMonth, day, afterDay] = match;
  if (!YEAR_FIRST_SEPARATORS.includes(afterYear + afterMonth + afterDay)) {
    return undefined;
  }
  const isPadded = afterYear === '-' || month[0] === '0' || day[0] === '0';
  const monthToken = isPadded && month.length === 2 ? 'MM' : 'M';
  const dayToken = isPadded && day.length === 2 ? 'DD' : 'D';
  return createDateValue(
    Number(year),
    Number(month),
    Number(day),
    `YYYY${afterYear}${monthToken}${afterMonth}${dayToken}${afterDay}`,
  );
}

function parseMonthNameDate(text: string): NumberValue | undefined {
  if (!MONTH_NAME_PATTERN.test(text)) {
    return undefined;
  }
  for (const datePattern of MONTH_NAME_FORMATS) {
    const date = moment.utc(text, datePattern, 'en', true);
    if (date.isValid()) {
      return createDateValue(
        date.year(),
        date.month() + 1,
        date.date(),
        datePattern,
      );
    }
  }
  return undefined;
}

function parseDate(text: string): NumberValue | undefined {
  return parseYearFirstDate(text) ?? parseMonthNameDate(text);
}

function parseJapaneseTime(text: string): NumberValue | undefined {
  const match = JAPANESE_TIME_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, hours, minutes = 0] = match;
  return createNumberValue(
    convertSecondsToDays(Number(hours) * 3600 + Number(minutes) * 60),
    { type: 'time', timePattern: 'H時mm分' },
  );
}

function parseTime(text: string): NumberValue | undefined {
  const match = TIME_PATTERN.exec(text.replace(WHOLE_HOUR_PATTERN, '$&:00'));
  if (!match) {
    return parseJapaneseTime(text);
  }
  const [, sign, hourText, minutes, seconds, meridiem] = match;
  let hours = Number(hourText);
  let timePattern =
    (/^0\d/.test(hourText) ? 'HH' : 'H') + (seconds ? ':mm:ss' : ':mm');
  if (meridiem) {
    if (sign || hours > 12) {
      return undefined;
    }
    hours = (hours % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0);
    timePattern = `${timePattern.toLowerCase()} A`;
  }
  const totalSeconds =
    hours * 3600 + Number(minutes) * 60 + Number(seconds ?? 0);
  return createNumberValue(
    convertSecondsToDays(sign ? -totalSeconds : totalSeconds),
    { type: 'time', timePattern },
  );
}

function parseDateWithTime(text: string): NumberValue | undefined {
  const match = DATE_TIME_PATTERN.exec(text);
  const date = match && parseDate(match[1]);
  const time = match && parseTime(match[2]);
  return date && time
    ? createNumberValue(date.number.plus(time.number), {
        ...time.format,
        ...date.format,
      })
    : undefined;
}

/** `1/2/2027` is not accepted: its order of day and month is ambiguous. */
export function parseDateOrTime(text: string): NumberValue | undefined {
  return parseDate(text) ?? parseTime(text) ?? parseDateWithTime(text);
}
