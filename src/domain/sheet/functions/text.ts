import { sumBy } from 'es-toolkit';
import { countCharacters } from '../../../utils/text';
import { CellError } from '../values/cellError';
import { createNumberValue } from '../values/cellValue';
import {
  assertTextLength,
  coerceToBoolean,
  coerceToNumber,
  coerceToText,
} from '../values/coercion';
import { listValues, type Operand } from '../values/matrix';
import {
  defineFunction,
  defineGroupFunction,
  defineListFunction,
} from './definition';
import {
  INTEGER,
  makeOptional,
  RANGE_OR_VALUE,
  TEXT,
  VALID_VALUE,
} from './parameters';

function assertAtLeast(argument: number, minimum: number): void {
  if (argument < minimum) {
    throw new CellError('invalidArgument');
  }
}

/** `position` starts at 1. */
function sliceCharacters(
  text: string,
  position: number,
  count: number,
): string {
  assertAtLeast(position, 1);
  assertAtLeast(count, 0);
  return Array.from(text)
    .slice(position - 1, position - 1 + count)
    .join('');
}

/** Checks the length first, so that an oversized result is never built. */
function joinTexts(texts: string[], separator: string): string {
  assertTextLength(
    sumBy(texts, text => text.length) + separator.length * (texts.length - 1),
  );
  return texts.join(separator);
}

function listTexts(operands: Operand[]): string[] {
  return operands.flatMap(listValues).map(coerceToText);
}

/** Without `occurrence`, which starts at 1, every occurrence is replaced. */
function substituteText(
  text: string,
  search: string,
  replacement: string,
  occurrence: number | undefined,
): string {
  const parts = search === '' ? [text] : text.split(search);
  if (occurrence === undefined) {
    return joinTexts(parts, replacement);
  }
  assertAtLeast(occurrence, 1);
  if (occurrence >= parts.length) {
    return text;
  }
  const before = parts.slice(0, occurrence).join(search);
  const after = parts.slice(occurrence).join(search);
  return joinTexts([before, after], replacement);
}

function findText(search: string, text: string, startPosition: number): number {
  const skippedText = sliceCharacters(text, 1, startPosition - 1);
  const offset = text.indexOf(search, skippedText.length);
  if (offset < 0 || startPosition > countCharacters(text) + 1) {
    throw new CellError('textNotFound');
  }
  return countCharacters(text.slice(0, offset)) + 1;
}

/** As in Japanese Excel, the ideographic space counts, and a run keeps its first space. */
function trimSpaces(text: string): string {
  return text
    .replace(/([ \u3000])[ \u3000]+/g, '$1')
    .replace(/^[ \u3000]|[ \u3000]$/g, '');
}

export const TEXT_FUNCTIONS = {
  CONCAT: defineListFunction(RANGE_OR_VALUE, operands =>
    joinTexts(listTexts(operands), ''),
  ),
  CONCATENATE: defineListFunction(TEXT, texts => joinTexts(texts, '')),
  TEXTJOIN: defineGroupFunction(
    [TEXT, VALID_VALUE],
    [RANGE_OR_VALUE],
    ([separator, skipsEmpty], groups) => {
      const texts = listTexts(groups.flat());
      // Excel reads an empty second argument as TRUE.
      return joinTexts(
        coerceToBoolean(skipsEmpty ?? true)
          ? texts.filter(text => text !== '')
          : texts,
        separator,
      );
    },
  ),
  LEN: defineFunction([TEXT], countCharacters),
  LEFT: defineFunction([TEXT, makeOptional(INTEGER, 1)], (text, count) =>
    sliceCharacters(text, 1, count),
  ),
  RIGHT: defineFunction([TEXT, makeOptional(INTEGER, 1)], (text, count) =>
    sliceCharacters(
      text,
      Math.max(countCharacters(text) - count, 0) + 1,
      count,
    ),
  ),
  MID: defineFunction([TEXT, INTEGER, INTEGER], sliceCharacters),
  TRIM: defineFunction([TEXT], trimSpaces),
  UPPER: defineFunction([TEXT], text => text.toUpperCase()),
  LOWER: defineFunction([TEXT], text => text.toLowerCase()),
  SUBSTITUTE: defineFunction(
    [TEXT, TEXT, TEXT, makeOptional(INTEGER, undefined)],
    substituteText,
  ),
  FIND: defineFunction([TEXT, TEXT, makeOptional(INTEGER, 1)], findText),
  VALUE: defineFunction([VALID_VALUE], value =>
    typeof value === 'boolean'
      ? new CellError('invalidArgument')
      : createNumberValue(coerceToNumber(value).number),
  ),
};
