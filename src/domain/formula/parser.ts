import type { AstNode, BinaryOperator, OperationStep } from './ast';
import { isRepresentable, parseDecimal } from './decimal';
import type { CellRange } from './grid';
import { parseReferencedRange } from './reference';
import { tokenizeFormula, type Token } from './tokenizer';

/** Parentheses and function calls count alike. */
export const MAX_NESTING_DEPTH = 50;

/** No row number starts with 0, so `9:00` or `0:45` is a time and not a range of rows. */
const TIME_PATTERN = /^(?:\d+:0\d|0\d?:\d\d)$/;

type ParseFailure = 'syntax' | 'unquotedTime' | 'tooDeep';

/** A reference inside the grid, with its offsets in the source. */
type SourceReference = { range: CellRange; start: number; end: number };

export type ParsedFormula = { ast: AstNode; references: SourceReference[] };

type ParseResult =
  | (ParsedFormula & { failure?: undefined })
  | { ast?: undefined; failure: ParseFailure };

type Cursor = {
  tokens: Token[];
  index: number;
  /** The token at `index` if it is a symbol, and otherwise an empty string. */
  symbol: string;
  depth: number;
  references: SourceReference[];
};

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

function advanceCursor(cursor: Cursor): void {
  cursor.index += 1;
  const { tokens, index } = cursor;
  cursor.symbol =
    index < tokens.length && tokens[index].type === 'symbol'
      ? tokens[index].text
      : '';
}

function acceptSymbol(cursor: Cursor, symbol: string): boolean {
  const isMatch = cursor.symbol === symbol;
  if (isMatch) {
    advanceCursor(cursor);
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
  if (cursor.symbol === ')') {
    return args;
  }
  do {
    const { symbol } = cursor;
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

function createNumberNode(literal: string): AstNode {
  const value = parseDecimal(literal);
  return isRepresentable(value)
    ? { type: 'number', value }
    : { type: 'error', code: '#NUM' };
}

function addReference(cursor: Cursor, { text, start, end }: Token): AstNode {
  if (TIME_PATTERN.test(text)) {
    throw new ParseError('unquotedTime', cursor);
  }
  const { references } = cursor;
  const range = parseReferencedRange(text);
  if (!range) {
    return { type: 'outsideGrid', text };
  }
  references.push({ range, start, end });
  return { type: 'reference', index: references.length - 1 };
}

function parsePrimary(cursor: Cursor): AstNode {
  const token: Token | undefined = cursor.tokens[cursor.index];
  advanceCursor(cursor);
  switch (token?.type) {
    case 'reference':
      return addReference(cursor, token);
    case 'number':
      return createNumberNode(token.text);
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

/** Only before a bracket, as in `--(A1:A9>0)`: elsewhere the dash may stand for one minus. */
function acceptDoubleMinus(cursor: Cursor): boolean {
  return (
    cursor.symbol === '--' &&
    cursor.tokens[cursor.index + 1]?.text === '(' &&
    acceptSymbol(cursor, '--')
  );
}

/** A primary expression with its leading signs and trailing percent signs. */
function parseOperand(cursor: Cursor): AstNode {
  let minusCount = acceptDoubleMinus(cursor) ? 2 : 0;
  while (cursor.symbol === '-' || cursor.symbol === '+') {
    minusCount += cursor.symbol === '-' ? 1 : 0;
    advanceCursor(cursor);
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

function isAtOperator({ symbol }: Cursor, minPrecedence: number): boolean {
  return symbol !== '' && PRECEDENCES[symbol] >= minPrecedence;
}

function parseStep(cursor: Cursor): OperationStep {
  const operator = cursor.symbol as BinaryOperator;
  advanceCursor(cursor);
  return {
    operator,
    operand: parseOperation(cursor, PRECEDENCES[operator] + 1),
  };
}

function parseOperation(cursor: Cursor, minPrecedence: number): AstNode {
  const first = parseOperand(cursor);
  if (!isAtOperator(cursor, minPrecedence)) {
    return first;
  }
  const steps = [parseStep(cursor)];
  while (isAtOperator(cursor, minPrecedence)) {
    steps.push(parseStep(cursor));
  }
  return { type: 'operation', first, steps };
}

function parseExpression(cursor: Cursor): AstNode {
  return parseOperation(cursor, 1);
}

/** Never throws. The leading `=` is optional. */
export function parseFormula(source: string): ParseResult {
  const cursor: Cursor = {
    tokens: tokenizeFormula(source),
    index: -1,
    symbol: '',
    depth: 0,
    references: [],
  };
  advanceCursor(cursor);
  try {
    acceptSymbol(cursor, '=');
    const ast = parseExpression(cursor);
    return cursor.index < cursor.tokens.length
      ? { failure: 'syntax' }
      : { ast, references: cursor.references };
  } catch (error) {
    if (error instanceof ParseError) {
      return { failure: error.failure };
    }
    throw error;
  }
}
