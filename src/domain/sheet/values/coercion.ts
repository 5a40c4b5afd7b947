import { ONE, ZERO } from '../../formula/decimal';
import { MAX_CELL_LENGTH } from '../limits';
import { CellError } from './cellError';
import {
  createNumberValue,
  isCellError,
  isNumberValue,
  type CellValue,
  type NumberValue,
} from './cellValue';
import { formatCellValue } from './formatting';
import { parseBoolean, parseNumericText } from './input';

export type ValidValue = Exclude<CellValue, CellError>;

export const ZERO_VALUE = createNumberValue(ZERO);
const ONE_VALUE = createNumberValue(ONE);

/** Throws `value` when it is an error, so that the error propagates. */
export function requireValid(value: CellValue): ValidValue {
  if (isCellError(value)) {
    throw value;
  }
  return value;
}

/** Blank is 0, TRUE is 1, and text counts when it reads as a number, date or time. */
export function coerceToNumber(value: CellValue): NumberValue {
  if (isNumberValue(value)) {
    return value;
  }
  if (typeof value !== 'string') {
    return requireValid(value) ? ONE_VALUE : ZERO_VALUE;
  }
  const parsed = parseNumericText(value);
  if (!parsed) {
    throw new CellError('wrongType', { subject: value });
  }
  return parsed;
}

export function coerceToText(value: CellValue): string {
  return formatCellValue(requireValid(value));
}

export function coerceToBoolean(value: CellValue): boolean {
  if (typeof value !== 'string') {
    return !coerceToNumber(value).number.isZero();
  }
  const parsed = parseBoolean(value);
  if (parsed === undefined) {
    throw new CellError('wrongType', { subject: value });
  }
  return parsed;
}

export function assertTextLength(length: number): void {
  if (length > MAX_CELL_LENGTH) {
    throw new CellError('textTooLong');
  }
}
