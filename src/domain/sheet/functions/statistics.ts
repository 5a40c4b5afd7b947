import { sumBy } from 'es-toolkit';
import {
  compareDecimals,
  removeResidue,
  subtractDecimals,
  ZERO,
  type Decimal,
} from '../../formula/decimal';
import { reduceToMax, reduceToMin, reduceToSum } from '../values/aggregate';
import { CellError } from '../values/cellError';
import {
  createNumberValue,
  isCellError,
  type NumberValue,
} from '../values/cellValue';
import { parseNumericText } from '../values/input';
import {
  isMatrix,
  listValues,
  type Matrix,
  type Operand,
} from '../values/matrix';
import {
  aggregateOperands,
  aggregateValues,
  getAverage,
  getResult,
  listNumbers,
} from './aggregation';
import {
  CRITERION,
  isBlankOrEmpty,
  selectMatches,
  SOURCE_RANGE,
  sumMatches,
} from './criteria';
import {
  defineFunction,
  defineGroupFunction,
  defineListFunction,
} from './definition';
import {
  BOOLEAN,
  makeOptional,
  NUMBER,
  RANGE,
  RANGE_OR_VALUE,
} from './parameters';

function sortNumbers(operands: Operand[]): NumberValue[] {
  return listNumbers(operands).sort((left, right) =>
    left.number.comparedTo(right.number),
  );
}

function getMedian(operands: Operand[]): NumberValue {
  const sorted = sortNumbers(operands);
  if (sorted.length === 0) {
    throw new CellError('invalidNumber');
  }
  const middle = (sorted.length - 1) / 2;
  return getAverage(
    aggregateValues(
      sorted.slice(Math.floor(middle), Math.ceil(middle) + 1),
      reduceToSum,
    ),
  );
}

function getSampleDeviation(operands: Operand[]): NumberValue {
  const values = listNumbers(operands);
  if (values.length < 2) {
    throw new CellError('tooFewNumbers');
  }
  const mean = getAverage(aggregateOperands(operands, reduceToSum)).number;
  const squareSum = values
    .map(({ number }) => subtractDecimals(number, mean))
    .reduce((sum, deviation) => sum.plus(deviation.times(deviation)), ZERO);
  return createNumberValue(squareSum.dividedBy(values.length - 1).squareRoot());
}

/** `rank` starts at 1, and a fraction rounds up. */
function getValueAtRank(sorted: NumberValue[], rank: Decimal): NumberValue {
  const index = removeResidue(rank).ceil().toNumber() - 1;
  if (index < 0 || index >= sorted.length) {
    throw new CellError('invalidNumber');
  }
  return sorted[index];
}

function getRank(target: Decimal, range: Matrix, isAscending: boolean): number {
  const orders = listNumbers([range]).map(({ number }) =>
    compareDecimals(number, target),
  );
  if (!orders.includes(0)) {
    throw new CellError('noMatch');
  }
  return (
    orders.filter(order => (isAscending ? order < 0 : order > 0)).length + 1
  );
}

function countNumbers(operand: Operand): number {
  if (isMatrix(operand)) {
    return aggregateOperands([operand], reduceToSum).numberCount;
  }
  const isNumeric =
    typeof operand === 'string'
      ? parseNumericText(operand) !== undefined
      : !isCellError(operand);
  return isNumeric ? 1 : 0;
}

function countNonBlanks(operand: Operand): number {
  return isMatrix(operand)
    ? listValues(operand).filter(value => value !== null).length
    : 1;
}

export const STATISTICS_FUNCTIONS = {
  AVERAGE: defineListFunction(RANGE_OR_VALUE, operands =>
    getAverage(aggregateOperands(operands, reduceToSum)),
  ),
  AVERAGEIF: defineFunction(
    [RANGE, CRITERION, SOURCE_RANGE],
    (range, criterion, source) =>
      getAverage(sumMatches(source ?? range, [[range, criterion]])),
  ),
  MIN: defineListFunction(RANGE_OR_VALUE, operands =>
    getResult(aggregateOperands(operands, reduceToMin)),
  ),
  MAX: defineListFunction(RANGE_OR_VALUE, operands =>
    getResult(aggregateOperands(operands, reduceToMax)),
  ),
  MEDIAN: defineListFunction(RANGE_OR_VALUE, getMedian),
  STDEV: defineListFunction(RANGE_OR_VALUE, getSampleDeviation),
  LARGE: defineFunction([RANGE, NUMBER], (range, rank) =>
    getValueAtRank(sortNumbers([range]).reverse(), rank),
  ),
  SMALL: defineFunction([RANGE, NUMBER], (range, rank) =>
    getValueAtRank(sortNumbers([range]), rank),
  ),
  RANK: defineFunction([NUMBER, RANGE, makeOptional(BOOLEAN, false)], getRank),
  COUNT: defineListFunction(RANGE_OR_VALUE, operands =>
    sumBy(operands, countNumbers),
  ),
  COUNTA: defineListFunction(RANGE_OR_VALUE, operands =>
    sumBy(operands, countNonBlanks),
  ),
  COUNTBLANK: defineFunction(
    [RANGE],
    range => listValues(range).filter(isBlankOrEmpty).length,
  ),
  COUNTIF: defineFunction(
    [RANGE, CRITERION],
    (range, criterion) => listValues(range).filter(criterion).length,
  ),
  COUNTIFS: defineGroupFunction([], [RANGE, CRITERION], (_, conditions) => {
    const [firstRange] = conditions[0];
    return selectMatches(firstRange, conditions).length;
  }),
};
