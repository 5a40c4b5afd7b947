import type { Calculation } from '../../types/calculator';
import type { AstNode, OperationStep } from '../formula/ast';
import {
  addDecimals,
  divideDecimals,
  isRepresentable,
  subtractDecimals,
  type Decimal,
} from '../formula/decimal';
import { parseFormula } from '../formula/parser';
import { formatTokens, type InputTokens } from './tokens';

export type CalculationFailure = 'divisionByZero' | 'overflow';

export type Outcome = Calculation | { failure: CalculationFailure };

class CalculationError extends Error {
  readonly failure: CalculationFailure;

  constructor(failure: CalculationFailure) {
    super(`The calculation failed with "${failure}"`);
    this.failure = failure;
  }
}

function applyStep(
  left: Decimal,
  { operator, operand }: OperationStep,
): Decimal {
  const right = evaluateNode(operand);
  if (operator === '*') {
    return left.times(right);
  }
  if (operator === '/') {
    if (right.isZero()) {
      throw new CalculationError('divisionByZero');
    }
    return divideDecimals(left, right);
  }
  // As on a desk calculator, an added or subtracted percentage is a share of `left`.
  const amount = operand.type === 'percent' ? left.times(right) : right;
  return operator === '+'
    ? addDecimals(left, amount)
    : subtractDecimals(left, amount);
}

function evaluateNode(node: AstNode | undefined): Decimal {
  switch (node?.type) {
    case 'number':
      return node.value;
    case 'sign':
      return evaluateNode(node.operand).times(node.isNegative ? -1 : 1);
    case 'percent':
      return evaluateNode(node.operand).dividedBy(100);
    case 'operation':
      return node.steps.reduce(applyStep, evaluateNode(node.first));
    default:
      throw new Error(
        `AST node type "${node?.type}" cannot come from the keypad`,
      );
  }
}

/** `tokens` must form a complete expression. */
export function evaluateTokens(tokens: InputTokens): Outcome {
  try {
    const value = evaluateNode(
      parseFormula(tokens.map(({ text }) => text).join('')).ast,
    );
    return isRepresentable(value)
      ? { expression: formatTokens(tokens), result: value.toString() }
      : { failure: 'overflow' };
  } catch (error) {
    if (error instanceof CalculationError) {
      return { failure: error.failure };
    }
    throw error;
  }
}
