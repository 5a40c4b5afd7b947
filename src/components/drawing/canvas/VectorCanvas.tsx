import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PenCanvasProps } from '../../../services/penCanvas';
import { createCanvasStore } from '../../../stores/drawing/canvasStore';
import { CanvasToolbar } from './CanvasToolbar';
import { InputLayer } from './InputLayer';
import { PageView } from './PageView';
import { StrokeLayers } from './StrokeLayers';

export function VectorCanvas({
  ref,
  initialData,
  onChange,
  onHistoryChange,
}: PenCanvasProps): ReactElement {
  const { t } = useTranslation();
  const [canvas] = useState(() =>
    createCanvasStore(
      initialData?.format === 'vector' ? initialData.strokes : [],
    ),
  );
  const strokes = useStore(canvas.state, state => state.strokes);
  const isBlank = useStore(
    canvas.state,
    state => state.strokes.length === 0 && !state.activeStroke,
  );

  useImperativeHandle(ref, () => canvas, [canvas]);
  useEffect(
    () =>
      canvas.subscribeToEdits(({ strokes: editedStrokes, ...status }) => {
        onChange({ format: 'vector', strokes: editedStrokes });
        onHistoryChange(status);
      }),
    [canvas, onChange, onHistoryChange],
  );

  return (
    <>
      <PageView
        label={t('drawing.pageWithStrokes', { count: strokes.length })}
        hint={isBlank ? t('drawing.blankHint') : undefined}
        input={canvas}
        renderLayers={viewBox => (
          <>
            <StrokeLayers strokes={strokes} viewBox={viewBox} />
            <InputLayer canvas={canvas} viewBox={viewBox} />
          </>
        )}
      />
      <CanvasToolbar canvas={canvas} />
    </>
  );
}
