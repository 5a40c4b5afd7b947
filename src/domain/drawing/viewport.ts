import { clamp } from 'es-toolkit';
import type { Point } from '../../types/drawing';
import { PAGE_HEIGHT, PAGE_WIDTH, roundCoordinate } from './page';

type ViewSize = { width: number; height: number };

export type ViewPosition = { x: number; y: number };

/** The position of the page's top left corner in the view, and its uniform scale. */
export type Viewport = ViewPosition & { scale: number };

const PAGE_MARGIN = 8;

/** Relative to the scale that fits the page's width. */
const MAX_ZOOM_FACTOR = 4;

/** Width over height. A small portrait phone passes 1 when a banner shortens the view. */
const MIN_LANDSCAPE_ASPECT_RATIO = 1.4;

function getFitWidthScale({ width }: ViewSize): number {
  return (width - 2 * PAGE_MARGIN) / PAGE_WIDTH;
}

function getFitPageScale(size: ViewSize): number {
  return Math.min(
    getFitWidthScale(size),
    (size.height - 2 * PAGE_MARGIN) / PAGE_HEIGHT,
  );
}

function clampOffset(
  offset: number,
  pageLength: number,
  viewLength: number,
): number {
  const freeLength = viewLength - pageLength;
  return freeLength >= 2 * PAGE_MARGIN
    ? freeLength / 2
    : clamp(offset, freeLength - PAGE_MARGIN, PAGE_MARGIN);
}

/** Centres the page on an axis where it fits, and otherwise stops it at its edges. */
export function clampViewport(
  { x, y, scale }: Viewport,
  size: ViewSize,
): Viewport {
  return {
    x: clampOffset(x, PAGE_WIDTH * scale, size.width),
    y: clampOffset(y, PAGE_HEIGHT * scale, size.height),
    scale,
  };
}

export function getWholePageViewport(size: ViewSize): Viewport {
  return clampViewport({ x: 0, y: 0, scale: getFitPageScale(size) }, size);
}

/** In landscape the whole page is too small to write on, so its top fills the width. */
export function getInitialViewport(size: ViewSize): Viewport {
  return size.width / size.height >= MIN_LANDSCAPE_ASPECT_RATIO
    ? { x: PAGE_MARGIN, y: PAGE_MARGIN, scale: getFitWidthScale(size) }
    : getWholePageViewport(size);
}

/** Keeps the page point under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  size: ViewSize,
  focus: ViewPosition,
  factor: number,
): Viewport {
  const scale = clamp(
    viewport.scale * factor,
    getFitPageScale(size),
    getFitWidthScale(size) * MAX_ZOOM_FACTOR,
  );
  const ratio = scale / viewport.scale;
  return {
    x: focus.x - (focus.x - viewport.x) * ratio,
    y: focus.y - (focus.y - viewport.y) * ratio,
    scale,
  };
}

export function getPagePoint(
  viewport: Viewport,
  position: ViewPosition,
): Point {
  return [
    roundCoordinate((position.x - viewport.x) / viewport.scale),
    roundCoordinate((position.y - viewport.y) / viewport.scale),
  ];
}

/** The SVG `viewBox` of the part of the page that the view shows. */
export function getViewBox(
  { x, y, scale }: Viewport,
  { width, height }: ViewSize,
): string {
  return [-x, -y, width, height].map(value => value / scale).join(' ');
}
