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
const REFERENCE = `${CELL}(?:${COLON}${CELL})?|${COLUMN}${COLON}${COLUMN}|${ROW}:${ROW}`;

/** In priority order. The lookahead keeps a name such as `LOG10(` from being a reference. */
const TOKEN_RULES: TokenRule[] = [
  { type: 'reference', pattern: new RegExp(`(?:${REFERENCE})(?![\\w(])`, 'y') },
  { type: 'number', pattern: /(?:\d+\.?\d*|\.\d+)(?:[Ee][+-]?\d+)?/y },
  { type: 'name', pattern: /[A-Za-z_$\u3041-\u9fff][\w.$\u3041-\u9fff]*/y },
  { type: 'symbol', pattern: /<>|[<>]=?/y },
  { type: 'error', pattern: /#(?:DIV\/0|N\/A|NAME|NUM|REF|VALUE)[!?]?/iy },
];

const SINGLE_SYMBOLS = new Set('=+-*/^%&(),:;{}');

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
  for (let index = 0; index < TOKEN_RULES.length; index += 1) {
    const { type, pattern } = TOKEN_RULES[index];
    pattern.lastIndex = start;
    const match = pattern.exec(normalized);
    if (match) {
      return {
        type,
        text: match[0].toUpperCase(),
        start,
        end: pattern.lastIndex,
      };
    }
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
