import { countCharacters } from '../../utils/text';
import { isDoneInPeriod } from './completions';
import type { ChecklistState } from './overview';

export const MAX_ITEM_COUNT = 500;
export const MAX_ITEM_LENGTH = 500;

export type ItemError = 'blank' | 'tooLong' | 'tooMany';

const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
// A marker that can also start ordinary text, as in "-5°C" or "1.5 litres", needs a space after it.
const BULLET_PATTERN =
  /^(?:[•◦▪‣・･●■□☐☑☒✓✔✅]\uFE0F?|(?:[-*+–—○]|\d{1,3}[.)])(?=\s|$)|[0-9０-９]{1,3}[．）](?![0-9０-９]))\s*/;
const CHECKBOX_PATTERN = /^\[[ xX]?\]\s*/;

export function hasLineBreak(text: string): boolean {
  return LINE_BREAK_PATTERN.test(text);
}

export function joinLines(text: string): string {
  return text.split(LINE_BREAK_PATTERN).join(' ').trim();
}

/** One item text per line of `input`, without list markers and blank lines. */
export function parseItemTexts(input: string): string[] {
  return input
    .split(LINE_BREAK_PATTERN)
    .map(line =>
      line.trim().replace(BULLET_PATTERN, '').replace(CHECKBOX_PATTERN, ''),
    )
    .filter(text => text !== '');
}

export function validateItemText(text: string): ItemError | undefined {
  if (text === '') {
    return 'blank';
  }
  return countCharacters(text) > MAX_ITEM_LENGTH ? 'tooLong' : undefined;
}

export function validateNewItems(
  texts: readonly string[],
  existingCount: number,
): ItemError | undefined {
  if (texts.length === 0) {
    return 'blank';
  }
  if (existingCount + texts.length > MAX_ITEM_COUNT) {
    return 'tooMany';
  }
  return texts.map(validateItemText).find(error => error !== undefined);
}

/** The title, then one line per item. `parseItemTexts` reads those lines back. */
export function formatChecklistText({
  history,
  result,
}: ChecklistState): string {
  const lines = history.items.map(
    ({ item, logs }) =>
      `${isDoneInPeriod(logs, result, history.today) ? '☑' : '☐'} ${item.text}`,
  );
  return [history.checklist.title, ...lines].join('\n');
}
