import type { CellRef } from '../../types/sheet';

export const COLUMN_COUNT = 26;
export const ROW_COUNT = 100;

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const FIRST_LETTER_CODE = LETTERS.charCodeAt(0);

/** Zero-based. */
export type CellPosition = { rowIndex: number; columnIndex: number };

/** Zero-based row and column indexes, all inclusive. */
export type CellRange = {
  top: number;
  left: number;
  bottom: number;
  right: number;
};

/** 0 is `A` and 26 is `AA`. */
export function getColumnName(columnIndex: number): string {
  const prefixIndex = Math.floor(columnIndex / LETTERS.length) - 1;
  const letter = LETTERS[columnIndex % LETTERS.length];
  return prefixIndex < 0 ? letter : getColumnName(prefixIndex) + letter;
}

/** `columnName` is in upper case. */
export function getColumnIndex(columnName: string): number {
  let columnNumber = 0;
  for (let index = 0; index < columnName.length; index += 1) {
    columnNumber =
      columnNumber * LETTERS.length +
      columnName.charCodeAt(index) -
      FIRST_LETTER_CODE +
      1;
  }
  return columnNumber - 1;
}

export function formatCellRef({
  rowIndex,
  columnIndex,
}: CellPosition): CellRef {
  return getColumnName(columnIndex) + (rowIndex + 1);
}

/** The result of a malformed `cellRef` fails `isInGrid`. */
export function parseCellRef(cellRef: CellRef): CellPosition {
  return {
    rowIndex: Number(cellRef.slice(1)) - 1,
    columnIndex: cellRef.charCodeAt(0) - FIRST_LETTER_CODE,
  };
}

export function isInGrid({ rowIndex, columnIndex }: CellPosition): boolean {
  return (
    rowIndex >= 0 &&
    rowIndex < ROW_COUNT &&
    columnIndex >= 0 &&
    columnIndex < COLUMN_COUNT
  );
}

/** The range between two opposite corners, given in any order. */
export function createRange(from: CellPosition, to = from): CellRange {
  return {
    top: Math.min(from.rowIndex, to.rowIndex),
    left: Math.min(from.columnIndex, to.columnIndex),
    bottom: Math.max(from.rowIndex, to.rowIndex),
    right: Math.max(from.columnIndex, to.columnIndex),
  };
}

export function isSingleCell({ top, left, bottom, right }: CellRange): boolean {
  return top === bottom && left === right;
}

export function isInRange(
  { rowIndex, columnIndex }: CellPosition,
  { top, left, bottom, right }: CellRange,
): boolean {
  return (
    rowIndex >= top &&
    rowIndex <= bottom &&
    columnIndex >= left &&
    columnIndex <= right
  );
}
