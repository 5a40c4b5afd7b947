import type { Stroke, StrokeData } from '../../types/drawing';
import { memoizeWeakly } from '../../utils/memoizeWeakly';

const serializeStroke = memoizeWeakly((stroke: Stroke) =>
  JSON.stringify(stroke),
);

/** Equals `JSON.stringify(strokeData)`, but serializes each stroke only once across saves. */
export function serializeStrokeData(strokeData: StrokeData): string {
  return strokeData.format === 'vector'
    ? `{"format":"vector","strokes":[${strokeData.strokes.map(serializeStroke).join(',')}]}`
    : JSON.stringify(strokeData);
}
