import { DAYS_PER_WEEK } from '../../constants/time';

export type GridMetrics = {
  weekdayRowHeight: number;
  rowHeight: number;
  /** The diameter of the circle behind a day's number. */
  circleSize: number;
  dotSize: number;
  fontSize: number;
};

/** The height of the weekday row, as a multiple of `rowHeight`. */
const WEEKDAY_ROW_SCALE = 0.7;
const MAX_CELL_ASPECT_RATIO = 1.2;
const MIN_FONT_SIZE = 11;

/** Scales a month grid of `weekCount` rows to fill `width` and fit in `height`. */
export function getGridMetrics(
  { width, height }: { width: number; height: number },
  weekCount: number,
): GridMetrics {
  const columnWidth = width / DAYS_PER_WEEK;
  const rowHeight = Math.floor(
    Math.min(
      height / (weekCount + WEEKDAY_ROW_SCALE),
      columnWidth * MAX_CELL_ASPECT_RATIO,
    ),
  );
  const circleSize = Math.floor(Math.min(rowHeight * 0.76, columnWidth * 0.86));
  return {
    weekdayRowHeight: Math.floor(rowHeight * WEEKDAY_ROW_SCALE),
    rowHeight,
    circleSize,
    dotSize: Math.round(2 + circleSize * 0.08),
    fontSize: Math.max(MIN_FONT_SIZE, Math.round(4 + circleSize * 0.37)),
  };
}
