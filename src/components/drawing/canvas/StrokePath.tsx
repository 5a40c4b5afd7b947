import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { getOutlinePath, OUTLINE_SCALE } from '../../../domain/drawing/outline';
import { INK_OPACITIES } from '../../../domain/drawing/tools';
import type { Stroke } from '../../../types/drawing';

type StrokePathProps = { stroke: Stroke };

const OUTLINE_TRANSFORM = [{ scale: 1 / OUTLINE_SCALE }];

export const StrokePath = memo(function StrokePathView({
  stroke,
}: StrokePathProps): ReactElement {
  return (
    <Path
      d={getOutlinePath(stroke)}
      transform={OUTLINE_TRANSFORM}
      fill={stroke.color}
      fillOpacity={INK_OPACITIES[stroke.tool]}
    />
  );
});
