import { maxBy } from 'es-toolkit';
import moment, { type Moment } from 'moment';
import { compareDecimals, Decimal, ONE } from '../../formula/decimal';
import { isNumberValue, type NumberValue } from '../values/cellValue';
import { getDisplayText } from '../values/formatting';
import { parseTypedInput } from '../values/input';
import { getDateSerial, getUtcDate } from '../values/serialDate';

/** Returns the term at `index`, where the first seed is 0. */
type Progression = (index: number) => Decimal;

function convertToMoment(serial: Decimal): Moment {
  return moment.utc(getUtcDate(serial.toNumber()));
}

/** The same day of each month, and the last day of each month. */
function listMonthlyProgressions(
  first: Decimal,
  second: Decimal,
): Progression[] {
  const monthStep = convertToMoment(second)
    .startOf('month')
    .diff(convertToMoment(first).startOf('month'), 'months');
  return [false, true].map(isMonthEnd => index => {
    const date = convertToMoment(first).add(monthStep * index, 'months');
    return new Decimal(
      getDateSerial(
        date.year(),
        date.month() + 1,
        isMonthEnd ? date.daysInMonth() : date.date(),
      ),
    );
  });
}

function listProgressions(seeds: NumberValue[]): Progression[] {
  const [first, second] = seeds.map(seed => seed.number);
  const isDate = seeds[0].format?.type === 'date';
  const step = second ? second.minus(first) : ONE;
  const arithmetic: Progression = index => first.plus(step.times(index));
  if (!second) {
    return isDate ? [arithmetic] : [];
  }
  return isDate
    ? [...listMonthlyProgressions(first, second), arithmetic]
    : [arithmetic];
}

/**
 * Returns a generator of raw input when `inputs` are one date, or several evenly
 * spaced numbers, dates or times.
 */
export function detectSeries(
  inputs: string[],
): ((index: number) => string) | undefined {
  const seeds = inputs.map(parseTypedInput);
  if (!seeds.every(isNumberValue)) {
    return undefined;
  }
  const getTerm = listProgressions(seeds).find(progression =>
    seeds.every(
      (seed, index) => compareDecimals(progression(index), seed.number) === 0,
    ),
  );
  const format = maxBy(seeds, seed => seed.format?.decimalPlaces ?? 0)?.format;
  return (
    getTerm &&
    (index =>
      getDisplayText({ kind: 'number', number: getTerm(index), format }))
  );
}
