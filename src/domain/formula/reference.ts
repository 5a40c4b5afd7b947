import {
  COLUMN_COUNT,
  createRange,
  getColumnIndex,
  getColumnName,
  isInGrid,
  parseCellRef,
  ROW_COUNT,
  type CellPosition,
  type CellRange,
} from './grid';

export type ReferenceCorner = CellPosition & {
  isRowAbsolute: boolean;
  isColumnAbsolute: boolean;
};

/**
 * `A1`, `A1:B5`, `A:B` or `1:5`, with its corners in the order written. For a
 * cell, `to` equals `from`. An axis that is not written is absolute and spans the grid.
 */
export type Reference = {
  shape: 'cell' | 'range' | 'columns' | 'rows';
  from: ReferenceCorner;
  to: ReferenceCorner;
};

const FIRST_POSITION = { rowIndex: 0, columnIndex: 0 };
const LAST_POSITION = {
  rowIndex: ROW_COUNT - 1,
  columnIndex: COLUMN_COUNT - 1,
};

function isLetter(character: string): boolean {
  return character >= 'A' && character <= 'Z';
}

/** `fallback` supplies the axis that `text` omits. */
function parseCorner(text: string, fallback: CellPosition): ReferenceCorner {
  const nameStart = text[0] === '$' && isLetter(text[1]) ? 1 : 0;
  let nameEnd = nameStart;
  while (isLetter(text[nameEnd])) {
    nameEnd += 1;
  }
  const hasColumn = nameEnd > 0;
  const hasRow = nameEnd < text.length;
  const rowStart = text[nameEnd] === '$' ? nameEnd + 1 : nameEnd;
  return {
    rowIndex: hasRow ? Number(text.slice(rowStart)) - 1 : fallback.rowIndex,
    columnIndex: hasColumn
      ? getColumnIndex(text.slice(nameStart, nameEnd))
      : fallback.columnIndex,
    isRowAbsolute: !hasRow || rowStart > nameEnd,
    isColumnAbsolute: !hasColumn || nameStart > 0,
  };
}

function getRangeShape(text: string): Reference['shape'] {
  if (isLetter(text[text.length - 1])) {
    return 'columns';
  }
  return isLetter(text[0]) || isLetter(text[1]) ? 'range' : 'rows';
}

/** `text` is the text of a reference token. The result may lie outside the grid. */
export function parseReference(text: string): Reference {
  const colonIndex = text.indexOf(':');
  if (colonIndex < 0) {
    const corner = parseCorner(text, FIRST_POSITION);
    return { shape: 'cell', from: corner, to: corner };
  }
  return {
    shape: getRangeShape(text),
    from: parseCorner(text.slice(0, colonIndex).trim(), FIRST_POSITION),
    to: parseCorner(text.slice(colonIndex + 1).trim(), LAST_POSITION),
  };
}

/**
 * Undefined when `reference` starts outside the grid. A range that only ends
 * outside it, such as `B2:B1000`, is clamped.
 */
export function getReferencedRange({
  from,
  to,
}: Reference): CellRange | undefined {
  const { top, left, bottom, right } = createRange(from, to);
  return isInGrid({ rowIndex: top, columnIndex: left })
    ? {
        top,
        left,
        bottom: Math.min(bottom, LAST_POSITION.rowIndex),
        right: Math.min(right, LAST_POSITION.columnIndex),
      }
    : undefined;
}

/** `text` is the text of a reference token. */
export function parseReferencedRange(text: string): CellRange | undefined {
  // Most references are a plain `A1`, which needs no more than this.
  const position = parseCellRef(text);
  if (isInGrid(position)) {
    return createRange(position, position);
  }
  return getReferencedRange(parseReference(text));
}

function formatCorner(
  corner: ReferenceCorner,
  shape: Reference['shape'],
): string {
  const column =
    (corner.isColumnAbsolute ? '$' : '') + getColumnName(corner.columnIndex);
  const row = (corner.isRowAbsolute ? '$' : '') + (corner.rowIndex + 1);
  return (shape === 'rows' ? '' : column) + (shape === 'columns' ? '' : row);
}

export function formatReference({ shape, from, to }: Reference): string {
  return shape === 'cell'
    ? formatCorner(from, shape)
    : `${formatCorner(from, shape)}:${formatCorner(to, shape)}`;
}
