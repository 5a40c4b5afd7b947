import type { AstNode } from '../../formula/ast';
import {
  formatCellRef,
  isSingleCell,
  type CellPosition,
} from '../../formula/grid';
import { CellError } from '../values/cellError';
import type { Operand } from '../values/matrix';
import type { EvaluationContext } from './context';

/** An error that arose in the current formula and has no cell at fault yet. */
export function isUnattributedError(
  operand: Operand,
): operand is CellError & { cellRef: undefined } {
  const error = operand as CellError | null;
  return error?.kind === 'error' && error.cellRef === undefined;
}

function getReferencedCell(
  node: AstNode,
  { ranges }: EvaluationContext,
): CellPosition | undefined {
  const range = node.type === 'reference' ? ranges[node.index] : undefined;
  return range && isSingleCell(range)
    ? { rowIndex: range.top, columnIndex: range.left }
    : undefined;
}

/** Attributes a failed coercion to the cell among `nodes` that holds the rejected text. */
export function attributeToTextCell(
  error: CellError,
  nodes: AstNode[],
  context: EvaluationContext,
): CellError {
  if (error.cause !== 'wrongType') {
    return error;
  }
  const textCell = nodes
    .map(node => getReferencedCell(node, context))
    .find(
      cell =>
        cell &&
        context.getValue(cell.rowIndex, cell.columnIndex) === error.subject,
    );
  return textCell
    ? new CellError('textCell', { cellRef: formatCellRef(textCell) })
    : error;
}

export function attributeToDivisor(
  error: CellError,
  divisor: AstNode,
  context: EvaluationContext,
): CellError {
  const divisorCell = getReferencedCell(divisor, context);
  return error.cause === 'divisionByZero' && divisorCell
    ? new CellError('zeroDivisorCell', { cellRef: formatCellRef(divisorCell) })
    : error;
}
