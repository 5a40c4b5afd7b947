import type { MemoText } from '../../types/memo';
import type { RecordSummary } from '../../types/record';
import { countCharacters, truncateText } from '../../utils/text';

const MAX_DERIVED_TITLE_LENGTH = 60;

export function isBlankMemo({ title, body }: MemoText): boolean {
  return title.trim() === '' && body.trim() === '';
}

/** A missing title is derived from the first line, which stays in the body only if it was shortened. */
export function summarizeMemo(memo: MemoText): RecordSummary {
  const title = memo.title.trim();
  const body = memo.body.trim();
  if (title !== '') {
    return { title, body };
  }
  const [firstLine] = body.split('\n', 1);
  return countCharacters(firstLine) > MAX_DERIVED_TITLE_LENGTH
    ? { title: truncateText(firstLine, MAX_DERIVED_TITLE_LENGTH), body }
    : { title: firstLine.trim(), body: body.slice(firstLine.length).trim() };
}

/** The whole memo as plain text. */
export function formatMemoText({ title, body }: MemoText): string {
  return [title, body].filter(text => text.trim() !== '').join('\n\n');
}
