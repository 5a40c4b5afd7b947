import type { Point } from '../../types/drawing';

/** Both stroke formats store coordinates on a page of this size, so it must not change. */
export const PAGE_WIDTH = 600;
export const PAGE_HEIGHT = 960;

export function isOnPage([x, y]: Point): boolean {
  return x >= 0 && x <= PAGE_WIDTH && y >= 0 && y <= PAGE_HEIGHT;
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}
