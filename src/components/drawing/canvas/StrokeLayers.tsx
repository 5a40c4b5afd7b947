import { memo, type ReactElement } from 'react';
import type { Stroke } from '../../../types/drawing';
import { memoizeWeakly } from '../../../utils/memoizeWeakly';
import { PageLayer } from './PageLayer';
import { StrokePath } from './StrokePath';

type StrokeLayersProps = { strokes: Stroke[]; viewBox: string };

/** Strokes move from the top layer to the base layer in batches of this size. */
const BATCH_SIZE = 50;

let keyCount = 0;

/** An index is no key: erasing one stroke would render all the later ones. */
const getStrokeKey = memoizeWeakly<Stroke, number>(() => (keyCount += 1));

function hasSameContent(
  previous: StrokeLayersProps,
  next: StrokeLayersProps,
): boolean {
  return (
    previous.viewBox === next.viewBox &&
    previous.strokes.length === next.strokes.length &&
    previous.strokes.every((stroke, index) => stroke === next.strokes[index])
  );
}

const StrokeLayer = memo(function StrokeLayerView({
  strokes,
  viewBox,
}: StrokeLayersProps): ReactElement {
  return (
    <PageLayer viewBox={viewBox}>
      {strokes.map(stroke => (
        <StrokePath key={getStrokeKey(stroke)} stroke={stroke} />
      ))}
    </PageLayer>
  );
}, hasSameContent);

/** A native SVG view redraws every path when one changes, so the newest strokes have their own. */
export function StrokeLayers({
  strokes,
  viewBox,
}: StrokeLayersProps): ReactElement {
  const baseCount = strokes.length - (strokes.length % BATCH_SIZE);
  return (
    <>
      <StrokeLayer strokes={strokes.slice(0, baseCount)} viewBox={viewBox} />
      <StrokeLayer strokes={strokes.slice(baseCount)} viewBox={viewBox} />
    </>
  );
}
