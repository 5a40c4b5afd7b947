import {
  COLUMN_COUNT,
  ROW_COUNT,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { getColumnWidth } from './columnWidths';
import type { SheetContent } from './content';

export const ROW_HEIGHT = 38;
export const ROW_HEADER_WIDTH = 38;
export const COLUMN_HEADER_HEIGHT = 30;

/** The `rowIndex` of a column header, and the `columnIndex` of a row header. */
export const HEADER_INDEX = -1;

/** Keeps the handle of the last row and column within reach. */
const END_PADDING = 24;

export type Point = { x: number; y: number };

export type GridLayout = {
  /** The left edge of each column, then the right edge of the last. */
  columnOffsets: number[];
  frozenRowCount: number;
  /** The size of the visible cell area, without the headers. */
  width: number;
  height: number;
};

export function getColumnOffsets(
  columnWidths: SheetContent['columnWidths'],
  scale: number,
): number[] {
  const offsets = [0];
  for (let columnIndex = 0; columnIndex < COLUMN_COUNT; columnIndex += 1) {
    offsets.push(
      offsets[columnIndex] +
        Math.round(getColumnWidth(columnWidths, columnIndex) * scale),
    );
  }
  return offsets;
}

export function getRangeFrame(
  columnOffsets: number[],
  { top, left, bottom, right }: CellRange,
): { top: number; left: number; width: number; height: number } {
  return {
    top: top * ROW_HEIGHT,
    left: columnOffsets[left],
    width: columnOffsets[right + 1] - columnOffsets[left],
    height: (bottom - top + 1) * ROW_HEIGHT,
  };
}

/** Rounds a scroll offset up to the top left corner of a cell, so that the headers cut no cell. */
function alignScroll(columnOffsets: number[], { x, y }: Point): Point {
  return {
    x: columnOffsets.slice(0, COLUMN_COUNT).find(offset => offset >= x) ?? x,
    y: Math.max(0, Math.ceil(y / ROW_HEIGHT)) * ROW_HEIGHT,
  };
}

export function getMaxScroll({
  columnOffsets,
  width,
  height,
}: GridLayout): Point {
  return alignScroll(columnOffsets, {
    x: columnOffsets[COLUMN_COUNT] + END_PADDING - width,
    y: ROW_COUNT * ROW_HEIGHT + END_PADDING - height,
  });
}

export function isRangeVisible(
  layout: GridLayout,
  scroll: Point,
  range: CellRange,
): boolean {
  const { top, left, width, height } = getRangeFrame(
    layout.columnOffsets,
    range,
  );
  return (
    left < scroll.x + layout.width &&
    left + width > scroll.x &&
    top < scroll.y + layout.height &&
    top + height > scroll.y
  );
}

/** On each axis, `scroll` if it shows a whole cell of `range`, or else the nearest aligned offset that does. */
export function getRevealingScroll(
  layout: GridLayout,
  scroll: Point,
  range: CellRange,
): Point {
  const { columnOffsets, frozenRowCount, width, height } = layout;
  const minScroll = {
    x: columnOffsets[range.left + 1] - width,
    y: (range.top + 1) * ROW_HEIGHT - height,
  };
  const alignedMinScroll = alignScroll(columnOffsets, minScroll);
  const maxScroll = getMaxScroll(layout);
  const isFrozen = range.bottom < frozenRowCount;
  return {
    x: Math.min(
      scroll.x < minScroll.x ? alignedMinScroll.x : scroll.x,
      columnOffsets[range.right],
      maxScroll.x,
    ),
    y: Math.min(
      scroll.y < minScroll.y ? alignedMinScroll.y : scroll.y,
      isFrozen ? scroll.y : (range.bottom - frozenRowCount) * ROW_HEIGHT,
      maxScroll.y,
    ),
  };
}

/** The nearest cell to a point measured from the top left of A1. */
export function getNearestCell(
  columnOffsets: number[],
  { x, y }: Point,
): CellPosition {
  'worklet';
  let columnIndex = 0;
  while (
    columnIndex < COLUMN_COUNT - 1 &&
    columnOffsets[columnIndex + 1] <= x
  ) {
    columnIndex += 1;
  }
  return {
    rowIndex: Math.min(Math.max(Math.floor(y / ROW_HEIGHT), 0), ROW_COUNT - 1),
    columnIndex,
  };
}

/** Converts a point of the grid view to one measured from the top left of A1. */
export function getContentPoint(
  layout: GridLayout,
  scroll: Point,
  point: Point,
): Point {
  'worklet';
  const y = point.y - COLUMN_HEADER_HEIGHT;
  const isFrozen = y >= 0 && y < layout.frozenRowCount * ROW_HEIGHT;
  return {
    x: point.x - ROW_HEADER_WIDTH + scroll.x,
    y: isFrozen ? y : y + scroll.y,
  };
}

/** The cell or header at a point of the grid view. */
export function getTargetAt(
  layout: GridLayout,
  scroll: Point,
  point: Point,
): CellPosition {
  'worklet';
  const { rowIndex, columnIndex } = getNearestCell(
    layout.columnOffsets,
    getContentPoint(layout, scroll, point),
  );
  return {
    rowIndex: point.y < COLUMN_HEADER_HEIGHT ? HEADER_INDEX : rowIndex,
    columnIndex: point.x < ROW_HEADER_WIDTH ? HEADER_INDEX : columnIndex,
  };
}
