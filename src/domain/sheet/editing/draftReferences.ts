import { uniq } from 'es-toolkit';
import type { CellRange } from '../../formula/grid';
import { formatReference } from '../../formula/reference';
import { insertText, listTokensBeforeCaret, type Draft } from './draft';
import { formatRange } from './ranges';
import { listReferences, mapCorners, type ReferenceSpan } from './references';

const OPERAND_END_SYMBOLS = [')', '}', '%'];

/** References to the same cells share a `colorIndex`. */
export function listColoredReferences(
  text: string,
  colorCount: number,
): (ReferenceSpan & { colorIndex: number })[] {
  const spans = listReferences(text);
  const names = spans.map(span => formatRange(span.range));
  const distinctNames = uniq(names);
  return spans.map((span, index) => ({
    ...span,
    colorIndex: distinctNames.indexOf(names[index]) % colorCount,
  }));
}

/** The reference that contains or touches the selection. */
export function findActiveReference({
  text,
  start,
  end,
}: Draft): ReferenceSpan | undefined {
  return listReferences(text).find(
    span => span.start <= start && end <= span.end,
  );
}

export function isOperandExpected(draft: Draft): boolean {
  const token = listTokensBeforeCaret(draft).pop();
  return token?.type === 'symbol' && !OPERAND_END_SYMBOLS.includes(token.text);
}

/** Replaces the active reference, if there is one. */
export function insertReference(draft: Draft, range: CellRange): Draft {
  return insertText(draft, formatRange(range), findActiveReference(draft));
}

/** Cycles the active reference through A1, $A$1, A$1 and $A1. Without one, it types a dollar sign. */
export function toggleAbsoluteReference(draft: Draft): Draft {
  const span = findActiveReference(draft);
  if (!span) {
    return insertText(draft, '$');
  }
  const { shape, from } = span.reference;
  const isRowAbsolute =
    shape === 'rows'
      ? !from.isRowAbsolute
      : from.isRowAbsolute === from.isColumnAbsolute;
  const toggled = mapCorners(span.reference, corner => ({
    ...corner,
    isRowAbsolute,
    isColumnAbsolute: !from.isColumnAbsolute,
  }));
  return insertText(draft, formatReference(toggled), span);
}
