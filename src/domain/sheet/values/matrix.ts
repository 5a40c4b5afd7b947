import { range } from 'es-toolkit';
import type { Aggregate, Reducer } from './aggregate';
import { CellError } from './cellError';
import type { CellValue } from './cellValue';

type MatrixSize = { rowCount: number; columnCount: number };

/** A range of the sheet, or an array that a formula computed. */
export type Matrix = MatrixSize & {
  kind: 'matrix';
  getValue(rowIndex: number, columnIndex: number): CellValue;
  /** On a range of the sheet: aggregates it from cached partial results. */
  aggregate?(reduce: Reducer): Aggregate;
};

/** What an expression evaluates to. */
export type Operand = CellValue | Matrix;

export function isMatrix(operand: Operand): operand is Matrix {
  return (operand as Matrix | null)?.kind === 'matrix';
}

export function createMatrix(
  rowCount: number,
  columnCount: number,
  getValue: Matrix['getValue'],
): Matrix {
  return { kind: 'matrix', rowCount, columnCount, getValue };
}

export function createMatrixFromRows(rows: CellValue[][]): Matrix {
  return createMatrix(
    rows.length,
    rows[0].length,
    (rowIndex, columnIndex) => rows[rowIndex][columnIndex],
  );
}

/** Calls `computeElement` once for each element. A matrix does not nest, so it gives its first value. */
export function computeMatrix(
  { rowCount, columnCount }: MatrixSize,
  computeElement: (rowIndex: number, columnIndex: number) => Operand,
): Matrix {
  const columnIndexes = range(columnCount);
  return createMatrixFromRows(
    range(rowCount).map(rowIndex =>
      columnIndexes.map(columnIndex =>
        getElement(computeElement(rowIndex, columnIndex), 0, 0),
      ),
    ),
  );
}

export function countElements(operand: Operand): number {
  return isMatrix(operand) ? operand.rowCount * operand.columnCount : 1;
}

/** Row by row. */
export function listValues(operand: Operand): CellValue[] {
  if (!isMatrix(operand)) {
    return [operand];
  }
  const values: CellValue[] = [];
  for (let rowIndex = 0; rowIndex < operand.rowCount; rowIndex += 1) {
    for (
      let columnIndex = 0;
      columnIndex < operand.columnCount;
      columnIndex += 1
    ) {
      values.push(operand.getValue(rowIndex, columnIndex));
    }
  }
  return values;
}

/** A result does not spill into the neighbouring cells. */
export function requireSingleValue(matrix: Matrix): CellValue {
  if (countElements(matrix) > 1) {
    throw new CellError('multipleValues');
  }
  return matrix.getValue(0, 0);
}

/** As tall and as wide as the largest matrices among `operands`. */
export function getBroadcastSize(operands: Operand[]): MatrixSize {
  const matrices = operands.filter(isMatrix);
  return {
    rowCount: Math.max(...matrices.map(matrix => matrix.rowCount)),
    columnCount: Math.max(...matrices.map(matrix => matrix.columnCount)),
  };
}

/** Broadcasts as Excel does: a single value, row or column repeats, and a missing element is #N/A. */
export function getElement(
  operand: Operand,
  rowIndex: number,
  columnIndex: number,
): CellValue {
  if (!isMatrix(operand)) {
    return operand;
  }
  const row = operand.rowCount === 1 ? 0 : rowIndex;
  const column = operand.columnCount === 1 ? 0 : columnIndex;
  return row < operand.rowCount && column < operand.columnCount
    ? operand.getValue(row, column)
    : new CellError('missingElement');
}

export function assertSameSize([first, ...others]: MatrixSize[]): void {
  if (
    others.some(
      ({ rowCount, columnCount }) =>
        rowCount !== first.rowCount || columnCount !== first.columnCount,
    )
  ) {
    throw new CellError('sizeMismatch');
  }
}
