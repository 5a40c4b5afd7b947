import { isEqual } from 'es-toolkit';
import type { Cells } from '../../../types/sheet';
import {
  createRange,
  formatCellRef,
  isInGrid,
  parseCellRef,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { listPositions } from './ranges';
import { listReferences } from './references';

export function isFilled(cells: Cells, position: CellPosition): boolean {
  return formatCellRef(position) in cells;
}

/** The number of rows up to the last one with input. */
export function countUsedRows(cells: Cells): number {
  return Object.keys(cells)
    .map(parseCellRef)
    .filter(isInGrid)
    .reduce((count, { rowIndex }) => Math.max(count, rowIndex + 1), 0);
}

/** The smallest range with all the input of `range`, or undefined when it is empty. */
export function trimRange(
  cells: Cells,
  range: CellRange,
): CellRange | undefined {
  const positions = listPositions(range).filter(position =>
    isFilled(cells, position),
  );
  if (positions.length === 0) {
    return undefined;
  }
  const columnIndexes = positions.map(position => position.columnIndex);
  return {
    top: positions[0].rowIndex,
    left: Math.min(...columnIndexes),
    bottom: positions[positions.length - 1].rowIndex,
    right: Math.max(...columnIndexes),
  };
}

/** Grows `range` until empty cells surround it. */
export function expandRange(cells: Cells, range: CellRange): CellRange {
  function hasInput(edge: Partial<CellRange>): boolean {
    return listPositions({ ...range, ...edge }).some(position =>
      isFilled(cells, position),
    );
  }

  const { top, left, bottom, right } = range;
  const expanded = {
    top: hasInput({ top: top - 1, bottom: top - 1 }) ? top - 1 : top,
    left:
      left > 0 && hasInput({ left: left - 1, right: left - 1 })
        ? left - 1
        : left,
    bottom: hasInput({ top: bottom + 1, bottom: bottom + 1 })
      ? bottom + 1
      : bottom,
    right: hasInput({ left: right + 1, right: right + 1 }) ? right + 1 : right,
  };
  return isEqual(expanded, range) ? range : expandRange(cells, expanded);
}

/** Whether the cell aggregates several cells above it in its own column. */
function isTotalCell(cells: Cells, position: CellPosition): boolean {
  return listReferences(cells[formatCellRef(position)] ?? '').some(
    ({ range }) =>
      range.left === position.columnIndex &&
      range.top < range.bottom &&
      range.bottom < position.rowIndex,
  );
}

/** The block of adjacent input around `position`, down to its row of totals, which is excluded. */
export function findTable(cells: Cells, position: CellPosition): CellRange {
  const expanded = expandRange(cells, createRange(position));
  const block = trimRange(cells, expanded) ?? expanded;
  const total = listPositions({ ...block, top: block.top + 1 }).find(
    candidate => isTotalCell(cells, candidate),
  );
  return total ? { ...block, bottom: total.rowIndex - 1 } : block;
}
