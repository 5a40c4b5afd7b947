import { range } from 'es-toolkit';
import Papa from 'papaparse';
import type { CellFormat, CellFormats } from '../../../types/sheet';
import { COLUMN_COUNT, formatCellRef, ROW_COUNT } from '../../formula/grid';
import type { SheetEngine } from '../engine/sheetEngine';
import { isNumberValue, type CellValue } from '../values/cellValue';
import { formatCellValue, resolveFormat } from '../values/formatting';
import { addFormulaGuard } from './formulaGuard';
import { getColumnCount, trimTable } from './table';

/** Numbers are unrounded and dates are in ISO order, so that any program in any locale reads them. */
function formatField(value: CellValue, cellFormat?: CellFormat): string {
  if (!isNumberValue(value)) {
    return addFormulaGuard(formatCellValue(value));
  }
  const { type, timePattern } = resolveFormat(value, cellFormat);
  if (type === undefined || type === 'number' || type === 'currency') {
    // Fixed decimals keep every digit of a typed number of more than 15 digits.
    return formatCellValue(
      value,
      value.number.isInteger() ? { decimalPlaces: 0 } : {},
    );
  }
  return formatCellValue(value, {
    type,
    datePattern: 'YYYY-MM-DD',
    timePattern,
  });
}

/** The computed values, after a BOM that makes Excel read the file as UTF-8. */
export function exportCsv(
  engine: Pick<SheetEngine, 'getValue'>,
  cellFormats: CellFormats = {},
): string {
  const grid = range(ROW_COUNT).map(rowIndex =>
    range(COLUMN_COUNT).map(columnIndex => {
      const cellRef = formatCellRef({ rowIndex, columnIndex });
      return formatField(engine.getValue(cellRef), cellFormats[cellRef]);
    }),
  );
  const usedRows = trimTable(grid);
  const columnCount = getColumnCount(usedRows);
  const rows = grid
    .slice(0, usedRows.length)
    .map(fields => fields.slice(0, columnCount));
  // Where the list separator is a semicolon, Excel would start a new cell inside an unquoted field.
  const needsQuotes = (field: string): boolean => /[;\t]/.test(field);
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: needsQuotes });
}
