import { normalizeCharacters } from './characters';

type TokenType =
  | 'number'
  | 'string'
  /** A cell or a whole range. `parseReference` reads its text. */
  | 'reference'
  /** A function name, TRUE or FALSE, or an unfinished reference. */
  | 'name'
  /** An error literal such as `#REF`. */
  | 'error'
  /** An operator, a bracket or a separator. */
  | 'symbol'
  /** A stray character or an unterminated string. */
  | 'invalid';

export type Token = {
  type: TokenType;
  /** In half-width upper case. For a string, its content as typed. */
  text: string;
  /** The token is `source.slice(start, end)`. */
  start: number;
  end: number;
};

type TokenRule = { type: TokenType; pattern: RegExp };

const COLUMN = '\\$?[A-Za-z]{1,3}';
const ROW = '\\$?\\d+';
const CELL = COLUMN + ROW;
const COLON = ' *: *';
const REFERENCE = `${CELL}(?:${COLON}${CELL})?|${COLUMN}${COLON}${COLUMN}|\\$\\d+:${ROW}`;

/** For a token that starts with a digit or a point. The lookahead leaves `1:5` to the next rule. */
const NUMERIC_RULES: TokenRule[] = [
  {
    type: 'number',
    pattern: /(?!\d+:\$?\d)(?:\d+\.?\d*|\.\d+)(?:[Ee][+-]?\d+)?/y,
  },
  { type: 'reference', pattern: new RegExp(`${ROW}:${ROW}`, 'y') },
];

/** The lookahead keeps a name such as `LOG10(` from being a reference. */
const REFERENCE_PATTERN = new RegExp(`(?:${REFERENCE})(?![\\w(])`, 'y');

const OTHER_RULES: TokenRule[] = [
  { type: 'reference', pattern: REFERENCE_PATTERN },
  { type: 'name', pattern: /[A-Za-z_$\u3041-\u9fff][\w.$\u3041-\u9fff]*/y },
  { type: 'symbol', pattern: /<>|[<>]=?/y },
  { type: 'error', pattern: /#(?:DIV\/0|N\/A|NAME|NUM|REF|VALUE)[!?]?/iy },
];

const NUMERIC_CHARACTERS = new Set('0123456789.');
const SINGLE_SYMBOLS = new Set('=+-*/^%&(),:;{}');

/** What phone keyboards type for a symbol. Smart punctuation turns `--` into a dash. */
const SYMBOL_ALIASES = new Map([
  ['≤', '<='],
  ['≦', '<='],
  ['≥', '>='],
  ['≧', '>='],
  ['≠', '<>'],
  ['、', ','],
  ['—', '--'],
]);

function readMatch(
  pattern: RegExp,
  source: string,
  start: number,
): string | undefined {
  pattern.lastIndex = start;
  return pattern.exec(source)?.[0].toUpperCase();
}

/**
 * The text of the half-width reference token that begins at `start`, if there is one.
 * It excludes a token that starts with a digit, which may be a time such as `1:05`.
 */
export function readReference(
  source: string,
  start: number,
): string | undefined {
  return readMatch(REFERENCE_PATTERN, source, start);
}

/**
 * Smart punctuation types “ and ”, so they delimit a string too. Inside a
 * string that opens with a plain quote they are content.
 */
function readString(source: string, normalized: string, start: number): Token {
  const delimited = source[start] === '"' ? source : normalized;
  let text = '';
  let offset = start + 1;
  for (;;) {
    const quoteIndex = delimited.indexOf('"', offset);
    if (quoteIndex < 0) {
      return {
        type: 'invalid',
        text: normalized.slice(start),
        start,
        end: source.length,
      };
    }
    text += source.slice(offset, quoteIndex);
    if (delimited[quoteIndex + 1] !== '"') {
      return { type: 'string', text, start, end: quoteIndex + 1 };
    }
    text += '"';
    offset = quoteIndex + 2;
  }
}

/** Returns undefined for white space. */
function readToken(
  source: string,
  normalized: string,
  start: number,
): Token | undefined {
  const character = normalized[start];
  if (SINGLE_SYMBOLS.has(character)) {
    return { type: 'symbol', text: character, start, end: start + 1 };
  }
  if (character === '"') {
    return readString(source, normalized, start);
  }
  const rules = NUMERIC_CHARACTERS.has(character) ? NUMERIC_RULES : OTHER_RULES;
  for (let index = 0; index < rules.length; index += 1) {
    const { type, pattern } = rules[index];
    const text = readMatch(pattern, normalized, start);
    if (text) {
      return { type, text, start, end: start + text.length };
    }
  }
  const symbol = SYMBOL_ALIASES.get(character);
  if (symbol) {
    return { type: 'symbol', text: symbol, start, end: start + 1 };
  }
  return character.trim() === ''
    ? undefined
    : { type: 'invalid', text: character, start, end: start + 1 };
}

/** Accepts any text, finished or not. A leading `=` is a symbol token. */
export function tokenizeFormula(source: string): Token[] {
  const normalized = normalizeCharacters(source);
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < source.length) {
    const token = readToken(source, normalized, offset);
    if (token) {
      tokens.push(token);
    }
    offset = token ? token.end : offset + 1;
  }
  return tokens;
}
