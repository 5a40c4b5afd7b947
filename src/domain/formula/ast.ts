import type { Decimal } from './decimal';

type ArithmeticOperator = '+' | '-' | '*' | '/' | '^';

export type ComparisonOperator = '=' | '<>' | '<' | '<=' | '>' | '>=';

export type BinaryOperator = ArithmeticOperator | ComparisonOperator | '&';

export type OperationStep = { operator: BinaryOperator; operand: AstNode };

/**
 * Applies each step to the result so far, from left to right. It is a list so
 * that the depth of the AST does not grow with the length of `1+1+…+1`.
 */
export type OperationNode = {
  type: 'operation';
  first: AstNode;
  steps: OperationStep[];
};

export type CallNode = { type: 'call'; name: string; args: AstNode[] };

export type AstNode =
  | { type: 'number'; value: Decimal }
  | { type: 'string'; value: string }
  | { type: 'boolean'; value: boolean }
  /** An error literal, without Excel's closing `!` or `?`. */
  | { type: 'error'; code: string }
  /** An array constant such as `{1,2;3,4}`. */
  | { type: 'array'; rows: AstNode[][] }
  /** An index into the references that `parseFormula` returns, so that filled formulas can share one AST. */
  | { type: 'reference'; index: number }
  | { type: 'outsideGrid'; text: string }
  | { type: 'unknownName'; text: string }
  /** The empty argument in `IF(A1,,2)`. */
  | { type: 'omitted' }
  /** A run of signs with at least one minus. `--A1` is not negative. */
  | { type: 'sign'; isNegative: boolean; operand: AstNode }
  | { type: 'percent'; signCount: number; operand: AstNode }
  | OperationNode
  | CallNode;
