import { countBy, maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { ROW_COUNT } from '../../formula/grid';

/** A tie goes to the earlier one: `1,5;2,5` has decimal commas. */
const DELIMITERS = ['\t', ';', ','];

/** How many rows `delimiter` splits into the same number of fields, less its quoting errors. */
function scoreDelimiter(text: string, delimiter: string): number {
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    preview: ROW_COUNT,
  });
  const splitRows = data.filter(fields => fields.length > 1);
  const rowCounts = Object.values(countBy(splitRows, fields => fields.length));
  return Math.max(0, ...rowCounts) - errors.length;
}

/** Papa Parse's own guess is misled by a title above the header and by decimal commas. */
export function chooseDelimiter(text: string): string {
  const candidates = DELIMITERS.map(delimiter => ({
    delimiter,
    score: scoreDelimiter(text, delimiter),
  }));
  return (
    maxBy(
      candidates.filter(({ score }) => score > 0),
      ({ score }) => score,
    )?.delimiter ?? ','
  );
}
