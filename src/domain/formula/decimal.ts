import DecimalJs from 'decimal.js';
import { memoizeWeakly } from '../../utils/memoizeWeakly';

/** The significant digits that arithmetic keeps. */
const PRECISION = 28;

/** The digits after these are guard digits, which absorb the rounding error of division. */
export const RELIABLE_DIGIT_COUNT = 18;

const MAX_EXPONENT = 308;

export type Decimal = DecimalJs;

export type RoundingMode = DecimalJs.Rounding;

export const Decimal = DecimalJs.clone({
  precision: PRECISION,
  rounding: DecimalJs.ROUND_HALF_UP,
  modulo: DecimalJs.ROUND_FLOOR,
  minE: -MAX_EXPONENT,
});

export const ZERO = new Decimal(0);
export const ONE = new Decimal(1);

const MAX_MAGNITUDE = new Decimal(`1e${MAX_EXPONENT}`);

const MAX_CACHED_LITERAL_COUNT = 1000;

/** Filled formulas repeat their constants, and parsing one costs as much as three additions. */
const literalCache = new Map<string, Decimal>();

/** decimal.js divides several times faster by an integer of at most this many digits. */
const SHORT_DIVISOR_DIGIT_COUNT = 7;

/** `literal` must be validated first: decimal.js also accepts `0x10` and `Infinity`. */
export function parseDecimal(literal: string): Decimal {
  let value = literalCache.get(literal);
  if (!value) {
    if (literalCache.size === MAX_CACHED_LITERAL_COUNT) {
      literalCache.clear();
    }
    const exact = new Decimal(literal);
    value = literal.length > PRECISION ? exact.toSignificantDigits() : exact;
    literalCache.set(literal, value);
  }
  return value;
}

/** False for NaN, an infinity and a magnitude past 1e308. */
export function isRepresentable(value: Decimal): boolean {
  return value.e < MAX_EXPONENT || value.abs().lte(MAX_MAGNITUDE);
}

/** Drops the guard digits, so that 1/3*3 is 1. Call it before rounding or comparing. */
export function removeResidue(value: Decimal): Decimal {
  return value.precision() > RELIABLE_DIGIT_COUNT
    ? value.toSignificantDigits(RELIABLE_DIGIT_COUNT)
    : value;
}

/** Returns 0 when the operands cancelled and `result` consists of guard digits only. */
function snapToZero(result: Decimal, left: Decimal, right: Decimal): Decimal {
  const cancelledExponent = result.e + RELIABLE_DIGIT_COUNT;
  return cancelledExponent < left.e && cancelledExponent < right.e
    ? ZERO
    : result;
}

export function addDecimals(left: Decimal, right: Decimal): Decimal {
  return snapToZero(left.plus(right), left, right);
}

export function subtractDecimals(left: Decimal, right: Decimal): Decimal {
  return snapToZero(left.minus(right), left, right);
}

/**
 * Computes 1/1.07 as 100/107, once for all the cells that divide by the same constant or
 * cell. Returns null for an integer or a long `divisor`, where that gains nothing.
 */
const getReciprocal = memoizeWeakly((divisor: Decimal): Decimal | null => {
  if (divisor.isInteger() || divisor.precision() > SHORT_DIVISOR_DIGIT_COUNT) {
    return null;
  }
  const scale = parseDecimal(`1e${divisor.decimalPlaces()}`);
  return scale.dividedBy(divisor.times(scale));
});

/** Avoids long division for a divisor such as 1.07, at the cost of the last guard digit. */
export function divideDecimals(dividend: Decimal, divisor: Decimal): Decimal {
  const reciprocal = getReciprocal(divisor);
  return reciprocal ? dividend.times(reciprocal) : dividend.dividedBy(divisor);
}

/** Unlike `compareDecimals`, it compares the guard digits too. */
export function areDecimalsIdentical(left: Decimal, right: Decimal): boolean {
  // The last digits usually differ, which spares the copy that `equals` makes.
  return (
    left.d[left.d.length - 1] === right.d[right.d.length - 1] &&
    left.equals(right)
  );
}

export function compareDecimals(left: Decimal, right: Decimal): number {
  return removeResidue(left).comparedTo(removeResidue(right));
}

/** A negative `decimalPlaces` rounds to tens, hundreds and so on. */
export function roundDecimal(
  value: Decimal,
  decimalPlaces: number,
  mode: RoundingMode = Decimal.ROUND_HALF_UP,
): Decimal {
  const digitCount = Math.min(
    Math.abs(decimalPlaces),
    MAX_EXPONENT + PRECISION,
  );
  return decimalPlaces >= 0
    ? removeResidue(value).toDecimalPlaces(digitCount, mode)
    : removeResidue(value).toNearest(`1e${digitCount}`, mode);
}

/** Inserts thousands separators into the first run of digits in `text`. */
export function groupThousands(text: string): string {
  return text.replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
