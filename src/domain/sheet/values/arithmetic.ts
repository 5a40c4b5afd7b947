import {
  Decimal,
  divideDecimals,
  ONE,
  removeResidue,
} from '../../formula/decimal';
import { CellError } from './cellError';

const FLOAT_DIGIT_COUNT = 15;
const MAX_ROOT_DEGREE = 1000;

export function getQuotient(dividend: Decimal, divisor: Decimal): Decimal {
  if (divisor.isZero()) {
    throw new CellError('divisionByZero');
  }
  return divideDecimals(dividend, divisor);
}

/** One Newton step doubles the correct digits of `estimate`, so that the root's power is `radicand` again. */
function refineRoot(
  estimate: Decimal,
  radicand: Decimal,
  degree: Decimal,
): Decimal {
  const lowerDegree = degree.minus(1);
  return radicand
    .dividedBy(estimate.toPower(lowerDegree))
    .plus(estimate.times(lowerDegree))
    .dividedBy(degree);
}

/** Uses floating point, as Excel does: decimal.js takes milliseconds for each fractional power. */
function raiseToFractionalPower(base: Decimal, exponent: Decimal): Decimal {
  const estimate = new Decimal(base.toNumber() ** exponent.toNumber());
  const degree = removeResidue(ONE.dividedBy(exponent));
  const isRoot =
    degree.isInteger() && degree.gt(1) && degree.lte(MAX_ROOT_DEGREE);
  return isRoot && estimate.gt(0)
    ? refineRoot(estimate, base, degree)
    : estimate.toSignificantDigits(FLOAT_DIGIT_COUNT);
}

export function raiseToPower(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero() && exponent.lte(0)) {
    throw new CellError(exponent.isZero() ? 'invalidNumber' : 'divisionByZero');
  }
  const rounded = removeResidue(exponent);
  return rounded.isInteger()
    ? base.toPower(rounded)
    : raiseToFractionalPower(base, exponent);
}

export function getSquareRoot(radicand: Decimal): Decimal {
  return raiseToFractionalPower(radicand, new Decimal(0.5));
}
