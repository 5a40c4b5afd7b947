import { Decimal, groupThousands, removeResidue } from '../formula/decimal';

const DISPLAY_DIGIT_COUNT = 12;
const MIN_PLAIN_EXPONENT = -9;

/** `result` to 12 significant digits, in a form that other apps read. It is never `-0`. */
export function roundResult(result: string): string {
  const value = removeResidue(new Decimal(result)).toSignificantDigits(
    DISPLAY_DIGIT_COUNT,
  );
  const isPlain =
    value.e >= MIN_PLAIN_EXPONENT && value.e < DISPLAY_DIGIT_COUNT;
  return isPlain ? value.toFixed() : value.toExponential();
}

export function formatResult(result: string): string {
  return groupThousands(roundResult(result)).replace(/^-/, '−');
}
