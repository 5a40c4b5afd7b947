import {
  COLUMN_COUNT,
  createRange,
  ROW_COUNT,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import {
  COLUMN_HEADER_HEIGHT,
  getContentPoint,
  getTargetAt,
  HEADER_INDEX,
  ROW_HEADER_WIDTH,
  ROW_HEIGHT,
  type GridLayout,
  type Point,
} from './gridGeometry';

export type RangeDrag = {
  /** The cell or header at the fixed end of the range. */
  anchor: CellPosition;
  /** From the finger to the point that selects. A handle is on a corner, outside its cell. */
  offset: Point;
};

/** `point` is the finger's position in the grid view. */
export type ActiveDrag = RangeDrag & { point: Point };

const HANDLE_TOUCH_RADIUS = 22;
const HANDLE_INSET = ROW_HEIGHT / 2;
const AUTO_SCROLL_MARGIN = 16;

/** The range from `anchor` to `focus`. A header as `anchor` selects whole rows or columns. */
export function getDraggedRange(
  anchor: CellPosition,
  focus = anchor,
): CellRange {
  return {
    ...createRange(anchor, focus),
    ...(anchor.rowIndex === HEADER_INDEX && { top: 0, bottom: ROW_COUNT - 1 }),
    ...(anchor.columnIndex === HEADER_INDEX && {
      left: 0,
      right: COLUMN_COUNT - 1,
    }),
  };
}

/**
 * The drag that resizes `range` from `point`: a corner handle, or a header of selected
 * whole rows or columns. Anywhere else a drag scrolls.
 */
export function findResizeDrag(
  layout: GridLayout,
  scroll: Point,
  range: CellRange,
  point: Point,
): RangeDrag | undefined {
  'worklet';
  const { top, left, bottom, right } = range;
  const { rowIndex, columnIndex } = getTargetAt(layout, scroll, point);
  const hasAllRows = bottom - top + 1 === ROW_COUNT;
  const hasAllColumns = right - left + 1 === COLUMN_COUNT;
  if (hasAllRows || hasAllColumns) {
    const isOnSelectedHeader = hasAllRows
      ? rowIndex === HEADER_INDEX && columnIndex >= left && columnIndex <= right
      : columnIndex === HEADER_INDEX && rowIndex >= top && rowIndex <= bottom;
    const anchor = hasAllRows
      ? { rowIndex, columnIndex: left }
      : { rowIndex: top, columnIndex };
    return isOnSelectedHeader ? { anchor, offset: { x: 0, y: 0 } } : undefined;
  }
  const { x, y } = getContentPoint(layout, scroll, point);
  const handle = [
    {
      anchor: { rowIndex: top, columnIndex: left },
      distanceX: layout.columnOffsets[right + 1] - x,
      distanceY: (bottom + 1) * ROW_HEIGHT - y,
      inset: -HANDLE_INSET,
    },
    {
      anchor: { rowIndex: bottom, columnIndex: right },
      distanceX: layout.columnOffsets[left] - x,
      distanceY: top * ROW_HEIGHT - y,
      inset: HANDLE_INSET,
    },
  ].find(
    ({ distanceX, distanceY }) =>
      Math.hypot(distanceX, distanceY) <= HANDLE_TOUCH_RADIUS,
  );
  return (
    handle && {
      anchor: handle.anchor,
      offset: {
        x: handle.distanceX + handle.inset,
        y: handle.distanceY + handle.inset,
      },
    }
  );
}

/** Per axis, -1 or 1 while a drag at `point` is at an edge of the scrolling cells, and otherwise 0. */
export function getAutoScrollDirection(
  layout: GridLayout,
  anchor: CellPosition,
  point: Point,
): Point {
  'worklet';
  const x = point.x - ROW_HEADER_WIDTH;
  const y = point.y - COLUMN_HEADER_HEIGHT;
  const directionX =
    Number(x > layout.width - AUTO_SCROLL_MARGIN) - Number(x < 0);
  const directionY =
    Number(y > layout.height - AUTO_SCROLL_MARGIN) -
    Number(y < layout.frozenRowCount * ROW_HEIGHT);
  return {
    x: anchor.columnIndex === HEADER_INDEX ? 0 : directionX,
    y: anchor.rowIndex === HEADER_INDEX ? 0 : directionY,
  };
}
