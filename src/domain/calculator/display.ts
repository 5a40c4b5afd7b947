import { completeTokens } from './editing';
import { evaluateTokens, type CalculationFailure } from './evaluation';
import { formatResult, roundResult } from './numbers';
import type { CalculatorState } from './state';
import { formatTokens, hasOperation } from './tokens';

export type DisplayContent = {
  expression: string;
  /** Empty while the unfinished expression has no result, as `1÷0` on the way to `1÷0.5`. */
  value: string;
  clipboardText?: string;
  failure?: CalculationFailure;
};

function getResultContent(expression: string, result: string): DisplayContent {
  return {
    expression,
    value: formatResult(result),
    clipboardText: roundResult(result),
  };
}

export function getDisplayContent({
  tokens,
  outcome,
}: CalculatorState): DisplayContent {
  const expression = formatTokens(tokens);
  if (outcome) {
    return 'result' in outcome
      ? getResultContent(`${outcome.expression} =`, outcome.result)
      : { expression, value: '', failure: outcome.failure };
  }
  if (!hasOperation(tokens)) {
    const clipboardText = expression
      .replace(/[(),]/g, '')
      .replaceAll('−−', '')
      .replace('−', '-');
    return { expression: '', value: expression || '0', clipboardText };
  }
  const liveOutcome = evaluateTokens(completeTokens(tokens));
  return 'result' in liveOutcome
    ? getResultContent(expression, liveOutcome.result)
    : { expression, value: '' };
}
