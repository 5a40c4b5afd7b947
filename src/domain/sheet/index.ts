export {
  COLUMN_COUNT,
  createRange,
  formatCellRef,
  getColumnName,
  isInGrid,
  isInRange,
  parseCellRef,
  ROW_COUNT,
  type CellPosition,
  type CellRange,
} from '../formula/grid';
export { MAX_NESTING_DEPTH } from '../formula/parser';
export { CsvImportError, explainCsvRefusal } from './csv/csvImportError';
export { exportCsv } from './csv/exportCsv';
export { assertCsvFileSize, importCsv } from './csv/importCsv';
export { createSheetEngine, type SheetEngine } from './engine/sheetEngine';
export {
  FUNCTION_FAMILIES,
  type FunctionFamily,
  type FunctionName,
} from './functions';
export {
  getInputViolation,
  getSheetSizeBytes,
  MAX_CELL_LENGTH,
  MAX_SHEET_SIZE_BYTES,
} from './limits';
export type { CellError } from './values/cellError';
export {
  isCellError,
  isNumberValue,
  type CellValue,
  type NumberValue,
} from './values/cellValue';
export { compareValues } from './values/comparison';
export { explainError } from './values/errorExplanation';
export {
  formatCellValue,
  getDisplayText,
  resolveFormat,
} from './values/formatting';
export { escapeInput, isFormula, parseTypedInput } from './values/input';
