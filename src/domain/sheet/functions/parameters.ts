import { memoizeWeakly } from '../../../utils/memoizeWeakly';
import { removeResidue, type Decimal } from '../../formula/decimal';
import type { CellValue } from '../values/cellValue';
import {
  coerceToBoolean,
  coerceToNumber,
  coerceToText,
  requireValid,
} from '../values/coercion';
import {
  createMatrixFromRows,
  isMatrix,
  type Matrix,
  type Operand,
} from '../values/matrix';
import type { Parameter } from './definition';

export function defineScalar<T>(
  convert: (value: CellValue) => T,
): Parameter<T> {
  return { kind: 'scalar', convert };
}

/** As in Excel, an empty argument, as in `VLOOKUP(A1,B:C,2,)`, is blank and not `defaultValue`. */
export function makeOptional<T, Default = T>(
  parameter: Parameter<T>,
  defaultValue: Default,
): Parameter<T | Default> {
  return { ...parameter, isOptional: true, defaultValue };
}

/** A number with its format, for a function whose result inherits that format. */
export const NUMBER_VALUE = defineScalar(coerceToNumber);

export const NUMBER = defineScalar<Decimal>(
  value => coerceToNumber(value).number,
);

/** Memoized, because decimal.js converts through a string and filled formulas share their constants. */
const truncateToInteger = memoizeWeakly((number: Decimal) =>
  (number.isInteger() ? number : removeResidue(number).trunc()).toNumber(),
);

/** Truncated towards zero. */
export const INTEGER = defineScalar(value =>
  truncateToInteger(coerceToNumber(value).number),
);

export const TEXT = defineScalar(coerceToText);

export const BOOLEAN = defineScalar(coerceToBoolean);

export const VALID_VALUE = defineScalar(requireValid);

/** An error is passed to the function instead of propagating. */
export const ANY_VALUE = defineScalar(value => value);

/** A result that the function may select. Its error propagates only if it is selected. */
export const BRANCH: Parameter<Operand> = {
  kind: 'branch',
  convert: operand => operand,
};

/** For a function that treats a value in a range differently from one written as an argument. */
export const RANGE_OR_VALUE: Parameter<Operand> = {
  kind: 'range',
  convert: operand => operand,
};

export function coerceToMatrix(operand: Operand): Matrix {
  return isMatrix(operand)
    ? operand
    : createMatrixFromRows([[requireValid(operand)]]);
}

export const RANGE: Parameter<Matrix> = {
  kind: 'range',
  convert: coerceToMatrix,
};
