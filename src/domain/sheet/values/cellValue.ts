import { isEqual } from 'es-toolkit';
import type { CellFormat } from '../../../types/sheet';
import {
  areDecimalsIdentical,
  isRepresentable,
  type Decimal,
} from '../../formula/decimal';
import { CellError } from './cellError';

export type NumberFormat = Pick<
  CellFormat,
  'type' | 'decimalPlaces' | 'currencySymbol'
> & {
  /** As in `500円`. */
  isSymbolTrailing?: boolean;
  /** Moment patterns. A date with a time has both. */
  datePattern?: string;
  timePattern?: string;
};

/** A date is a number of days, and a time is a fraction of a day. */
export type NumberValue = {
  kind: 'number';
  number: Decimal;
  /** The format that was typed, or that a formula inherits from its operands. */
  format: NumberFormat | undefined;
};

/** A blank cell is null. */
export type CellValue = NumberValue | string | boolean | CellError | null;

export function isNumberValue(value: CellValue): value is NumberValue {
  return (value as NumberValue | null)?.kind === 'number';
}

export function isCellError(value: CellValue): value is CellError {
  return (value as CellError | null)?.kind === 'error';
}

/** Throws #NUM when `number` is NaN or too large. */
export function createNumberValue(
  number: Decimal,
  format?: NumberFormat,
): NumberValue {
  if (!isRepresentable(number)) {
    throw new CellError(number.isNaN() ? 'invalidNumber' : 'overflow');
  }
  return { kind: 'number', number, format };
}

/** Stricter than the `=` operator: letter case, format and the cause of an error count. */
export function areValuesIdentical(left: CellValue, right: CellValue): boolean {
  if (isNumberValue(left) && isNumberValue(right)) {
    return (
      areDecimalsIdentical(left.number, right.number) &&
      isEqual(left.format, right.format)
    );
  }
  return left === right || (isCellError(left) && isEqual(left, right));
}
