import { union } from 'es-toolkit';
import type { Token } from '../../formula/tokenizer';
import { FUNCTION_FAMILIES, type FunctionName } from '../functions';
import { isFormula } from '../values/input';
import {
  createDraft,
  insertText,
  isSymbol,
  listTokensBeforeCaret,
  type Draft,
} from './draft';
import { isOperandExpected } from './draftReferences';

type FunctionCall = { name: FunctionName; argumentIndex: number };

const COMMON_FUNCTIONS: FunctionName[] = [
  'SUM',
  'AVERAGE',
  'MIN',
  'MAX',
  'IF',
  'ROUND',
  'COUNT',
  'SUMIF',
  'VLOOKUP',
  'TODAY',
];

const FUNCTION_NAMES = union(
  COMMON_FUNCTIONS,
  FUNCTION_FAMILIES.flatMap(family => family.functionNames),
);

export function findPartialName(draft: Draft): Token | undefined {
  const token = listTokensBeforeCaret(draft).pop();
  return token?.type === 'name' && token.end === draft.start
    ? token
    : undefined;
}

/** The functions that start with `prefix`, or without one, the common ones. */
export function suggestFunctions(prefix: string | undefined): FunctionName[] {
  return prefix
    ? FUNCTION_NAMES.filter(name => name.startsWith(prefix))
    : COMMON_FUNCTIONS;
}

/** Where no operand can go, the unselected text becomes the function's first argument. */
export function insertFunction(draft: Draft, name: FunctionName): Draft {
  const call = name === 'TODAY' ? `${name}()` : `${name}(`;
  const partialName = findPartialName(draft);
  if (partialName || isOperandExpected(draft)) {
    return insertText(draft, call, partialName);
  }
  const { text } = insertText(draft, '');
  return createDraft(`=${call}${isFormula(text) ? text.slice(1) : text}`);
}

/** The innermost function call that is open at the caret. */
export function findOpenCall(draft: Draft): FunctionCall | undefined {
  const tokens = listTokensBeforeCaret(draft);
  const openBrackets: {
    name: FunctionName | undefined;
    argumentIndex: number;
  }[] = [];
  tokens.forEach((token, index) => {
    if (isSymbol(token, '(') || isSymbol(token, '{')) {
      openBrackets.unshift({
        name: FUNCTION_NAMES.find(name => name === tokens[index - 1].text),
        argumentIndex: 0,
      });
    } else if (isSymbol(token, ')') || isSymbol(token, '}')) {
      openBrackets.shift();
    } else if (isSymbol(token, ',') && openBrackets.length > 0) {
      openBrackets[0].argumentIndex += 1;
    }
  });
  return openBrackets.find(
    (bracket): bracket is FunctionCall => bracket.name !== undefined,
  );
}
