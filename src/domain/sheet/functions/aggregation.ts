import type { Decimal } from '../../formula/decimal';
import {
  createAggregate,
  EMPTY_AGGREGATE,
  mergeAggregates,
  type Aggregate,
  type Reducer,
} from '../values/aggregate';
import { CellError } from '../values/cellError';
import {
  createNumberValue,
  isNumberValue,
  type CellValue,
  type NumberValue,
} from '../values/cellValue';
import { coerceToNumber, requireValid, ZERO_VALUE } from '../values/coercion';
import { deriveFormat } from '../values/formatInheritance';
import { isMatrix, listValues, type Operand } from '../values/matrix';

/** `number` in the format that it inherits from `source`. */
export function deriveValue(source: NumberValue, number: Decimal): NumberValue {
  return createNumberValue(number, deriveFormat(source.format));
}

export function aggregateValues(
  values: CellValue[],
  reduce: Reducer,
): Aggregate {
  return values.reduce(
    (total, value) => mergeAggregates(total, createAggregate(value), reduce),
    EMPTY_AGGREGATE,
  );
}

/** As in Excel, text and Booleans are ignored in a range and coerced as arguments. */
function aggregateOperand(operand: Operand, reduce: Reducer): Aggregate {
  if (!isMatrix(operand)) {
    return createAggregate(coerceToNumber(operand));
  }
  return operand.aggregate
    ? operand.aggregate(reduce)
    : aggregateValues(listValues(operand), reduce);
}

export function aggregateOperands(
  operands: Operand[],
  reduce: Reducer,
): Aggregate {
  let total = EMPTY_AGGREGATE;
  for (const operand of operands) {
    total = mergeAggregates(total, aggregateOperand(operand, reduce), reduce);
  }
  return total;
}

/** The numbers that `aggregateOperands` would reduce. Throws the first error. */
export function listNumbers(operands: Operand[]): NumberValue[] {
  return operands.flatMap(operand =>
    isMatrix(operand)
      ? listValues(operand).map(requireValid).filter(isNumberValue)
      : coerceToNumber(operand),
  );
}

/** 0 when there are no numbers. Throws the first error. */
export function getResult({ result, firstError }: Aggregate): NumberValue {
  if (firstError) {
    throw firstError;
  }
  return result ? deriveValue(result, result.number) : ZERO_VALUE;
}

export function getAverage(sumAggregate: Aggregate): NumberValue {
  const sum = getResult(sumAggregate);
  if (sumAggregate.numberCount === 0) {
    throw new CellError('tooFewNumbers');
  }
  return deriveValue(sum, sum.number.dividedBy(sumAggregate.numberCount));
}
