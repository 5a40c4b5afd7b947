import { dropRightWhile, takeRightWhile } from 'es-toolkit';
import {
  createRange,
  formatCellRef,
  isInGrid,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { isNumberValue } from '../values/cellValue';
import {
  readCell,
  writeCells,
  type SheetContent,
  type ValueGetter,
} from './content';
import {
  formatRange,
  getLength,
  listLines,
  listPositions,
  movePosition,
  type Axis,
} from './ranges';
import { EditRefusal } from './refusal';
import { isFilled, trimRange } from './regions';

function isSummable(position: CellPosition, getValue: ValueGetter): boolean {
  const value = getValue(formatCellRef(position));
  return isNumberValue(value) && value.format?.type !== 'date';
}

function findNumbersBefore(
  position: CellPosition,
  axis: Axis,
  getValue: ValueGetter,
): CellRange | undefined {
  const preceding = listPositions(
    createRange({ ...position, [axis]: 0 }, position),
  ).slice(0, -1);
  const numbers = takeRightWhile(
    dropRightWhile(
      preceding,
      candidate => getValue(formatCellRef(candidate)) === null,
    ),
    candidate => isSummable(candidate, getValue),
  );
  return numbers.length > 0
    ? createRange(numbers[0], numbers[numbers.length - 1])
    : undefined;
}

/** The nearest run of numbers above `position`, or else to its left. */
export function suggestSumRange(
  position: CellPosition,
  getValue: ValueGetter,
): CellRange | undefined {
  return (
    findNumbersBefore(position, 'rowIndex', getValue) ??
    findNumbersBefore(position, 'columnIndex', getValue)
  );
}

/** Writes a total under each selected column of numbers, or after a single row. It overwrites nothing. */
export function addTotals(
  content: SheetContent,
  selection: CellRange,
  getValue: ValueGetter,
): SheetContent {
  const range = trimRange(content.cells, selection) ?? selection;
  const axis = getLength(range, 'rowIndex') > 1 ? 'rowIndex' : 'columnIndex';
  const writes = listLines(range, axis)
    .filter(line => line.some(position => isSummable(position, getValue)))
    .map(line => {
      const last = line[line.length - 1];
      const position = movePosition(last, axis, 1);
      return {
        position,
        input: `=SUM(${formatRange(createRange(line[0], last))})`,
        format:
          readCell(content, position).format ?? readCell(content, last).format,
      };
    });
  const isBlocked = writes.some(
    ({ position }) => !isInGrid(position) || isFilled(content.cells, position),
  );
  if (writes.length === 0 || isBlocked) {
    throw new EditRefusal('nothingToSum');
  }
  return writeCells(content, writes);
}
