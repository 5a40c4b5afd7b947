import type { Cells } from '../../../types/sheet';
import { formatCellRef, type CellRange } from '../../formula/grid';
import {
  isCellError,
  isNumberValue,
  type CellValue,
} from '../values/cellValue';
import type { ValidValue } from '../values/coercion';
import { compareValues } from '../values/comparison';
import {
  readCell,
  writeCells,
  type SheetContent,
  type ValueGetter,
} from './content';
import { getLength, getRangeShape, getTopLeft, listRows } from './ranges';
import { shiftReferences } from './references';
import { expandRange, findTable, trimRange } from './regions';

type SortOptions = {
  columnIndex: number;
  isDescending: boolean;
  hasHeader: boolean;
};

/**
 * A cell, a row or a whole column stands for its table. Cells of one column are widened
 * to the table's columns, so that sorting never separates the cells of a row.
 */
export function getSortRange(cells: Cells, selection: CellRange): CellRange {
  const filledRange = trimRange(cells, selection) ?? selection;
  const isOneColumn = getLength(selection, 'columnIndex') === 1;
  if (
    getLength(selection, 'rowIndex') === 1 ||
    (isOneColumn && getRangeShape(selection) === 'columns')
  ) {
    return findTable(cells, getTopLeft(filledRange));
  }
  const { left, right } = isOneColumn
    ? expandRange(cells, filledRange)
    : filledRange;
  return { ...filledRange, left, right };
}

/** A header has no numbers, and is frozen, bold or followed by a row with numbers. */
export function detectHeader(
  content: SheetContent,
  range: CellRange,
  getValue: ValueGetter,
): boolean {
  const [firstRow, secondRow] = listRows({
    ...range,
    bottom: range.top + 1,
  }).map(row => row.map(formatCellRef));
  return (
    !firstRow.map(getValue).some(isNumberValue) &&
    (range.top < content.frozenRowCount ||
      firstRow.some(cellRef => content.cellFormats[cellRef]?.isBold) ||
      secondRow.map(getValue).some(isNumberValue))
  );
}

/** Text is in dictionary order: é sorts with e, and katakana with hiragana. */
function compareAscending(first: ValidValue, second: ValidValue): number {
  return typeof first === 'string' && typeof second === 'string'
    ? first.localeCompare(second, 'ja')
    : compareValues(first, second);
}

/** Blanks and errors come last in both directions. */
function compareKeys(
  first: CellValue,
  second: CellValue,
  isDescending: boolean,
): number {
  const isFirstMissing = first === null || first === '' || isCellError(first);
  const isSecondMissing =
    second === null || second === '' || isCellError(second);
  if (isFirstMissing || isSecondMissing) {
    return Number(isFirstMissing) - Number(isSecondMissing);
  }
  return isDescending
    ? compareAscending(second, first)
    : compareAscending(first, second);
}

/** As in Excel, a formula moves as a copy would. Equal rows keep their order. */
export function sortRows(
  content: SheetContent,
  range: CellRange,
  { columnIndex, isDescending, hasHeader }: SortOptions,
  getValue: ValueGetter,
): SheetContent {
  const top = hasHeader ? range.top + 1 : range.top;
  const sortedRows = listRows({ ...range, top })
    .map((positions, index) => ({
      positions,
      index,
      key: getValue(formatCellRef({ rowIndex: top + index, columnIndex })),
    }))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key, isDescending) ||
        first.index - second.index,
    );
  const writes = sortedRows.flatMap(({ positions }, rowOffset) =>
    positions.map(source => {
      const position = { ...source, rowIndex: top + rowOffset };
      const { input, format } = readCell(content, source);
      return {
        position,
        format,
        input: shiftReferences(input, source, position),
      };
    }),
  );
  return writeCells(content, writes);
}
