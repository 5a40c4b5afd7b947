import { range as listIndexes } from 'es-toolkit';
import {
  COLUMN_COUNT,
  isSingleCell,
  ROW_COUNT,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import {
  formatReference,
  parseReferencedRange,
  type Reference,
} from '../../formula/reference';
import { tokenizeFormula } from '../../formula/tokenizer';

/** The coordinate that an operation works along. */
export type Axis = keyof CellPosition;

export const GRID_RANGE: CellRange = {
  top: 0,
  left: 0,
  bottom: ROW_COUNT - 1,
  right: COLUMN_COUNT - 1,
};

export function getTopLeft({ top, left }: CellRange): CellPosition {
  return { rowIndex: top, columnIndex: left };
}

export function getBottomRight({ bottom, right }: CellRange): CellPosition {
  return { rowIndex: bottom, columnIndex: right };
}

export function getLength(range: CellRange, axis: Axis): number {
  return getBottomRight(range)[axis] - getTopLeft(range)[axis] + 1;
}

export function movePosition(
  position: CellPosition,
  axis: Axis,
  distance: number,
): CellPosition {
  return { ...position, [axis]: position[axis] + distance };
}

export function getRangeShape(range: CellRange): Reference['shape'] {
  if (getLength(range, 'rowIndex') === ROW_COUNT) {
    return 'columns';
  }
  if (getLength(range, 'columnIndex') === COLUMN_COUNT) {
    return 'rows';
  }
  return isSingleCell(range) ? 'cell' : 'range';
}

export function listRowIndexes({ top, bottom }: CellRange): number[] {
  return listIndexes(top, bottom + 1);
}

export function listColumnIndexes({
  left,
  right,
}: Pick<CellRange, 'left' | 'right'>): number[] {
  return listIndexes(left, right + 1);
}

export function listRows(range: CellRange): CellPosition[][] {
  return listRowIndexes(range).map(rowIndex =>
    listColumnIndexes(range).map(columnIndex => ({ rowIndex, columnIndex })),
  );
}

export function listColumns(range: CellRange): CellPosition[][] {
  return listColumnIndexes(range).map(columnIndex =>
    listRowIndexes(range).map(rowIndex => ({ rowIndex, columnIndex })),
  );
}

/** The sequences of cells in which only `axis` varies. */
export function listLines(range: CellRange, axis: Axis): CellPosition[][] {
  return axis === 'rowIndex' ? listColumns(range) : listRows(range);
}

export function listPositions(range: CellRange): CellPosition[] {
  return listRows(range).flat();
}

export function intersectRanges(
  first: CellRange,
  second: CellRange,
): CellRange | undefined {
  const top = Math.max(first.top, second.top);
  const left = Math.max(first.left, second.left);
  const bottom = Math.min(first.bottom, second.bottom);
  const right = Math.min(first.right, second.right);
  return top <= bottom && left <= right
    ? { top, left, bottom, right }
    : undefined;
}

/** `B2`, `B2:D9`, `B:D` or `2:9`. */
export function formatRange(range: CellRange): string {
  const relative = { isRowAbsolute: false, isColumnAbsolute: false };
  return formatReference({
    shape: getRangeShape(range),
    from: { ...getTopLeft(range), ...relative },
    to: { ...getBottomRight(range), ...relative },
  });
}

export function parseRange(text: string): CellRange | undefined {
  const tokens = tokenizeFormula(text);
  return tokens.length === 1 && tokens[0].type === 'reference'
    ? parseReferencedRange(tokens[0].text)
    : undefined;
}
