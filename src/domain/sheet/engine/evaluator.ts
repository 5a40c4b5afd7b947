import type { AstNode, CallNode, OperationNode } from '../../formula/ast';
import { ONE, parseDecimal, type Decimal } from '../../formula/decimal';
import {
  formatCellRef,
  isSingleCell,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { FUNCTION_DEFINITIONS } from '../functions';
import { acceptsArgumentCount, getParameter } from '../functions/definition';
import { CellError, recoverCellError } from '../values/cellError';
import type { CellValue } from '../values/cellValue';
import { ZERO_VALUE } from '../values/coercion';
import {
  computeMatrix,
  countElements,
  isMatrix,
  requireSingleValue,
  type Matrix,
  type Operand,
} from '../values/matrix';
import {
  attributeToDivisor,
  attributeToTextCell,
  isUnattributedError,
} from './attribution';
import type { Formula } from './content';
import { addElementCount, type EvaluationContext } from './context';
import { callElementwise, callFunction } from './functionCall';
import { applyOperator } from './operators';

const MINUS_ONE = ONE.negated();

const LITERAL_ERRORS: Record<string, CellError> = {
  '#DIV/0': new CellError('divisionByZero'),
  '#N/A': new CellError('noMatch'),
  '#NAME': new CellError('unknownName', { subject: '#NAME' }),
  '#NUM': new CellError('invalidNumber'),
  '#REF': new CellError('deletedReference'),
  '#VALUE': new CellError('invalidArgument'),
};

function readRange(range: CellRange, context: EvaluationContext): Matrix {
  const rowCount = range.bottom - range.top + 1;
  const columnCount = range.right - range.left + 1;
  addElementCount(context, rowCount * columnCount);
  return {
    kind: 'matrix',
    rowCount,
    columnCount,
    getValue: (rowIndex, columnIndex) =>
      context.getValue(range.top + rowIndex, range.left + columnIndex),
    aggregate: reduce => context.aggregateRange(range, reduce),
  };
}

function evaluateOperation(
  { first, steps }: OperationNode,
  context: EvaluationContext,
): Operand {
  let result = evaluateNode(first, context);
  for (let index = 0; index < steps.length; index += 1) {
    const { operator, operand } = steps[index];
    const left = result;
    result = applyOperator(
      operator,
      left,
      evaluateNode(operand, context),
      context,
    );
    if (isUnattributedError(result) && result !== left) {
      const error = attributeToTextCell(result, [first, operand], context);
      result =
        operator === '/' ? attributeToDivisor(error, operand, context) : error;
    }
  }
  return result;
}

function evaluateCall(
  { name, args }: CallNode,
  context: EvaluationContext,
): Operand {
  const definition = FUNCTION_DEFINITIONS.get(name);
  if (!definition) {
    return new CellError('unknownName', { subject: name });
  }
  if (!acceptsArgumentCount(definition, args.length)) {
    throw new CellError('argumentCount', { subject: name });
  }
  const operands: Operand[] = [];
  let isElementwise = false;
  // A loop, because Hermes allows few nested calls through native callbacks such as map.
  for (const node of args) {
    const { kind } = getParameter(definition, operands.length);
    const operand =
      kind === 'range' && node.type === 'reference'
        ? readRange(context.ranges[node.index], context)
        : evaluateNode(node, context);
    operands.push(operand);
    isElementwise ||= kind === 'scalar' && countElements(operand) > 1;
  }
  const result = isElementwise
    ? callElementwise(definition, operands, context)
    : callFunction(definition, operands, context);
  return isUnattributedError(result)
    ? attributeToTextCell(result, args, context)
    : result;
}

function evaluateArray(rows: AstNode[][], context: EvaluationContext): Matrix {
  return computeMatrix(
    { rowCount: rows.length, columnCount: rows[0].length },
    (rowIndex, columnIndex) =>
      evaluateNode(rows[rowIndex][columnIndex], context),
  );
}

function evaluateScaled(
  operand: AstNode,
  factor: Decimal,
  context: EvaluationContext,
): Operand {
  return evaluateOperation(
    {
      type: 'operation',
      first: operand,
      steps: [{ operator: '*', operand: { type: 'number', value: factor } }],
    },
    context,
  );
}

/**
 * Returns an error that IFERROR may handle, and throws one that invalidates the
 * whole formula, such as a wrong number of arguments.
 */
function evaluateNode(node: AstNode, context: EvaluationContext): Operand {
  switch (node.type) {
    case 'reference': {
      const range = context.ranges[node.index];
      return isSingleCell(range)
        ? context.getValue(range.top, range.left)
        : readRange(range, context);
    }
    case 'number':
      return { kind: 'number', number: node.value, format: undefined };
    case 'operation':
      return evaluateOperation(node, context);
    case 'call':
      return evaluateCall(node, context);
    case 'string':
    case 'boolean':
      return node.value;
    case 'sign':
      return evaluateScaled(
        node.operand,
        node.isNegative ? MINUS_ONE : ONE,
        context,
      );
    case 'percent':
      return evaluateScaled(
        node.operand,
        parseDecimal(`1e-${2 * node.signCount}`),
        context,
      );
    case 'array':
      return evaluateArray(node.rows, context);
    case 'omitted':
      return null;
    case 'error':
      return LITERAL_ERRORS[node.code];
    case 'outsideGrid':
    case 'unknownName':
      return new CellError(node.type, { subject: node.text });
  }
}

function evaluateToValue(ast: AstNode, context: EvaluationContext): CellValue {
  try {
    const result = evaluateNode(ast, context);
    return (
      (isMatrix(result) ? requireSingleValue(result) : result) ?? ZERO_VALUE
    );
  } catch (thrown) {
    return recoverCellError(thrown);
  }
}

/** Evaluates the formula of the cell at `position`. Its precedents must be up to date. */
export function evaluateFormula(
  { template, ranges }: Formula,
  position: CellPosition,
  context: EvaluationContext,
): CellValue {
  context.ranges = ranges;
  context.elementCount = 0;
  const value = evaluateToValue(template.ast, context);
  return isUnattributedError(value)
    ? new CellError(value.cause, {
        cellRef: formatCellRef(position),
        subject: value.subject,
      })
    : value;
}
