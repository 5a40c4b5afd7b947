import type { ComparisonOperator } from '../../formula/ast';
import { normalizeCharacters } from '../../formula/characters';
import { reduceToSum, type Aggregate } from '../values/aggregate';
import {
  isCellError,
  isNumberValue,
  type CellValue,
} from '../values/cellValue';
import { ZERO_VALUE, type ValidValue } from '../values/coercion';
import { compareValues, ORDER_TESTS } from '../values/comparison';
import { SIGNIFICANT_DIGIT_COUNT } from '../values/formatting';
import { parseBoolean, parseNumericText } from '../values/input';
import { assertSameSize, listValues, type Matrix } from '../values/matrix';
import { aggregateValues } from './aggregation';
import type { Parameter } from './definition';
import { coerceToMatrix, defineScalar } from './parameters';
import { createWildcardMatcher } from './wildcards';

type Predicate = (value: CellValue) => boolean;

type Condition = [range: Matrix, isMatch: Predicate];

type Target = NonNullable<ValidValue>;

/** Criteria and lookups skip blanks, errors and values of another type. */
export function isComparable(
  value: CellValue,
  target: Target,
): value is Target {
  return (
    value !== null && typeof value === typeof target && !isCellError(value)
  );
}

function roundFraction(value: Target): Target {
  return isNumberValue(value) && !value.number.isInteger()
    ? {
        ...value,
        number: value.number.toSignificantDigits(SIGNIFICANT_DIGIT_COUNT),
      }
    : value;
}

/** `">="&A1` has only the digits of A1 that its text has, and must still match A1. */
function compareToTarget(value: Target, target: Target): number {
  return compareValues(roundFraction(value), roundFraction(target));
}

function createEqualityPredicate(target: Target): Predicate {
  if (isNumberValue(target)) {
    return value => {
      const candidate =
        typeof value === 'string' ? (parseNumericText(value) ?? null) : value;
      return (
        isNumberValue(candidate) && compareToTarget(candidate, target) === 0
      );
    };
  }
  if (typeof target === 'boolean') {
    return value => value === target;
  }
  const matchesText = createWildcardMatcher(target);
  const errorCode = target.toUpperCase().replace(/[!?]$/, '');
  return value =>
    typeof value === 'string'
      ? matchesText(value)
      : isCellError(value) && value.code === errorCode;
}

/** Reads a criterion such as `>=10`, `<>ink` or `p*`. */
function parseCriterion(criterion: string): Predicate {
  const prefix =
    /^(<>|[<>]=?|=)/.exec(normalizeCharacters(criterion.slice(0, 2)))?.[0] ??
    '';
  const operator = (prefix || '=') as ComparisonOperator;
  const text = criterion.slice(prefix.length);
  const target = parseNumericText(text) ?? parseBoolean(text) ?? text;
  if (operator !== '=' && operator !== '<>') {
    return value =>
      isComparable(value, target) &&
      ORDER_TESTS[operator](compareToTarget(value, target));
  }
  const isEqual: Predicate =
    text === '' ? value => value === null : createEqualityPredicate(target);
  return operator === '=' ? isEqual : value => !isEqual(value);
}

export function isBlankOrEmpty(value: CellValue): boolean {
  return value === null || value === '';
}

export const CRITERION = defineScalar<Predicate>(criterion => {
  if (typeof criterion === 'string') {
    return criterion === '' ? isBlankOrEmpty : parseCriterion(criterion);
  }
  return createEqualityPredicate(
    isCellError(criterion) ? criterion.code : (criterion ?? ZERO_VALUE),
  );
});

/** The third argument of SUMIF and AVERAGEIF. When it is missing or empty, the first one is used. */
export const SOURCE_RANGE: Parameter<Matrix | undefined> = {
  kind: 'range',
  isOptional: true,
  convert: operand => (operand === null ? undefined : coerceToMatrix(operand)),
};

/** The values of `source` at the positions that meet every condition. */
export function selectMatches(
  source: Matrix,
  conditions: Condition[],
): CellValue[] {
  assertSameSize([source, ...conditions.map(([range]) => range)]);
  const tests = conditions.map(([range, isMatch]) =>
    listValues(range).map(isMatch),
  );
  return listValues(source).filter((_, index) =>
    tests.every(results => results[index]),
  );
}

export function sumMatches(source: Matrix, conditions: Condition[]): Aggregate {
  return aggregateValues(selectMatches(source, conditions), reduceToSum);
}
