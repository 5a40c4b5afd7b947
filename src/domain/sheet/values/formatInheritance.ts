import type { NumberFormat, NumberValue } from './cellValue';

type InheritedFormat = NumberFormat | undefined;

const GROUPED_FORMAT: NumberFormat = { type: 'number' };
const PERCENT_FORMAT: NumberFormat = { type: 'percent' };

const HOURS_PER_DAY = 24;

/** The format of a result computed from a value in `format`. Only money keeps its decimal places. */
export function deriveFormat(format: InheritedFormat): InheritedFormat {
  switch (format?.type) {
    case undefined:
      return undefined;
    case 'number':
      return GROUPED_FORMAT;
    case 'percent':
      return PERCENT_FORMAT;
    default:
      return format;
  }
}

function findFormat(
  type: NumberFormat['type'],
  left: NumberValue,
  right: NumberValue,
): InheritedFormat {
  if (left.format?.type === type) {
    return deriveFormat(left.format);
  }
  return right.format?.type === type ? deriveFormat(right.format) : undefined;
}

function areBothOfType(
  type: NumberFormat['type'],
  left: NumberValue,
  right: NumberValue,
): boolean {
  return left.format?.type === type && right.format?.type === type;
}

export function getSumFormat(
  left: NumberValue,
  right: NumberValue,
): InheritedFormat {
  const date = findFormat('date', left, right);
  const time = findFormat('time', left, right);
  if (date) {
    // The difference of two dates is a number of days.
    return areBothOfType('date', left, right)
      ? undefined
      : { ...time, ...date };
  }
  if (areBothOfType('percent', left, right)) {
    return PERCENT_FORMAT;
  }
  return (
    findFormat('currency', left, right) ??
    time ??
    findFormat('number', left, right)
  );
}

export function getProductFormat(
  left: NumberValue,
  right: NumberValue,
): InheritedFormat {
  const amount =
    findFormat('currency', left, right) ?? findFormat('number', left, right);
  const time = findFormat('time', left, right);
  if (amount || !time) {
    return amount;
  }
  const factor = left.format === time ? right.number : left.number;
  // A multiple of 24 converts the time to hours, minutes or pay, as in `1200*24*A1`.
  const isConversion =
    !factor.isZero() && factor.modulo(HOURS_PER_DAY).isZero();
  return isConversion ? undefined : time;
}

/** A plain bound takes the format of the money or time that it limits, as in `MAX(0,A1-"8:00")`. */
export function inheritUnit(
  extreme: NumberValue,
  other: NumberValue,
): NumberValue {
  const type = other.format?.type;
  return (type === 'currency' || type === 'time') && !extreme.format?.type
    ? { ...extreme, format: other.format }
    : extreme;
}

export function getQuotientFormat(
  dividend: NumberValue,
  divisor: NumberValue,
): InheritedFormat {
  const type = dividend.format?.type;
  const isRatio = type !== 'number' && type === divisor.format?.type;
  return isRatio || type === 'date' ? undefined : deriveFormat(dividend.format);
}
