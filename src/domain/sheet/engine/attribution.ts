import type { AstNode } from '../../formula/ast';
import { formatCellRef } from '../../formula/grid';
import { CellError } from '../values/cellError';
import type { Operand } from '../values/matrix';
import type { EvaluationContext } from './context';

/** An error that arose in the current formula and has no cell at fault yet. */
export function isUnattributedError(
  operand: Operand,
): operand is CellError & { cellRef: undefined } {
  return (
    typeof operand === 'object' &&
    operand?.kind === 'error' &&
    operand.cellRef === undefined
  );
}

/** Attributes a failed coercion to the cell among `nodes` that holds the rejected text. */
export function attributeToTextCell(
  error: CellError,
  nodes: AstNode[],
  context: EvaluationContext,
): CellError {
  if (error.cause === 'wrongType') {
    for (const node of nodes) {
      if (
        node.type === 'cell' &&
        context.getValue(node.position.rowIndex, node.position.columnIndex) ===
          error.subject
      ) {
        return new CellError('textCell', {
          cellRef: formatCellRef(node.position),
        });
      }
    }
  }
  return error;
}

export function attributeToDivisor(
  error: CellError,
  divisor: AstNode,
): CellError {
  return error.cause === 'divisionByZero' && divisor.type === 'cell'
    ? new CellError('zeroDivisorCell', {
        cellRef: formatCellRef(divisor.position),
      })
    : error;
}
