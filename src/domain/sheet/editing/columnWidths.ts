import { clamp } from 'es-toolkit';
import type { CellRef } from '../../../types/sheet';
import {
  COLUMN_COUNT,
  formatCellRef,
  getColumnName,
  parseCellRef,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { isNumberValue } from '../values/cellValue';
import { getAlignment, getRequiredWidth } from './cellText';
import { updateEntries, type SheetContent, type ValueGetter } from './content';
import { GRID_RANGE, listColumnIndexes, listPositions } from './ranges';
import { isFilled } from './regions';

const DEFAULT_COLUMN_WIDTH = 86;
export const MIN_COLUMN_WIDTH = 44;
export const MAX_COLUMN_WIDTH = 280;

export function getColumnWidth(
  columnWidths: SheetContent['columnWidths'],
  columnIndex: number,
): number {
  return columnWidths[getColumnName(columnIndex)] ?? DEFAULT_COLUMN_WIDTH;
}

function setColumnWidth(
  content: SheetContent,
  columnIndex: number,
  width: number,
): SheetContent {
  const clampedWidth = clamp(
    Math.round(width),
    MIN_COLUMN_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  return {
    ...content,
    columnWidths: updateEntries(content.columnWidths, [
      [
        getColumnName(columnIndex),
        clampedWidth === DEFAULT_COLUMN_WIDTH ? undefined : clampedWidth,
      ],
    ]),
  };
}

export function resizeColumns(
  content: SheetContent,
  range: CellRange,
  width: number,
): SheetContent {
  return listColumnIndexes(range).reduce(
    (resized, columnIndex) => setColumnWidth(resized, columnIndex, width),
    content,
  );
}

/** Gives each column of `range` the width of its widest cell, or the default when it is empty. */
export function fitColumns(
  content: SheetContent,
  range: CellRange,
  getValue: ValueGetter,
): SheetContent {
  return listColumnIndexes(range).reduce((resized, columnIndex) => {
    const widths = listPositions({
      ...GRID_RANGE,
      left: columnIndex,
      right: columnIndex,
    })
      .map(formatCellRef)
      .filter(cellRef => cellRef in content.cells)
      .map(cellRef =>
        getRequiredWidth(getValue(cellRef), content.cellFormats[cellRef]),
      );
    return setColumnWidth(
      resized,
      columnIndex,
      widths.length > 0 ? Math.max(...widths) : DEFAULT_COLUMN_WIDTH,
    );
  }, content);
}

/** Widens each column in which a number of `cellRefs` does not fit. */
export function widenColumns(
  content: SheetContent,
  cellRefs: CellRef[],
  getValue: ValueGetter,
): SheetContent {
  return cellRefs
    .filter(cellRef => isNumberValue(getValue(cellRef)))
    .reduce((resized, cellRef) => {
      const { columnIndex } = parseCellRef(cellRef);
      const width = getRequiredWidth(
        getValue(cellRef),
        content.cellFormats[cellRef],
      );
      return width > getColumnWidth(resized.columnWidths, columnIndex)
        ? setColumnWidth(resized, columnIndex, width)
        : resized;
    }, content);
}

/** The width that a cell's text may use. Left-aligned text runs on over the empty cells after it. */
export function getTextWidth(
  content: SheetContent,
  position: CellPosition,
  getValue: ValueGetter,
): number {
  const cellRef = formatCellRef(position);
  const value = getValue(cellRef);
  const format = content.cellFormats[cellRef];
  const canOverflow =
    typeof value === 'string' && getAlignment(value, format) === 'left';
  const requiredWidth = canOverflow ? getRequiredWidth(value, format) : 0;
  let width = getColumnWidth(content.columnWidths, position.columnIndex);
  for (
    let columnIndex = position.columnIndex + 1;
    columnIndex < COLUMN_COUNT;
    columnIndex += 1
  ) {
    if (
      width >= requiredWidth ||
      isFilled(content.cells, { ...position, columnIndex })
    ) {
      break;
    }
    width += getColumnWidth(content.columnWidths, columnIndex);
  }
  return width;
}
