import { sumBy } from 'es-toolkit';
import { Decimal } from '../../formula/decimal';
import { getParameter, type FunctionDefinition } from '../functions/definition';
import { recoverCellError } from '../values/cellError';
import { createNumberValue } from '../values/cellValue';
import { assertTextLength } from '../values/coercion';
import { countElements, getElement, type Operand } from '../values/matrix';
import { broadcastOperands } from './broadcast';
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

function callOnce(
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

/** When a scalar parameter is given a matrix, as in `LEN(A1:A9)`, the result is an array. */
export function callFunction(
  definition: FunctionDefinition,
  operands: Operand[],
  context: EvaluationContext,
): Operand {
  const isElementwise = operands.some(
    (operand, index) =>
      getParameter(definition, index).kind === 'scalar' &&
      countElements(operand) > 1,
  );
  if (!isElementwise) {
    return callOnce(definition, operands, context);
  }
  const isRange = (index: number): boolean =>
    getParameter(definition, index).kind === 'range';
  return broadcastOperands(
    operands.filter((_, index) => !isRange(index)),
    context,
    (rowIndex, columnIndex) => {
      const elements = operands.map((operand, index) =>
        isRange(index) ? operand : getElement(operand, rowIndex, columnIndex),
      );
      addElementCount(context, sumBy(elements, countElements));
      return getElement(callOnce(definition, elements, context), 0, 0);
    },
  );
}
