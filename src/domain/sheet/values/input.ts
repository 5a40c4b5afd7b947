import { normalizeCharacters } from '../../formula/characters';
import { parseDecimal, RELIABLE_DIGIT_COUNT } from '../../formula/decimal';
import { createNumberValue, type NumberValue } from './cellValue';
import { parseDateOrTime } from './dateInput';
import { parseNumber } from './numberInput';

/** Longer text is never a number, date or Boolean, so it is not scanned. */
const MAX_LITERAL_LENGTH = 100;

/** Smart punctuation and Japanese keyboards type the last three for an apostrophe. */
const TEXT_PREFIXES = new Set("'‘’＇");

/** A number that the default format shows exactly as typed. Most input is one. */
const PLAIN_NUMBER_PATTERN = /^-?(?:[1-9]\d{0,8}|0)(?:\.\d{0,5}[1-9])?$/;

/** Digits that a number would alter: a leading zero, a phone number's plus, or too many. */
const IDENTIFIER_PATTERN = new RegExp(
  `^(?:0\\d+|\\+\\d{10,}|\\d{${RELIABLE_DIGIT_COUNT + 1},})$`,
);

export function isFormula(input: string): boolean {
  return input[0] === '=' || input[0] === '＝';
}

function normalizeLiteral(text: string): string {
  return text.length > MAX_LITERAL_LENGTH
    ? ''
    : normalizeCharacters(text).trim();
}

function parseNumericLiteral(literal: string): NumberValue | undefined {
  return /\d/.test(literal)
    ? (parseNumber(literal) ?? parseDateOrTime(literal))
    : undefined;
}

/** Reads a number, amount, percentage, date or time. */
export function parseNumericText(text: string): NumberValue | undefined {
  return parseNumericLiteral(normalizeLiteral(text));
}

export function parseBoolean(text: string): boolean | undefined {
  return /^(true|false)$/i.test(text)
    ? text.toUpperCase() === 'TRUE'
    : undefined;
}

/** The value of raw `input` that is not a formula. */
export function parseTypedInput(
  input: string,
): NumberValue | string | boolean | null {
  if (input === '') {
    return null;
  }
  if (TEXT_PREFIXES.has(input[0])) {
    return input.slice(1);
  }
  if (PLAIN_NUMBER_PATTERN.test(input)) {
    return createNumberValue(parseDecimal(input));
  }
  const literal = normalizeLiteral(input);
  return IDENTIFIER_PATTERN.test(literal)
    ? input
    : (parseNumericLiteral(literal) ?? parseBoolean(literal) ?? input);
}

/** The raw input for text from another program: never a formula, and with its own apostrophe kept. */
export function escapeInput(text: string): string {
  return isFormula(text) || TEXT_PREFIXES.has(text[0]) ? `'${text}` : text;
}
