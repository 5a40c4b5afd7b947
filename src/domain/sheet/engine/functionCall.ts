import { sumBy } from 'es-toolkit';
import { Decimal } from '../../formula/decimal';
import { getParameter, type FunctionDefinition } from '../functions/definition';
import { recoverCellError } from '../values/cellError';
import { createNumberValue } from '../values/cellValue';
import { assertTextLength } from '../values/coercion';
import {
  computeMatrix,
  countElements,
  getBroadcastSize,
  getElement,
  type Operand,
} from '../values/matrix';
import { addElementCount, type EvaluationContext } from './context';

function convertArguments(
  definition: FunctionDefinition,
  operands: Operand[],
): unknown[] {
  const args = operands.map((operand, index) => {
    const parameter = getParameter(definition, index);
    return parameter.kind === 'scalar'
      ? parameter.convert(getElement(operand, 0, 0))
      : parameter.convert(operand);
  });
  while (args.length < definition.parameters.length) {
    args.push(definition.parameters[args.length].defaultValue);
  }
  return args;
}

export function callFunction(
  definition: FunctionDefinition,
  operands: Operand[],
  context: EvaluationContext,
): Operand {
  try {
    const result = definition.evaluate(
      convertArguments(definition, operands),
      context,
    );
    if (typeof result === 'string') {
      assertTextLength(result.length);
    }
    return typeof result === 'number'
      ? createNumberValue(new Decimal(result))
      : result;
  } catch (thrown) {
    return recoverCellError(thrown);
  }
}

/** For a call that gives a matrix to a scalar parameter, such as `LEN(A1:A9)`. */
export function callElementwise(
  definition: FunctionDefinition,
  operands: Operand[],
  context: EvaluationContext,
): Operand {
  const isRange = (index: number): boolean =>
    getParameter(definition, index).kind === 'range';
  const size = getBroadcastSize(operands.filter((_, index) => !isRange(index)));
  const ranges = operands.filter((_, index) => isRange(index));
  const elementsPerCall = 1 + sumBy(ranges, countElements);
  addElementCount(context, size.rowCount * size.columnCount * elementsPerCall);
  return computeMatrix(size, (rowIndex, columnIndex) => {
    const elements = operands.map((operand, index) =>
      isRange(index) ? operand : getElement(operand, rowIndex, columnIndex),
    );
    return callFunction(definition, elements, context);
  });
}
