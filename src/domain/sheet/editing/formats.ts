import { pickBy } from 'es-toolkit';
import type { CellFormat, CellRef } from '../../../types/sheet';
import { formatCellRef, type CellRange } from '../../formula/grid';
import { isNumberValue, type CellValue } from '../values/cellValue';
import { getDisplayText } from '../values/formatting';
import {
  readCell,
  writeCells,
  type SheetContent,
  type ValueGetter,
} from './content';
import { listPositions } from './ranges';

/** A field of `changes` that is undefined or false is removed. */
export function formatCells(
  content: SheetContent,
  range: CellRange,
  changes: CellFormat,
): SheetContent {
  const writes = listPositions(range).map(position => {
    const { input, format } = readCell(content, position);
    const merged = pickBy(
      { ...format, ...changes },
      value => value !== undefined && value !== false,
    );
    return {
      position,
      input,
      format: Object.keys(merged).length > 0 ? merged : undefined,
    };
  });
  return writeCells(content, writes);
}

/** The number of decimal places that a cell shows. */
export function countDecimalPlaces(
  value: CellValue,
  format: CellFormat | undefined,
): number {
  const text = isNumberValue(value) ? getDisplayText(value, format) : '';
  return format?.decimalPlaces ?? /\.(\d+)/.exec(text)?.[1].length ?? 0;
}

/** The cell whose format stands for `range`: its first number, or else its first cell. */
export function findSampleCell(
  range: CellRange,
  getValue: ValueGetter,
): CellRef {
  const cellRefs = listPositions(range).map(formatCellRef);
  return (
    cellRefs.find(cellRef => isNumberValue(getValue(cellRef))) ?? cellRefs[0]
  );
}
