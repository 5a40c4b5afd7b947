import { getStroke } from 'perfect-freehand';
import type { Brush, Stroke } from '../../types/drawing';
import { memoizeWeakly } from '../../utils/memoizeWeakly';

/** Outlines use integers at this multiple of page coordinates, which keeps path data short. */
export const OUTLINE_SCALE = 10;

/** How much a fast movement narrows the line. */
const THINNING: Record<Brush['tool'], number> = { pen: 0.3, marker: 0 };

/** The SVG path data of the area that `stroke` covers, scaled by `OUTLINE_SCALE`. */
export const getOutlinePath = memoizeWeakly(
  ({ tool, width, points }: Stroke): string => {
    const outline = getStroke(points, {
      size: width,
      thinning: THINNING[tool],
      streamline: 0.3,
      last: true,
    });

    function formatMidpoint(first: number[], second: number[]): string {
      const x = Math.round(((first[0] + second[0]) / 2) * OUTLINE_SCALE);
      const y = Math.round(((first[1] + second[1]) / 2) * OUTLINE_SCALE);
      return `${x} ${y}`;
    }

    // Each vertex is the control point of a curve between the midpoints of its two edges.
    const curves = outline.map((vertex, index) => {
      const x = Math.round(vertex[0] * OUTLINE_SCALE);
      const y = Math.round(vertex[1] * OUTLINE_SCALE);
      const nextVertex = outline[(index + 1) % outline.length];
      return `Q${x} ${y} ${formatMidpoint(vertex, nextVertex)}`;
    });
    const start = formatMidpoint(outline[outline.length - 1], outline[0]);
    return `M${start}${curves.join('')}Z`;
  },
);
