import {
  divideDecimals,
  removeResidue,
  type Decimal,
} from '../../formula/decimal';
import { CellError } from './cellError';

export function getQuotient(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) {
    throw new CellError('divisionByZero');
  }
  return divideDecimals(dividend, divisor);
}

export function raiseToPower(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero() && exponent.lte(0)) {
    throw new CellError(exponent.isZero() ? 'invalidNumber' : 'divisionByZero');
  }
  const rounded = removeResidue(exponent);
  return base.toPower(rounded.isInteger() ? rounded : exponent);
}
