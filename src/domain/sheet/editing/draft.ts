import { tokenizeFormula, type Token } from '../../formula/tokenizer';
import { isFormula } from '../values/input';

/** Offsets into a draft's text. `start` equals `end` for a caret. */
export type TextSpan = { start: number; end: number };

/** The text in the editor bar, and its selection. */
export type Draft = TextSpan & { text: string };

const PLAIN_NUMBER_PATTERN = /^-?\d*\.?\d+$/;

export function createDraft(text: string): Draft {
  return { text, start: text.length, end: text.length };
}

/** Replaces `span`, which defaults to the selection, and puts the caret after the new text. */
export function insertText(
  draft: Draft,
  text: string,
  { start, end }: TextSpan = draft,
): Draft {
  const caret = start + text.length;
  return {
    text: draft.text.slice(0, start) + text + draft.text.slice(end),
    start: caret,
    end: caret,
  };
}

/** An operator after a plain number starts a formula, so that `12×3` calculates. */
export function insertOperator(draft: Draft, operator: string): Draft {
  return PLAIN_NUMBER_PATTERN.test(draft.text) &&
    draft.start === draft.text.length
    ? createDraft(`=${draft.text}${operator}`)
    : insertText(draft, operator);
}

/** Applies text from the keyboard. The text after the selection is unchanged, which locates the caret. */
export function replaceText(draft: Draft, text: string): Draft {
  const caret = Math.max(0, text.length - (draft.text.length - draft.end));
  return { text, start: caret, end: caret };
}

/** Empty unless the text before the selection is a formula. */
export function listTokensBeforeCaret({ text, start }: Draft): Token[] {
  const precedingText = text.slice(0, start);
  return isFormula(precedingText) ? tokenizeFormula(precedingText) : [];
}

export function isSymbol(token: Token | undefined, symbol: string): boolean {
  return token?.type === 'symbol' && token.text === symbol;
}

/** The keypad has no letters, so it deletes a reference, or a function name with its bracket, whole. */
function getDeletionStart(draft: Draft): number {
  const [last, previous] = listTokensBeforeCaret(draft).reverse();
  if (last?.type === 'reference') {
    return last.start;
  }
  if (isSymbol(last, '(') && previous?.type === 'name') {
    return previous.start;
  }
  const codePoint = Array.from(draft.text.slice(0, draft.start)).pop() ?? '';
  return draft.start - codePoint.length;
}

export function deleteBackward(draft: Draft): Draft {
  const start = draft.start < draft.end ? draft.start : getDeletionStart(draft);
  return insertText(draft, '', { start, end: draft.end });
}

export function closeParentheses(text: string): string {
  const tokens = listTokensBeforeCaret(createDraft(text));
  // A bracket after an unterminated string would become part of that string.
  if (tokens.some(token => token.type === 'invalid')) {
    return text;
  }
  const openCount = tokens.filter(token => isSymbol(token, '(')).length;
  const closeCount = tokens.filter(token => isSymbol(token, ')')).length;
  return text + ')'.repeat(Math.max(0, openCount - closeCount));
}
