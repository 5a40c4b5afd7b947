import { mapValues } from 'es-toolkit';
import type { BinaryOperator } from '../../formula/ast';
import {
  addDecimals,
  subtractDecimals,
  type Decimal,
} from '../../formula/decimal';
import { getQuotient, raiseToPower } from '../values/arithmetic';
import { recoverCellError } from '../values/cellError';
import {
  createNumberValue,
  type CellValue,
  type NumberFormat,
  type NumberValue,
} from '../values/cellValue';
import {
  assertTextLength,
  coerceToNumber,
  coerceToText,
  requireValid,
} from '../values/coercion';
import { compareValues, ORDER_TESTS } from '../values/comparison';
import {
  getProductFormat,
  getQuotientFormat,
  getSumFormat,
} from '../values/formatInheritance';
import {
  computeMatrix,
  getBroadcastSize,
  getElement,
  isMatrix,
  type Operand,
} from '../values/matrix';
import { addElementCount, type EvaluationContext } from './context';

type Operation = (left: CellValue, right: CellValue) => CellValue;

function defineArithmetic(
  compute: (left: Decimal, right: Decimal) => Decimal,
  getFormat: (
    left: NumberValue,
    right: NumberValue,
  ) => NumberFormat | undefined,
): Operation {
  return (leftValue, rightValue) => {
    const left = coerceToNumber(leftValue);
    const right = coerceToNumber(rightValue);
    return createNumberValue(
      compute(left.number, right.number),
      left.format || right.format ? getFormat(left, right) : undefined,
    );
  };
}

function defineComparison(testOrder: (order: number) => boolean): Operation {
  return (left, right) =>
    testOrder(compareValues(requireValid(left), requireValid(right)));
}

function concatenateValues(left: CellValue, right: CellValue): string {
  const text = coerceToText(left) + coerceToText(right);
  assertTextLength(text.length);
  return text;
}

const OPERATIONS: Record<BinaryOperator, Operation> = {
  '+': defineArithmetic(addDecimals, getSumFormat),
  '-': defineArithmetic(subtractDecimals, getSumFormat),
  '*': defineArithmetic((left, right) => left.times(right), getProductFormat),
  '/': defineArithmetic(getQuotient, getQuotientFormat),
  '^': defineArithmetic(raiseToPower, () => undefined),
  '&': concatenateValues,
  ...mapValues(ORDER_TESTS, defineComparison),
};

/** Given a matrix, it applies the operator to each element. */
export function applyOperator(
  operator: BinaryOperator,
  left: Operand,
  right: Operand,
  context: EvaluationContext,
): Operand {
  if (isMatrix(left) || isMatrix(right)) {
    return applyElementwise(operator, left, right, context);
  }
  try {
    return OPERATIONS[operator](left, right);
  } catch (thrown) {
    return recoverCellError(thrown);
  }
}

function applyElementwise(
  operator: BinaryOperator,
  left: Operand,
  right: Operand,
  context: EvaluationContext,
): Operand {
  const size = getBroadcastSize([left, right]);
  addElementCount(context, size.rowCount * size.columnCount);
  return computeMatrix(size, (rowIndex, columnIndex) =>
    applyOperator(
      operator,
      getElement(left, rowIndex, columnIndex),
      getElement(right, rowIndex, columnIndex),
      context,
    ),
  );
}
