import { isRepresentable, parseDecimal } from '../../formula/decimal';
import {
  createNumberValue,
  type NumberFormat,
  type NumberValue,
} from './cellValue';

const NUMBER_PATTERN = new RegExp(
  [
    '^([+-]?)', // sign
    '(?:([¥$€£])\\s?(-?))?', // currency symbol, and a sign after it
    '([1-9]\\d{0,2}(?:,\\d{3})+|\\d*)', // integer part
    '(?:\\.(\\d*))?', // fraction
    '([Ee][+-]?\\d+)?', // exponent
    '(\\s?[%円€])?$', // unit
  ].join(''),
);

/** An accountant's negative amount. `(1)` is more often a list label, so digits alone do not match. */
const PARENTHESIZED_PATTERN = /^\((?!\d+\))(.+)\)$/;

function getTypedFormat(
  symbol: string,
  integer: string,
  unit: string,
): NumberFormat {
  if (symbol) {
    return { type: 'currency', currencySymbol: symbol };
  }
  if (unit.endsWith('%')) {
    return { type: 'percent' };
  }
  if (unit) {
    return { type: 'currency', currencySymbol: unit, isSymbolTrailing: true };
  }
  return integer.includes(',') ? { type: 'number' } : {};
}

export function parseNumber(text: string): NumberValue | undefined {
  const match = NUMBER_PATTERN.exec(text.replace(PARENTHESIZED_PATTERN, '-$1'));
  if (!match) {
    return undefined;
  }
  const [
    ,
    outerSign,
    symbol = '',
    innerSign = '',
    integer,
    fraction = '',
    exponent = '',
    unit = '',
  ] = match;
  const sign = outerSign + innerSign;
  if (integer + fraction === '' || sign.length > 1 || (symbol && unit)) {
    return undefined;
  }
  const digits = integer.replace(/,/g, '');
  const number = parseDecimal(`${sign}${digits}.${fraction}${exponent}`);
  if (!isRepresentable(number)) {
    return undefined;
  }
  const format = getTypedFormat(symbol, integer, unit);
  return createNumberValue(
    format.type === 'percent' ? number.dividedBy(100) : number,
    exponent ? format : { ...format, decimalPlaces: fraction.length },
  );
}
