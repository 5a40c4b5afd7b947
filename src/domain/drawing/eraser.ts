import type { Point, Stroke } from '../../types/drawing';
import { memoizeWeakly } from '../../utils/memoizeWeakly';
import { getSegmentDistance, sampleSegment } from './geometry';

const getBounds = memoizeWeakly(({ points }: Stroke) => {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const point of points) {
    left = Math.min(left, point[0]);
    top = Math.min(top, point[1]);
    right = Math.max(right, point[0]);
    bottom = Math.max(bottom, point[1]);
  }
  return { left, top, right, bottom };
});

function isStrokeHit(stroke: Stroke, center: Point, radius: number): boolean {
  const { left, top, right, bottom } = getBounds(stroke);
  const maxDistance = radius + stroke.width / 2;
  return (
    center[0] >= left - maxDistance &&
    center[0] <= right + maxDistance &&
    center[1] >= top - maxDistance &&
    center[1] <= bottom + maxDistance &&
    stroke.points.some(
      (point, index, points) =>
        getSegmentDistance(center, points[index - 1] ?? point, point) <=
        maxDistance,
    )
  );
}

/**
 * Removes each stroke that an eraser of `width` touches from `start` to `end`.
 * Returns `strokes` itself when it touches none.
 */
export function eraseStrokes(
  strokes: Stroke[],
  start: Point,
  end: Point,
  width: number,
): Stroke[] {
  const radius = width / 2;
  const centers = sampleSegment(start, end, radius);
  const remainingStrokes = strokes.filter(
    stroke => !centers.some(center => isStrokeHit(stroke, center, radius)),
  );
  return remainingStrokes.length === strokes.length
    ? strokes
    : remainingStrokes;
}
