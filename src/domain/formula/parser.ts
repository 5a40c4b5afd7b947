import type { AstNode, BinaryOperator, OperationStep } from './ast';
import { parseDecimal } from './decimal';
import { createRange, isInGrid } from './grid';
import { parseReference } from './reference';
import { tokenizeFormula, type Token } from './tokenizer';

/** Parentheses and function calls count alike. */
export const MAX_NESTING_DEPTH = 50;

export type ParseFailure = 'syntax' | 'tooDeep';

type ParseResult =
  | { ast: AstNode; failure?: undefined }
  | { ast?: undefined; failure: ParseFailure };

type Cursor = { tokens: Token[]; index: number; depth: number };

/** As in Excel, every operator is left-associative and a sign binds tighter than `^`. */
const PRECEDENCES: Record<string, number> = {
  '=': 1,
  '<>': 1,
  '<': 1,
  '<=': 1,
  '>': 1,
  '>=': 1,
  '&': 2,
  '+': 3,
  '-': 3,
  '*': 4,
  '/': 4,
  '^': 5,
} satisfies Record<BinaryOperator, number>;

class ParseError extends Error {
  readonly failure: ParseFailure;

  constructor(failure: ParseFailure, cursor: Cursor) {
    super(`Parse failure "${failure}" at token index ${cursor.index}`);
    this.failure = failure;
  }
}

/** Returns an empty string when the next token is not a symbol. */
function peekSymbol({ tokens, index }: Cursor): string {
  return index < tokens.length && tokens[index].type === 'symbol'
    ? tokens[index].text
    : '';
}

function acceptSymbol(cursor: Cursor, symbol: string): boolean {
  const isMatch = peekSymbol(cursor) === symbol;
  if (isMatch) {
    cursor.index += 1;
  }
  return isMatch;
}

/** Parses the content after an opening bracket, and the closing bracket. */
function parseNested<T>(
  cursor: Cursor,
  parseContent: (cursor: Cursor) => T,
  closingSymbol: string,
): T {
  cursor.depth += 1;
  if (cursor.depth > MAX_NESTING_DEPTH) {
    throw new ParseError('tooDeep', cursor);
  }
  const content = parseContent(cursor);
  if (!acceptSymbol(cursor, closingSymbol)) {
    throw new ParseError('syntax', cursor);
  }
  cursor.depth -= 1;
  return content;
}

function parseArguments(cursor: Cursor): AstNode[] {
  const args: AstNode[] = [];
  if (peekSymbol(cursor) === ')') {
    return args;
  }
  do {
    const symbol = peekSymbol(cursor);
    args.push(
      symbol === ',' || symbol === ')'
        ? { type: 'omitted' }
        : parseExpression(cursor),
    );
  } while (acceptSymbol(cursor, ','));
  return args;
}

function isConstant(node: AstNode): boolean {
  return node.type === 'sign'
    ? node.operand.type === 'number'
    : 'value' in node;
}

function parseArray(cursor: Cursor): AstNode {
  const rows: AstNode[][] = [];
  do {
    const row = parseArguments(cursor);
    rows.push(row);
    if (row.length !== rows[0].length || !row.every(isConstant)) {
      throw new ParseError('syntax', cursor);
    }
  } while (acceptSymbol(cursor, ';'));
  return { type: 'array', rows };
}

function parseName(cursor: Cursor, name: string): AstNode {
  const args = acceptSymbol(cursor, '(')
    ? parseNested(cursor, parseArguments, ')')
    : undefined;
  // Excel accepts TRUE() for TRUE.
  if ((name === 'TRUE' || name === 'FALSE') && !args?.length) {
    return { type: 'boolean', value: name === 'TRUE' };
  }
  return args
    ? { type: 'call', name, args }
    : { type: 'unknownName', text: name };
}

function createReferenceNode(text: string): AstNode {
  const { shape, from, to } = parseReference(text);
  if (!isInGrid(from) || !isInGrid(to)) {
    return { type: 'outsideGrid', text };
  }
  return shape === 'cell'
    ? { type: 'cell', position: from }
    : { type: 'range', range: createRange(from, to) };
}

function parsePrimary(cursor: Cursor): AstNode {
  const token: Token | undefined = cursor.tokens[cursor.index];
  cursor.index += 1;
  switch (token?.type) {
    case 'reference':
      return createReferenceNode(token.text);
    case 'number':
      return { type: 'number', value: parseDecimal(token.text) };
    case 'string':
      return { type: 'string', value: token.text };
    case 'name':
      return parseName(cursor, token.text);
    case 'error':
      return { type: 'error', code: token.text.replace(/[!?]$/, '') };
  }
  if (token?.text === '(') {
    return parseNested(cursor, parseExpression, ')');
  }
  if (token?.text === '{') {
    return parseNested(cursor, parseArray, '}');
  }
  throw new ParseError('syntax', cursor);
}

/** A primary expression with its leading signs and trailing percent signs. */
function parseOperand(cursor: Cursor): AstNode {
  let minusCount = 0;
  let symbol = peekSymbol(cursor);
  while (symbol === '-' || symbol === '+') {
    minusCount += symbol === '-' ? 1 : 0;
    cursor.index += 1;
    symbol = peekSymbol(cursor);
  }
  let operand = parsePrimary(cursor);
  if (minusCount > 0) {
    operand = { type: 'sign', isNegative: minusCount % 2 === 1, operand };
  }
  let signCount = 0;
  while (acceptSymbol(cursor, '%')) {
    signCount += 1;
  }
  return signCount > 0 ? { type: 'percent', signCount, operand } : operand;
}

function parseExpression(cursor: Cursor, minPrecedence = 1): AstNode {
  const first = parseOperand(cursor);
  const steps: OperationStep[] = [];
  let symbol = peekSymbol(cursor);
  while (PRECEDENCES[symbol] >= minPrecedence) {
    cursor.index += 1;
    steps.push({
      operator: symbol as BinaryOperator,
      operand: parseExpression(cursor, PRECEDENCES[symbol] + 1),
    });
    symbol = peekSymbol(cursor);
  }
  return steps.length > 0 ? { type: 'operation', first, steps } : first;
}

/** Never throws. The leading `=` is optional. */
export function parseFormula(source: string): ParseResult {
  const cursor = { tokens: tokenizeFormula(source), index: 0, depth: 0 };
  try {
    acceptSymbol(cursor, '=');
    const ast = parseExpression(cursor);
    return cursor.index < cursor.tokens.length
      ? { failure: 'syntax' }
      : { ast };
  } catch (error) {
    if (error instanceof ParseError) {
      return { failure: error.failure };
    }
    throw error;
  }
}
