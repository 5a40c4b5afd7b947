import { dropRightWhile } from 'es-toolkit';
import { MAX_NESTING_DEPTH } from '../formula/parser';
import {
  countOpenParentheses,
  isOperandEnd,
  type InputToken,
  type InputTokens,
} from './tokens';

export const MAX_DIGIT_COUNT = 15;
const MAX_TOKEN_COUNT = 200;

export type InputLimit = 'tooManyDigits' | 'tooLong';

/** An operand that follows another one multiplies it, as in `(1+2)3`. */
function startOperand(tokens: InputTokens, token: InputToken): InputTokens {
  return isOperandEnd(tokens.at(-1))
    ? [...tokens, { type: 'operator', text: '×' }, token]
    : [...tokens, token];
}

function replaceLastNumber(
  tokens: InputTokens,
  token: InputToken,
): InputTokens {
  return startOperand(
    dropRightWhile(
      tokens,
      ({ type }) => type === 'digits' || type === 'result',
    ),
    token,
  );
}

/** `character` is a digit or the decimal point. */
export function appendDigit(
  tokens: InputTokens,
  character: string,
): InputTokens {
  const lastToken = tokens.at(-1);
  const digits = lastToken?.type === 'digits' ? lastToken.text : '0';
  if (character === '.' && digits.includes('.')) {
    return tokens;
  }
  return replaceLastNumber(tokens, {
    type: 'digits',
    text: (digits + character).replace(/^0(?=\d)/, ''),
  });
}

export function appendResult(tokens: InputTokens, result: string): InputTokens {
  return replaceLastNumber(tokens, { type: 'result', text: result });
}

/** Replaces a trailing operator, except that a minus after `×` or `÷` starts a negative number. */
export function appendOperator(
  tokens: InputTokens,
  operator: string,
): InputTokens {
  const lastText = tokens.at(-1)?.text;
  if (
    operator === '−' &&
    (lastText === undefined || '(×÷'.includes(lastText))
  ) {
    return [...tokens, { type: 'sign', text: operator }];
  }
  const leftSide = dropRightWhile(
    tokens,
    ({ type }) => type === 'operator' || type === 'sign',
  );
  if (leftSide.at(-1)?.type === 'open') {
    return leftSide;
  }
  return [
    ...(leftSide.length > 0 ? leftSide : appendDigit([], '0')),
    { type: 'operator', text: operator },
  ];
}

export function appendParenthesis(tokens: InputTokens): InputTokens {
  return isOperandEnd(tokens.at(-1)) && countOpenParentheses(tokens) > 0
    ? [...tokens, { type: 'close', text: ')' }]
    : startOperand(tokens, { type: 'open', text: '(' });
}

export function appendPercent(tokens: InputTokens): InputTokens {
  const lastToken = tokens.at(-1);
  return isOperandEnd(lastToken) && lastToken?.type !== 'percent'
    ? [...tokens, { type: 'percent', text: '%' }]
    : tokens;
}

export function deleteLastCharacter(tokens: InputTokens): InputTokens {
  const lastToken = tokens.at(-1);
  return lastToken?.type === 'digits' && lastToken.text.length > 1
    ? replaceLastNumber(tokens, {
        type: 'digits',
        text: lastToken.text.slice(0, -1),
      })
    : tokens.slice(0, -1);
}

/** Drops an unfinished operation and adds the missing closing parentheses. */
export function completeTokens(tokens: InputTokens): InputTokens {
  let completed: InputTokens = dropRightWhile(
    tokens,
    token => !isOperandEnd(token),
  );
  while (countOpenParentheses(completed) > 0) {
    completed = appendParenthesis(completed);
  }
  return completed;
}

export function findExceededLimit(tokens: InputTokens): InputLimit | undefined {
  const lastToken = tokens.at(-1);
  if (
    lastToken?.type === 'digits' &&
    lastToken.text.replace('.', '').length > MAX_DIGIT_COUNT
  ) {
    return 'tooManyDigits';
  }
  return tokens.length > MAX_TOKEN_COUNT ||
    countOpenParentheses(tokens) > MAX_NESTING_DEPTH
    ? 'tooLong'
    : undefined;
}
