import { mapValues } from 'es-toolkit';
import Papa from 'papaparse';
import {
  createRange,
  formatCellRef,
  isInGrid,
  type CellRange,
} from '../../formula/grid';
import { addFormulaGuard, removeFormulaGuard } from '../csv/formulaGuard';
import { getColumnCount, trimTable } from '../csv/table';
import { getDisplayText } from '../values/formatting';
import { escapeInput } from '../values/input';
import {
  readCell,
  writeCells,
  type CellWrite,
  type SheetContent,
  type ValueGetter,
} from './content';
import {
  getBottomRight,
  getLength,
  getTopLeft,
  listPositions,
  listRows,
} from './ranges';
import { redirectReferences, shiftReferences } from './references';
import { EditRefusal } from './refusal';
import { trimRange } from './regions';

/** Copied cells. `text` is what the system clipboard holds for them. */
export type Clip = { source: SheetContent; range: CellRange; text: string };

const DELIMITER = '\t';

export function createClip(
  source: SheetContent,
  range: CellRange,
  getValue: ValueGetter,
): Clip {
  const filledRange = trimRange(source.cells, range);
  const textRange = createRange(
    getTopLeft(range),
    filledRange && getBottomRight(filledRange),
  );
  const rows = listRows(textRange).map(positions =>
    positions.map(formatCellRef).map(cellRef => {
      const value = getValue(cellRef);
      return typeof value === 'string'
        ? addFormulaGuard(value)
        : getDisplayText(value, source.cellFormats[cellRef]);
    }),
  );
  return {
    source,
    range,
    text: Papa.unparse(rows, { delimiter: DELIMITER, newline: '\n' }),
  };
}

/** On an axis where `selection` is a multiple of the pasted block, the block repeats. */
function getTargetRange(
  selection: CellRange,
  rowCount: number,
  columnCount: number,
): CellRange {
  const { top, left, bottom, right } = selection;
  return {
    top,
    left,
    bottom:
      getLength(selection, 'rowIndex') % rowCount === 0
        ? bottom
        : top + rowCount - 1,
    right:
      getLength(selection, 'columnIndex') % columnCount === 0
        ? right
        : left + columnCount - 1,
  };
}

function getClipTargetRange(selection: CellRange, range: CellRange): CellRange {
  return getTargetRange(
    selection,
    getLength(range, 'rowIndex'),
    getLength(range, 'columnIndex'),
  );
}

function writeWithinGrid(
  content: SheetContent,
  writes: CellWrite[],
): SheetContent {
  if (
    writes.some(({ position, input }) => input !== '' && !isInGrid(position))
  ) {
    throw new EditRefusal('pasteOutsideGrid');
  }
  return writeCells(
    content,
    writes.filter(({ position }) => isInGrid(position)),
  );
}

export function pasteClip(
  content: SheetContent,
  selection: CellRange,
  { source, range }: Clip,
): SheetContent {
  const sourceRows = listRows(range);
  const writes = listRows(getClipTargetRange(selection, range)).flatMap(
    (positions, rowOffset) => {
      const sourceRow = sourceRows[rowOffset % sourceRows.length];
      return positions.map((position, columnOffset) => {
        const sourcePosition = sourceRow[columnOffset % sourceRow.length];
        const { input, format } = readCell(source, sourcePosition);
        return {
          position,
          format,
          input: shiftReferences(input, sourcePosition, position),
        };
      });
    },
  );
  return writeWithinGrid(content, writes);
}

/** Where the cells of `range` go when they are cut and then pasted into `selection`. */
export function getMovedRange(
  selection: CellRange,
  range: CellRange,
): CellRange {
  return getClipTargetRange(createRange(getTopLeft(selection)), range);
}

/** Completes a cut. Formulas anywhere in the sheet follow the moved cells. */
export function moveCells(
  content: SheetContent,
  selection: CellRange,
  range: CellRange,
): SheetContent {
  const target = getMovedRange(selection, range);
  const redirected = {
    ...content,
    cells: mapValues(content.cells, input =>
      redirectReferences(input, range, target),
    ),
  };
  const sourcePositions = listPositions(range);
  return writeWithinGrid(redirected, [
    ...sourcePositions.map(position => ({
      position,
      input: '',
      format: undefined,
    })),
    ...listPositions(target).map((position, index) => ({
      position,
      ...readCell(redirected, sourcePositions[index]),
    })),
  ]);
}

function parseTabSeparatedText(text: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: DELIMITER });
  // In prose, quotation marks are content. fastMode does not interpret them.
  return errors.length === 0
    ? data
    : Papa.parse<string[]>(text, { delimiter: DELIMITER, fastMode: true }).data;
}

/** Pastes text from another app. It never becomes a formula. */
export function pasteText(
  content: SheetContent,
  selection: CellRange,
  text: string,
): SheetContent {
  const rows = trimTable(parseTabSeparatedText(text));
  const columnCount = getColumnCount(rows);
  if (columnCount === 0) {
    throw new EditRefusal('nothingToPaste');
  }
  const target = getTargetRange(selection, rows.length, columnCount);
  if (!isInGrid(getBottomRight(target))) {
    throw new EditRefusal('pasteOutsideGrid');
  }
  const writes = listRows(target).flatMap((positions, rowOffset) =>
    positions.map((position, columnOffset) => {
      const field =
        rows[rowOffset % rows.length][columnOffset % columnCount] ?? '';
      return {
        ...readCell(content, position),
        position,
        input: escapeInput(removeFormulaGuard(field)),
      };
    }),
  );
  return writeCells(content, writes);
}
