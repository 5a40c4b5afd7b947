import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import { accents } from '../../../constants/theme';
import type { CanvasStore } from '../../../stores/drawing/canvasStore';
import { PageLayer } from './PageLayer';
import { StrokePath } from './StrokePath';

type InputLayerProps = { canvas: CanvasStore; viewBox: string };

/** The only component that renders while a finger draws. */
export function InputLayer({ canvas, viewBox }: InputLayerProps): ReactElement {
  const { activeStroke, activeEraser } = useStore(canvas.state);
  return (
    <PageLayer viewBox={viewBox}>
      {activeStroke && <StrokePath stroke={activeStroke} />}
      {activeEraser && (
        <Circle
          cx={activeEraser.center[0]}
          cy={activeEraser.center[1]}
          r={activeEraser.width / 2}
          fill={accents.slate}
          fillOpacity={0.2}
          stroke={accents.slate}
        />
      )}
    </PageLayer>
  );
}
