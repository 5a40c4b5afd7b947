import {
  getColumnName,
  isInGrid,
  parseCellRef,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import type { Reference } from '../../formula/reference';
import {
  readCell,
  updateEntries,
  writeCells,
  type SheetContent,
} from './content';
import {
  getLength,
  getTopLeft,
  GRID_RANGE,
  listColumnIndexes,
  listPositions,
  movePosition,
  type Axis,
} from './ranges';
import { rewriteReferences } from './references';
import { EditRefusal } from './refusal';

/** Inserts `count` rows or columns at `index`. A negative `count` deletes from there. */
type Splice = { axis: Axis; index: number; count: number };

function spliceReference(
  reference: Reference,
  { axis, index, count }: Splice,
): Reference | undefined {
  const { shape, from, to } = reference;
  if (shape === (axis === 'rowIndex' ? 'columns' : 'rows')) {
    return reference;
  }
  const first = Math.min(from[axis], to[axis]);
  const last = Math.max(from[axis], to[axis]);
  // A deleted edge moves inwards to the nearest remaining cell.
  const newFirst = first < index ? first : Math.max(first + count, index);
  const newLast = Math.min(
    last < index ? last : Math.max(last + count, index - 1),
    getLength(GRID_RANGE, axis) - 1,
  );
  return newFirst <= newLast
    ? {
        shape,
        from: { ...from, [axis]: newFirst },
        to: { ...to, [axis]: newLast },
      }
    : undefined;
}

/** Where the cell at `position` was before. An inserted cell takes its format from the one that it displaced. */
function getSourcePosition(
  position: CellPosition,
  { axis, index, count }: Splice,
): CellPosition {
  return position[axis] < index
    ? position
    : { ...position, [axis]: Math.max(position[axis] - count, index) };
}

function applySplice(content: SheetContent, splice: Splice): SheetContent {
  const { axis, index, count } = splice;
  const writes = listPositions(GRID_RANGE).map(position => {
    const { input, format } = readCell(
      content,
      getSourcePosition(position, splice),
    );
    const isInserted =
      position[axis] >= index && position[axis] < index + count;
    return {
      position,
      format,
      input: isInserted
        ? ''
        : rewriteReferences(input, reference =>
            spliceReference(reference, splice),
          ),
    };
  });
  const columnWidths = updateEntries(
    content.columnWidths,
    listColumnIndexes(GRID_RANGE).map(columnIndex => {
      const source = getSourcePosition({ rowIndex: 0, columnIndex }, splice);
      return [
        getColumnName(columnIndex),
        content.columnWidths[getColumnName(source.columnIndex)],
      ];
    }),
  );
  return { ...writeCells(content, writes), columnWidths };
}

/** Inserts as many rows or columns as `range` spans, before it. */
export function insertLines(
  content: SheetContent,
  range: CellRange,
  axis: Axis,
): SheetContent {
  const index = getTopLeft(range)[axis];
  const count = getLength(range, axis);
  const isOverflowing = Object.keys(content.cells)
    .map(parseCellRef)
    .some(
      position =>
        position[axis] >= index &&
        !isInGrid(movePosition(position, axis, count)),
    );
  if (isOverflowing) {
    throw new EditRefusal('insertOutsideGrid');
  }
  return applySplice(content, { axis, index, count });
}

/** Deletes the rows or columns that `range` spans. */
export function deleteLines(
  content: SheetContent,
  range: CellRange,
  axis: Axis,
): SheetContent {
  return applySplice(content, {
    axis,
    index: getTopLeft(range)[axis],
    count: -getLength(range, axis),
  });
}
