import { parseNumericText } from '../values/input';

const YEAR_LAST_PATTERN = /^\s*(\d\d?)([-/.])(\d\d?)\2(\d{4})(?=$|\s+\d\d?:)/;

const MONTH_COUNT = 12;

/**
 * Rewrites a column of dates such as `19/01/2027` with the year first. The
 * order is known from a day past 12, or from dots, which only day-first
 * countries use. Otherwise the dates stay text: a guess could swap day and month.
 */
export function convertYearLastDates(fields: string[]): string[] {
  const dates = fields
    .map(field => YEAR_LAST_PATTERN.exec(field))
    .filter(match => match !== null);
  const isDayFirst = dates.some(
    ([, first, separator]) => Number(first) > MONTH_COUNT || separator === '.',
  );
  const isMonthFirst = dates.some(
    ([, , , second]) => Number(second) > MONTH_COUNT,
  );
  if (isDayFirst === isMonthFirst) {
    return fields;
  }
  return fields.map(field => {
    const converted = field.replace(
      YEAR_LAST_PATTERN,
      isDayFirst ? '$4/$3/$1' : '$4/$1/$3',
    );
    return parseNumericText(converted) ? converted : field;
  });
}
