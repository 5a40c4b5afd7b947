import { range } from 'es-toolkit';
import type { CellValue } from '../values/cellValue';
import {
  createMatrixFromRows,
  isMatrix,
  type Matrix,
  type Operand,
} from '../values/matrix';
import { addElementCount, type EvaluationContext } from './context';

/** Computes an array as tall and as wide as the largest matrices among `operands`. */
export function broadcastOperands(
  operands: Operand[],
  context: EvaluationContext,
  computeElement: (rowIndex: number, columnIndex: number) => CellValue,
): Matrix {
  const matrices = operands.filter(isMatrix);
  const rowIndexes = range(
    Math.max(...matrices.map(matrix => matrix.rowCount)),
  );
  const columnIndexes = range(
    Math.max(...matrices.map(matrix => matrix.columnCount)),
  );
  addElementCount(context, rowIndexes.length * columnIndexes.length);
  return createMatrixFromRows(
    rowIndexes.map(rowIndex =>
      columnIndexes.map(columnIndex => computeElement(rowIndex, columnIndex)),
    ),
  );
}
