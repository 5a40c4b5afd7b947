import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { ROW_COUNT } from '../../formula/grid';

/** A tie goes to the earlier one: `1,5;2,5` has decimal commas. */
const DELIMITERS = ['\t', ';', ','];

const QUOTED_PATTERN = /"[^"]*"/g;

/** `score` is how many rows split into the same number of fields, less the quoting errors. */
type Candidate = { delimiter: string; score: number };

function evaluateDelimiter(text: string, delimiter: string): Candidate {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    preview: ROW_COUNT,
  });
  const splitRows = data.filter(fields => fields.length > 1);
  const rowCounts = Object.values(countBy(splitRows, fields => fields.length));
  return { delimiter, score: Math.max(0, ...rowCounts) - errors.length };
}

/** Papa Parse's own guess is misled by a title above the header and by decimal commas. */
export function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter =>
    evaluateDelimiter(text, delimiter),
  ).filter(({ score }) => score > 0);
  return maxBy(candidates, ({ score }) => score)?.delimiter ?? ',';
}

/** Turns `a, b` into `a,b` when a space follows every delimiter outside quotes. */
export function removeDelimiterSpaces(text: string, delimiter: string): string {
  const unquotedText = text.replace(QUOTED_PATTERN, ' ');
  if (new RegExp(`[${delimiter}][^ \\n]`).test(unquotedText)) {
    return text;
  }
  const pattern = new RegExp(
    `(${QUOTED_PATTERN.source})|([${delimiter}]) `,
    'g',
  );
  return text.replace(pattern, '$1$2');
}
