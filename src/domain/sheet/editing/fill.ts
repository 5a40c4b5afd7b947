import { takeWhile } from 'es-toolkit';
import type { Cells } from '../../../types/sheet';
import {
  createRange,
  isInRange,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import {
  readCell,
  writeCells,
  type CellWrite,
  type SheetContent,
} from './content';
import {
  getBottomRight,
  getLength,
  getTopLeft,
  listLines,
  type Axis,
} from './ranges';
import { shiftReferences } from './references';
import { expandRange, findTable, isFilled } from './regions';
import { detectSeries } from './series';

/**
 * The range that a fill along `axis` covers, if there is anything to fill. A selection one
 * cell long extends over the empty cells after it, to the end of its table.
 */
export function getFillRange(
  cells: Cells,
  selection: CellRange,
  axis: Axis,
): CellRange | undefined {
  if (getLength(selection, axis) > 1) {
    return selection;
  }
  const start = getTopLeft(selection);
  const end = getBottomRight(selection);
  const table = findTable(cells, start);
  const block = isInRange(start, table) ? table : expandRange(cells, selection);
  const blockEndIndex = getBottomRight(block)[axis];
  const emptyCount = Math.min(
    ...listLines(
      createRange(start, { ...end, [axis]: blockEndIndex }),
      axis,
    ).map(
      line =>
        takeWhile(line.slice(1), position => !isFilled(cells, position)).length,
    ),
  );
  return emptyCount > 0
    ? createRange(start, { ...end, [axis]: end[axis] + emptyCount })
    : undefined;
}

/** The leading filled cells are the seeds. In a line with no empty cell, the first one is. */
function fillLine(content: SheetContent, line: CellPosition[]): CellWrite[] {
  const filledCount = takeWhile(line, position =>
    isFilled(content.cells, position),
  ).length;
  if (filledCount === 0) {
    return [];
  }
  const seedCount = filledCount === line.length ? 1 : filledCount;
  const seeds = line
    .slice(0, seedCount)
    .map(position => readCell(content, position));
  const getSeriesInput = detectSeries(seeds.map(seed => seed.input));
  return line.slice(seedCount).map((position, offset) => {
    const seedIndex = offset % seedCount;
    const { input, format } = seeds[seedIndex];
    return {
      position,
      format,
      input:
        getSeriesInput?.(seedCount + offset) ??
        shiftReferences(input, line[seedIndex], position),
    };
  });
}

export function fillCells(
  content: SheetContent,
  range: CellRange,
  axis: Axis,
): SheetContent {
  return writeCells(
    content,
    listLines(range, axis).flatMap(line => fillLine(content, line)),
  );
}
