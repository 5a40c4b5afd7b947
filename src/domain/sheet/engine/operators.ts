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
import { getElement, isMatrix, type Operand } from '../values/matrix';
import { broadcastOperands } from './broadcast';
import type { EvaluationContext } from './context';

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

function applyToValues(
  operator: BinaryOperator,
  left: CellValue,
  right: CellValue,
): CellValue {
  try {
    return OPERATIONS[operator](left, right);
  } catch (thrown) {
    return recoverCellError(thrown);
  }
}

export function applyOperator(
  operator: BinaryOperator,
  left: Operand,
  right: Operand,
  context: EvaluationContext,
): Operand {
  if (!isMatrix(left) && !isMatrix(right)) {
    return applyToValues(operator, left, right);
  }
  return broadcastOperands([left, right], context, (rowIndex, columnIndex) =>
    applyToValues(
      operator,
      getElement(left, rowIndex, columnIndex),
      getElement(right, rowIndex, columnIndex),
    ),
  );
}
