import { i18n } from '../../../i18n';
import type { CellRef } from '../../../types/sheet';
import { formatByteSize } from '../../../utils/formatting';
import { groupThousands } from '../../formula/decimal';
import { COLUMN_COUNT, ROW_COUNT } from '../../formula/grid';
import { MAX_CELL_LENGTH, MAX_SHEET_SIZE_BYTES } from '../limits';

type CsvRefusal =
  | { reason: 'empty' | 'notText' }
  | { reason: 'tooLarge'; sizeBytes: number }
  | { reason: 'tooManyCells'; rowCount: number; columnCount: number }
  | { reason: 'cellTooLong'; cellRef: CellRef; length: number }
  | { reason: 'malformedQuotes'; rowNumber: number };

export class CsvImportError extends Error {
  readonly refusal: CsvRefusal;

  constructor(refusal: CsvRefusal) {
    super(`CSV import refused: ${JSON.stringify(refusal)}`);
    this.name = 'CsvImportError';
    this.refusal = refusal;
  }
}

/** The message for the user, in the UI language. */
export function explainCsvRefusal({ refusal }: CsvImportError): string {
  return i18n.t(`formula.csv.${refusal.reason}`, {
    ...refusal,
    size:
      refusal.reason === 'tooLarge' ? formatByteSize(refusal.sizeBytes) : '',
    maxSize: formatByteSize(MAX_SHEET_SIZE_BYTES),
    maxLength: groupThousands(String(MAX_CELL_LENGTH)),
    maxRowCount: ROW_COUNT,
    maxColumnCount: COLUMN_COUNT,
  });
}
