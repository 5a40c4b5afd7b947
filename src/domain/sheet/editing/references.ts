import { isEqual } from 'es-toolkit';
import {
  isInRange,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import {
  formatReference,
  getReferencedRange,
  parseReference,
  type Reference,
  type ReferenceCorner,
} from '../../formula/reference';
import { tokenizeFormula } from '../../formula/tokenizer';
import { isFormula } from '../values/input';

/** A reference at `input.slice(start, end)`. */
export type ReferenceSpan = {
  reference: Reference;
  range: CellRange;
  start: number;
  end: number;
};

const DELETED_REFERENCE = '#REF';

/** Omits references that start outside the grid. */
export function listReferences(input: string): ReferenceSpan[] {
  if (!isFormula(input)) {
    return [];
  }
  return tokenizeFormula(input)
    .filter(token => token.type === 'reference')
    .flatMap(({ text, start, end }) => {
      const reference = parseReference(text);
      const range = getReferencedRange(reference);
      return range ? [{ reference, range, start, end }] : [];
    });
}

/** A reference becomes #REF when `rewrite` returns undefined or moves it off the grid. */
export function rewriteReferences(
  input: string,
  rewrite: (reference: Reference) => Reference | undefined,
): string {
  return listReferences(input).reduceRight(
    (text, { reference, start, end }) => {
      const rewritten = rewrite(reference);
      if (isEqual(rewritten, reference)) {
        return text;
      }
      const replacement =
        rewritten && getReferencedRange(rewritten)
          ? formatReference(rewritten)
          : DELETED_REFERENCE;
      return text.slice(0, start) + replacement + text.slice(end);
    },
    input,
  );
}

export function mapCorners(
  { shape, from, to }: Reference,
  mapCorner: (corner: ReferenceCorner) => ReferenceCorner,
): Reference {
  return { shape, from: mapCorner(from), to: mapCorner(to) };
}

/** The input of a copy at `target`: relative references keep their distance. */
export function shiftReferences(
  input: string,
  source: CellPosition,
  target: CellPosition,
): string {
  const rowOffset = target.rowIndex - source.rowIndex;
  const columnOffset = target.columnIndex - source.columnIndex;
  return rewriteReferences(input, reference =>
    mapCorners(reference, corner => ({
      ...corner,
      rowIndex: corner.rowIndex + (corner.isRowAbsolute ? 0 : rowOffset),
      columnIndex:
        corner.columnIndex + (corner.isColumnAbsolute ? 0 : columnOffset),
    })),
  );
}

function isWithin({ from, to }: Reference, range: CellRange): boolean {
  return isInRange(from, range) && isInRange(to, range);
}

/** After a move, references to `source` point to `target`, and those to the overwritten cells are #REF. */
export function redirectReferences(
  input: string,
  source: CellRange,
  target: CellRange,
): string {
  return rewriteReferences(input, reference => {
    if (isWithin(reference, source)) {
      return mapCorners(reference, corner => ({
        ...corner,
        rowIndex: corner.rowIndex + target.top - source.top,
        columnIndex: corner.columnIndex + target.left - source.left,
      }));
    }
    return isWithin(reference, target) ? undefined : reference;
  });
}
