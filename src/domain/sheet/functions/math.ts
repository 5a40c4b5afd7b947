import {
  addDecimals,
  Decimal,
  ONE,
  removeResidue,
  roundDecimal,
  subtractDecimals,
  ZERO,
  type RoundingMode,
} from '../../formula/decimal';
import { reduceToSum } from '../values/aggregate';
import { getQuotient, getSquareRoot, raiseToPower } from '../values/arithmetic';
import { CellError } from '../values/cellError';
import {
  createNumberValue,
  isNumberValue,
  type NumberValue,
} from '../values/cellValue';
import { requireValid, ZERO_VALUE } from '../values/coercion';
import { getProductFormat } from '../values/formatInheritance';
import { assertSameSize, listValues, type Matrix } from '../values/matrix';
import {
  aggregateOperands,
  aggregateValues,
  deriveValue,
  getResult,
  listNumbers,
} from './aggregation';
import { CRITERION, SOURCE_RANGE, sumMatches } from './criteria';
import {
  defineFunction,
  defineGroupFunction,
  defineListFunction,
  type FunctionDefinition,
} from './definition';
import {
  BOOLEAN,
  INTEGER,
  makeOptional,
  NUMBER,
  NUMBER_VALUE,
  RANGE,
  RANGE_OR_VALUE,
} from './parameters';

function multiplyValues(left: NumberValue, right: NumberValue): NumberValue {
  return createNumberValue(
    left.number.times(right.number),
    getProductFormat(left, right),
  );
}

function sumProducts(matrices: Matrix[]): NumberValue {
  assertSameSize(matrices);
  const lists = matrices.map(listValues);
  const products = lists[0].map((_, index) => {
    const factors = lists.map(values => requireValid(values[index]));
    return factors.every(isNumberValue) ? factors.reduce(multiplyValues) : null;
  });
  return getResult(aggregateValues(products, reduceToSum));
}

/** Money shows every decimal place that the rounding keeps: `ROUND(¥380/3,2)` is ¥126.67. */
function roundValue(
  value: NumberValue,
  decimalPlaces: number,
  mode: RoundingMode,
): NumberValue {
  const { format } = value;
  const number = roundDecimal(value.number, decimalPlaces, mode);
  return format?.type === 'currency'
    ? createNumberValue(number, {
        ...format,
        decimalPlaces: Math.max(
          format.decimalPlaces ?? 0,
          number.decimalPlaces(),
        ),
      })
    : deriveValue(value, number);
}

function defineRounding(mode: RoundingMode): FunctionDefinition {
  return defineFunction(
    [NUMBER_VALUE, makeOptional(INTEGER, 0)],
    (value, decimalPlaces) => roundValue(value, decimalPlaces, mode),
  );
}

function roundToMultiple(
  value: NumberValue,
  step: Decimal,
  mode: RoundingMode,
): NumberValue {
  if (value.number.greaterThan(0) && step.lessThan(0)) {
    throw new CellError('invalidNumber');
  }
  const stepCount = value.number.isZero()
    ? ZERO
    : roundDecimal(getQuotient(value.number, step), 0, mode);
  return deriveValue(value, stepCount.times(step));
}

/** The result has the sign of `divisor`. */
function getRemainder(dividend: Decimal, divisor: Decimal): Decimal {
  const quotient = removeResidue(getQuotient(dividend, divisor));
  return dividend.isInteger() && divisor.isInteger()
    ? dividend.modulo(divisor)
    : subtractDecimals(dividend, quotient.floor().times(divisor));
}

function getPayment(
  rate: Decimal,
  periodCount: Decimal,
  present: NumberValue,
  future: Decimal,
  isDueAtStart: boolean,
): NumberValue {
  if (periodCount.isZero() || rate.lte(-1)) {
    throw new CellError('invalidNumber');
  }
  const growth = raiseToPower(rate.plus(1), periodCount);
  const annuityFactor = growth.equals(1)
    ? periodCount
    : growth
        .minus(1)
        .dividedBy(rate)
        .times(isDueAtStart ? rate.plus(1) : 1);
  const balance = addDecimals(present.number.times(growth), future);
  return deriveValue(present, balance.dividedBy(annuityFactor).negated());
}

export const MATH_FUNCTIONS = {
  SUM: defineListFunction(RANGE_OR_VALUE, operands =>
    getResult(aggregateOperands(operands, reduceToSum)),
  ),
  PRODUCT: defineListFunction(RANGE_OR_VALUE, operands => {
    const factors = listNumbers(operands);
    return factors.length > 0 ? factors.reduce(multiplyValues) : 0;
  }),
  SUMPRODUCT: defineListFunction(RANGE, sumProducts),
  SUMIF: defineFunction(
    [RANGE, CRITERION, SOURCE_RANGE],
    (range, criterion, source) =>
      getResult(sumMatches(source ?? range, [[range, criterion]])),
  ),
  SUMIFS: defineGroupFunction(
    [RANGE],
    [RANGE, CRITERION],
    ([source], conditions) => getResult(sumMatches(source, conditions)),
  ),
  ABS: defineFunction([NUMBER_VALUE], value =>
    deriveValue(value, value.number.abs()),
  ),
  SIGN: defineFunction([NUMBER], number => number.comparedTo(0)),
  INT: defineFunction([NUMBER_VALUE], value =>
    deriveValue(value, removeResidue(value.number).floor()),
  ),
  TRUNC: defineRounding(Decimal.ROUND_DOWN),
  MOD: defineFunction([NUMBER_VALUE, NUMBER], (dividend, divisor) => {
    const remainder = getRemainder(dividend.number, divisor);
    return dividend.format?.type === 'date'
      ? createNumberValue(remainder)
      : deriveValue(dividend, remainder);
  }),
  POWER: defineFunction([NUMBER, NUMBER], (base, exponent) =>
    createNumberValue(raiseToPower(base, exponent)),
  ),
  SQRT: defineFunction([NUMBER], number =>
    createNumberValue(getSquareRoot(number)),
  ),
  ROUND: defineRounding(Decimal.ROUND_HALF_UP),
  ROUNDUP: defineRounding(Decimal.ROUND_UP),
  ROUNDDOWN: defineRounding(Decimal.ROUND_DOWN),
  CEILING: defineFunction(
    [NUMBER_VALUE, makeOptional(NUMBER, ONE)],
    (value, step) =>
      step.isZero()
        ? ZERO_VALUE
        : roundToMultiple(value, step, Decimal.ROUND_CEIL),
  ),
  FLOOR: defineFunction(
    [NUMBER_VALUE, makeOptional(NUMBER, ONE)],
    (value, step) => roundToMultiple(value, step, Decimal.ROUND_FLOOR),
  ),
  PMT: defineFunction(
    [
      NUMBER,
      NUMBER,
      NUMBER_VALUE,
      makeOptional(NUMBER, ZERO),
      makeOptional(BOOLEAN, false),
    ],
    getPayment,
  ),
};
