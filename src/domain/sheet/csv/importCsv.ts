import { range } from 'es-toolkit';
import Papa from 'papaparse';
import type { Cells } from '../../../types/sheet';
import { decodeText } from '../../../utils/decodeText';
import { COLUMN_COUNT, formatCellRef, ROW_COUNT } from '../../formula/grid';
import {
  getSheetSizeBytes,
  MAX_CELL_LENGTH,
  MAX_SHEET_SIZE_BYTES,
} from '../limits';
import { escapeInput } from '../values/input';
import { CsvImportError } from './csvImportError';
import { convertYearLastDates } from './dateOrder';
import { convertDecimalComma, detectDecimalComma } from './decimalComma';
import { chooseDelimiter, removeDelimiterSpaces } from './delimiter';
import { removeFormulaGuard } from './formulaGuard';
import { getColumnCount, trimTable } from './table';

/** Excel's optional first line, which names the delimiter. */
const DELIMITER_LINE_PATTERN = /^sep=([,;|\t])\n/i;

/** Accounting software writes a negative amount as `24.80-`. */
const TRAILING_MINUS_PATTERN = /^([1-9][\d.,]*|0[.,]\d+)-$/;

type Table = { rows: string[][]; delimiter: string };

function assertByteSize(sizeBytes: number): void {
  if (sizeBytes > MAX_SHEET_SIZE_BYTES) {
    throw new CsvImportError({ reason: 'tooLarge', sizeBytes });
  }
}

function parseTable(fileText: string): Table {
  // Papa Parse takes one kind of line end per file. Fixed-width exports pad with NUL.
  const text = fileText.replace(/\r{0,2}\n|\r/g, '\n').replaceAll('\0', '');
  const delimiter =
    DELIMITER_LINE_PATTERN.exec(text)?.[1] ?? chooseDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(
    removeDelimiterSpaces(text.replace(DELIMITER_LINE_PATTERN, ''), delimiter),
    { delimiter },
  );
  if (errors.length > 0) {
    throw new CsvImportError({
      reason: 'malformedQuotes',
      rowNumber: (errors[0].row ?? 0) + 1,
    });
  }
  return { rows: trimTable(data), delimiter };
}

function assertTableSize(rows: string[][]): void {
  const columnCount = getColumnCount(rows);
  if (columnCount === 0) {
    throw new CsvImportError({ reason: 'empty' });
  }
  if (rows.length > ROW_COUNT || columnCount > COLUMN_COUNT) {
    throw new CsvImportError({
      reason: 'tooManyCells',
      rowCount: rows.length,
      columnCount,
    });
  }
}

/**
 * The fields by column, with numbers and dates as they would be typed. A column's
 * own numbers decide how it reads `1,234`; failing that the file's do, and then its delimiter.
 */
function readColumns({ rows, delimiter }: Table): string[][] {
  const isCommaFile =
    delimiter !== ',' && (detectDecimalComma(rows.flat()) ?? delimiter === ';');
  return range(getColumnCount(rows)).map(columnIndex => {
    const fields = rows.map(row =>
      (row[columnIndex] ?? '').replace(TRAILING_MINUS_PATTERN, '-$1'),
    );
    const hasDecimalComma = detectDecimalComma(fields) ?? isCommaFile;
    return convertYearLastDates(
      hasDecimalComma ? fields.map(convertDecimalComma) : fields,
    );
  });
}

/** Throws a CsvImportError that names the cause. A file is never cut to fit. */
export function importCsv(bytes: Uint8Array): Cells {
  assertByteSize(bytes.length);
  const text = decodeText(bytes);
  if (text === undefined) {
    throw new CsvImportError({ reason: 'notText' });
  }
  const table = parseTable(text);
  assertTableSize(table.rows);
  const cells: Cells = {};
  readColumns(table).forEach((fields, columnIndex) =>
    fields.forEach((field, rowIndex) => {
      const cellRef = formatCellRef({ rowIndex, columnIndex });
      const input = escapeInput(removeFormulaGuard(field));
      if (input.length > MAX_CELL_LENGTH) {
        throw new CsvImportError({
          reason: 'cellTooLong',
          cellRef,
          length: input.length,
        });
      }
      if (input.trim() !== '') {
        cells[cellRef] = input;
      }
    }),
  );
  // Text can grow when it is converted to UTF-8.
  assertByteSize(getSheetSizeBytes(cells));
  return cells;
}
