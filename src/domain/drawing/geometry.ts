import { clamp, range } from 'es-toolkit';
import type { Point } from '../../types/drawing';

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second[0] - first[0], second[1] - first[1]);
}

function interpolatePoint(start: Point, end: Point, ratio: number): Point {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
  ];
}

/** Points from `start` to `end`, both included, at most `spacing` apart. */
export function sampleSegment(
  start: Point,
  end: Point,
  spacing: number,
): Point[] {
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / spacing));
  return range(stepCount + 1).map(step =>
    interpolatePoint(start, end, step / stepCount),
  );
}

export function getSegmentDistance(
  point: Point,
  start: Point,
  end: Point,
): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection =
    (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const ratio = squaredLength === 0 ? 0 : projection / squaredLength;
  return getDistance(point, interpolatePoint(start, end, clamp(ratio, 0, 1)));
}
