import {
  appendDigit,
  appendOperator,
  appendParenthesis,
  appendPercent,
  appendResult,
  completeTokens,
  deleteLastCharacter,
} from './editing';
import { evaluateTokens, type Outcome } from './evaluation';
import { hasOperation, type InputTokens } from './tokens';

export type CalculatorKey =
  | `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`
  | '.'
  | '+'
  | '−'
  | '×'
  | '÷'
  | '%'
  | '='
  | 'parenthesis'
  | 'backspace'
  | 'clear';

export type CalculatorState = {
  tokens: InputTokens;
  /** Set by the equals key, until the next input. */
  outcome?: Outcome;
};

export const EMPTY_STATE: CalculatorState = { tokens: [] };

/** After the equals key, a new operand starts a new expression. */
function getTokensBeforeOperand({
  tokens,
  outcome,
}: CalculatorState): InputTokens {
  return outcome ? [] : tokens;
}

/** After the equals key, an operator continues from the result. */
function getTokensBeforeOperator({
  tokens,
  outcome,
}: CalculatorState): InputTokens {
  return outcome && 'result' in outcome
    ? appendResult([], outcome.result)
    : tokens;
}

function applyEquals(state: CalculatorState): CalculatorState {
  const tokens = completeTokens(state.tokens);
  if (state.outcome || tokens.length === 0) {
    return state;
  }
  const outcome = evaluateTokens(tokens);
  // A lone number is no calculation for the history, but the next digit replaces it.
  return 'result' in outcome && !hasOperation(tokens)
    ? { tokens: appendResult([], outcome.result) }
    : { tokens, outcome };
}

export function applyKey(
  state: CalculatorState,
  key: CalculatorKey,
): CalculatorState {
  switch (key) {
    case '=':
      return applyEquals(state);
    case 'clear':
      return EMPTY_STATE;
    case 'backspace':
      return { tokens: deleteLastCharacter(state.tokens) };
    case 'parenthesis':
      return { tokens: appendParenthesis(getTokensBeforeOperand(state)) };
    case '%':
      return { tokens: appendPercent(getTokensBeforeOperator(state)) };
    case '+':
    case '−':
    case '×':
    case '÷':
      return { tokens: appendOperator(getTokensBeforeOperator(state), key) };
    default:
      return { tokens: appendDigit(getTokensBeforeOperand(state), key) };
  }
}

export function recallResult(
  state: CalculatorState,
  result: string,
): CalculatorState {
  return { tokens: appendResult(getTokensBeforeOperand(state), result) };
}
