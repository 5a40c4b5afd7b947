import { addDecimals } from '../../formula/decimal';
import type { CellError } from './cellError';
import {
  isCellError,
  isNumberValue,
  type CellValue,
  type NumberValue,
} from './cellValue';
import { inheritUnit } from './formatInheritance';

/** An associative operation, so that partial results can be cached and merged. */
export type Reducer = (left: NumberValue, right: NumberValue) => NumberValue;

export type Aggregate = {
  /** The reduction of the numbers, when there are any. */
  result: NumberValue | undefined;
  numberCount: number;
  firstError: CellError | undefined;
};

export const EMPTY_AGGREGATE: Aggregate = {
  result: undefined,
  numberCount: 0,
  firstError: undefined,
};

/** Does not check for overflow: only the final sum must be representable. */
export const reduceToSum: Reducer = (left, right) => ({
  kind: 'number',
  number: addDecimals(left.number, right.number),
  format: left.format?.type ? left.format : right.format,
});

export const reduceToMin: Reducer = (left, right) =>
  right.number.lessThan(left.number)
    ? inheritUnit(right, left)
    : inheritUnit(left, right);

export const reduceToMax: Reducer = (left, right) =>
  right.number.greaterThan(left.number)
    ? inheritUnit(right, left)
    : inheritUnit(left, right);

/** Text, Booleans and blanks are ignored. */
export function createAggregate(value: CellValue): Aggregate {
  if (isNumberValue(value)) {
    return { result: value, numberCount: 1, firstError: undefined };
  }
  return isCellError(value)
    ? { result: undefined, numberCount: 0, firstError: value }
    : EMPTY_AGGREGATE;
}

export function mergeAggregates(
  left: Aggregate,
  right: Aggregate,
  reduce: Reducer,
): Aggregate {
  if (left === EMPTY_AGGREGATE) {
    return right;
  }
  return {
    result:
      left.result && right.result
        ? reduce(left.result, right.result)
        : (left.result ?? right.result),
    numberCount: left.numberCount + right.numberCount,
    firstError: left.firstError ?? right.firstError,
  };
}
