import moment from 'moment';
import type { CellFormat } from '../../../types/sheet';
import {
  groupThousands,
  removeResidue,
  roundDecimal,
  type Decimal,
} from '../../formula/decimal';
import {
  isCellError,
  isNumberValue,
  type CellValue,
  type NumberFormat,
  type NumberValue,
} from './cellValue';
import {
  convertDaysToSeconds,
  getUtcDate,
  isValidSerial,
  SECONDS_PER_DAY,
} from './serialDate';

export const SIGNIFICANT_DIGIT_COUNT = 15;

/** Outside these exponents, a number without fixed decimals is in scientific notation. */
const MIN_PLAIN_EXPONENT = -10;
const MAX_PLAIN_EXPONENT = 20;

const DEFAULT_DATE_PATTERN = 'YYYY/M/D';
const DEFAULT_TIME_PATTERN = 'H:mm';
const DEFAULT_CURRENCY_SYMBOL = '¥';

function getCurrencyDecimalPlaces(symbol = DEFAULT_CURRENCY_SYMBOL): number {
  return /[¥円]/.test(symbol) ? 0 : 2;
}

function formatDigits(number: Decimal, decimalPlaces?: number): string {
  if (decimalPlaces !== undefined && number.e <= MAX_PLAIN_EXPONENT) {
    return roundDecimal(number, decimalPlaces).toFixed(decimalPlaces);
  }
  const rounded = number.toSignificantDigits(SIGNIFICANT_DIGIT_COUNT);
  return rounded.e < MIN_PLAIN_EXPONENT || rounded.e > MAX_PLAIN_EXPONENT
    ? rounded.toExponential().toUpperCase()
    : rounded.toFixed();
}

function formatCurrency(number: Decimal, format: NumberFormat): string {
  const symbol = format.currencySymbol ?? DEFAULT_CURRENCY_SYMBOL;
  const amount = groupThousands(
    formatDigits(
      number,
      format.decimalPlaces ?? getCurrencyDecimalPlaces(symbol),
    ),
  );
  if (format.isSymbolTrailing) {
    return amount + symbol;
  }
  return amount.startsWith('-')
    ? `-${symbol}${amount.slice(1)}`
    : symbol + amount;
}

/** A number that is no date in the years 1900 to 9999 stays a number. */
function formatDateTime(days: Decimal, pattern: string): string {
  const seconds = convertDaysToSeconds(days);
  const serial = Math.floor(seconds / SECONDS_PER_DAY);
  return isValidSerial(serial)
    ? moment
        .utc(getUtcDate(serial))
        .add(seconds % SECONDS_PER_DAY, 'seconds')
        .locale('en')
        .format(pattern)
    : formatDigits(days);
}

function formatDuration(days: Decimal, { timePattern }: NumberFormat): string {
  const signedSeconds = convertDaysToSeconds(days);
  if (!Number.isSafeInteger(signedSeconds)) {
    return formatDigits(days);
  }
  const seconds = Math.abs(signedSeconds);
  const remainder = moment
    .unix(seconds % 3600)
    .utc()
    .format(timePattern?.includes('ss') ? 'mm:ss' : 'mm');
  return `${signedSeconds < 0 ? '-' : ''}${Math.floor(seconds / 3600)}:${remainder}`;
}

function formatNumber(number: Decimal, format: NumberFormat): string {
  const {
    decimalPlaces,
    datePattern = DEFAULT_DATE_PATTERN,
    timePattern,
  } = format;
  switch (format.type) {
    case 'number':
      return groupThousands(formatDigits(number, decimalPlaces));
    case 'currency':
      return formatCurrency(number, format);
    case 'percent':
      return `${formatDigits(number.times(100), decimalPlaces)}%`;
    case 'date':
      return formatDateTime(
        number,
        timePattern ? `${datePattern} ${timePattern}` : datePattern,
      );
    case 'time':
      return formatDateTime(number, timePattern ?? DEFAULT_TIME_PATTERN);
    case 'duration':
      return formatDuration(number, format);
    default:
      return formatDigits(number, decimalPlaces);
  }
}

/** Applies `format` alone. Without one, a number has 15 significant digits and no grouping. */
export function formatCellValue(
  value: CellValue,
  format: CellFormat & NumberFormat = {},
): string {
  if (isNumberValue(value)) {
    return formatNumber(value.number, format);
  }
  if (isCellError(value)) {
    return value.code;
  }
  return typeof value === 'boolean'
    ? String(value).toUpperCase()
    : (value ?? '');
}

/** Widens an inherited format that would mislead: 42:30 as 18:30, or $2.50 as $3. */
function getInheritedFormat({
  number,
  format = {},
}: NumberValue): NumberFormat {
  if (format.type === 'time' && !removeResidue(number).floor().isZero()) {
    return { ...format, type: 'duration' };
  }
  if (
    format.type === 'currency' &&
    format.decimalPlaces !== undefined &&
    !removeResidue(number).isInteger()
  ) {
    return {
      ...format,
      decimalPlaces: Math.max(
        format.decimalPlaces,
        getCurrencyDecimalPlaces(format.currencySymbol),
      ),
    };
  }
  return format;
}

/** The format that `value` is shown in: what `cellFormat` sets, over what was typed or inherited. */
export function resolveFormat(
  value: CellValue,
  cellFormat: CellFormat = {},
): CellFormat & NumberFormat {
  const inherited = isNumberValue(value) ? getInheritedFormat(value) : {};
  const { type, decimalPlaces, currencySymbol } = cellFormat;
  switch (type) {
    case undefined:
      return {
        ...cellFormat,
        ...inherited,
        decimalPlaces: decimalPlaces ?? inherited.decimalPlaces,
      };
    case 'currency':
      return currencySymbol
        ? cellFormat
        : {
            ...cellFormat,
            currencySymbol: inherited.currencySymbol,
            isSymbolTrailing: inherited.isSymbolTrailing,
          };
    case 'date':
      return { ...cellFormat, datePattern: inherited.datePattern };
    case 'time':
    case 'duration':
      return { ...cellFormat, timePattern: inherited.timePattern };
    default:
      return cellFormat;
  }
}

/** The text that a cell shows. */
export function getDisplayText(
  value: CellValue,
  cellFormat?: CellFormat,
): string {
  return formatCellValue(value, resolveFormat(value, cellFormat));
}
