import { getStroke } from 'perfect-freehand';
import type { Brush, Stroke } from '../../types/drawing';
import { memoizeWeakly } from '../../utils/memoizeWeakly';

/** Outlines use integers at this multiple of page coordinates, which keeps path data short. */
export const OUTLINE_SCALE = 20;

/** How much a fast movement narrows the line. */
const THINNING: Record<Brush['tool'], number> = { pen: 0.3, marker: 0 };

/** Even, so that a midpoint is exact. `T` would carry a rounding error into every later curve. */
function scaleCoordinate(value: number): number {
  return 2 * Math.round((value * OUTLINE_SCALE) / 2);
}

/** The SVG path data of the area that `stroke` covers, scaled by `OUTLINE_SCALE`. */
export const getOutlinePath = memoizeWeakly(
  ({ tool, width, points }: Stroke): string => {
    const vertices = getStroke(points, {
      size: width,
      thinning: THINNING[tool],
      streamline: 0.3,
      last: true,
    }).map(vertex => [scaleCoordinate(vertex[0]), scaleCoordinate(vertex[1])]);
    const midpoints = vertices.map((vertex, index) => {
      const next = vertices[(index + 1) % vertices.length];
      return `${(vertex[0] + next[0]) / 2} ${(vertex[1] + next[1]) / 2}`;
    });
    // Each vertex is the control point of a curve between the midpoints of its two edges.
    // `T` derives it from the previous curve, so only the first is written.
    return `M${midpoints.at(-1)}Q${vertices[0].join(' ')} ${midpoints.join('T')}Z`;
  },
);
