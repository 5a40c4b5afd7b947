import type { ComparisonOperator } from '../../formula/ast';
import { compareDecimals } from '../../formula/decimal';
import { isNumberValue } from './cellValue';
import { ZERO_VALUE, type ValidValue } from './coercion';

/** Excel's order of types, by `typeof`: numbers, then text, then Booleans. */
const TYPE_ORDER = ['object', 'string', 'boolean'];

/** Whether each operator holds for a result of `compareValues`. */
export const ORDER_TESTS: Record<
  ComparisonOperator,
  (order: number) => boolean
> = {
  '=': order => order === 0,
  '<>': order => order !== 0,
  '<': order => order < 0,
  '<=': order => order <= 0,
  '>': order => order > 0,
  '>=': order => order >= 0,
};

function getBlankEquivalent(other: ValidValue): NonNullable<ValidValue> {
  if (typeof other === 'string') {
    return '';
  }
  return typeof other === 'boolean' ? false : ZERO_VALUE;
}

/** By code unit, so that a synced sheet has the same results in every locale. */
function compareTexts(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

/** Negative when `left` sorts first. Letter case is ignored, and blank equals 0, "" and FALSE. */
export function compareValues(left: ValidValue, right: ValidValue): number {
  const first = left ?? getBlankEquivalent(right);
  const second = right ?? getBlankEquivalent(left);
  if (isNumberValue(first) && isNumberValue(second)) {
    return compareDecimals(first.number, second.number);
  }
  if (typeof first === 'string' && typeof second === 'string') {
    return compareTexts(first.toLowerCase(), second.toLowerCase());
  }
  return typeof first === typeof second
    ? Number(first) - Number(second)
    : TYPE_ORDER.indexOf(typeof first) - TYPE_ORDER.indexOf(typeof second);
}
