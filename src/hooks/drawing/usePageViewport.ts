import { throttle } from 'es-toolkit';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clampViewport,
  getInitialViewport,
  getPagePoint,
  zoomViewport,
  type Viewport,
} from '../../domain/drawing/viewport';
import type { CanvasStore } from '../../stores/drawing/canvasStore';
import type { Size } from '../useLayoutSize';

const RASTER_INTERVAL_MS = 120;

type PageViewport = {
  viewport: Viewport;
  /** `viewport`, throttled. Ink is rasterized for it, and only transformed in between. */
  rasterViewport: Viewport;
  setViewport: (viewport: Viewport) => void;
  /** One finger draws on `input`, and two fingers pan and zoom. */
  gesture: ComposedGesture;
};

function resolveViewport(
  movedViewport: Viewport | undefined,
  size: Size,
): Viewport {
  return movedViewport
    ? clampViewport(movedViewport, size)
    : getInitialViewport(size);
}

export function usePageViewport(
  size: Size,
  input: CanvasStore | undefined,
): PageViewport {
  // Undefined until the user moves the page, so that the page follows `size` until then.
  const [movedViewport, setViewport] = useState<Viewport>();
  const viewport = useMemo(
    () => resolveViewport(movedViewport, size),
    [movedViewport, size],
  );
  const viewportRef = useRef(viewport);
  const [rasterViewport, setRasterViewport] = useState(viewport);
  const [updateRaster] = useState(() =>
    throttle(setRasterViewport, RASTER_INTERVAL_MS),
  );

  useLayoutEffect(() => {
    viewportRef.current = viewport;
    updateRaster(viewport);
  }, [updateRaster, viewport]);
  useEffect(() => updateRaster.cancel, [updateRaster]);

  // Rotation unmounts the gesture without `onFinalize`, even during a stroke.
  useEffect(() => input?.finishInput, [input]);

  const gesture = useMemo(() => {
    function moveViewport(getNext: (current: Viewport) => Viewport): void {
      setViewport(previous => getNext(resolveViewport(previous, size)));
    }
    const draw = Gesture.Pan()
      .withTestId('canvas-input')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(event =>
        input?.beginInput(getPagePoint(viewportRef.current, event)),
      )
      .onUpdate(event =>
        input?.extendInput(getPagePoint(viewportRef.current, event)),
      )
      // A second finger cancels the input, so that a pinch leaves no mark.
      .onFinalize(({ numberOfPointers }) =>
        numberOfPointers > 1 ? input?.cancelInput() : input?.finishInput(),
      );
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minPointers(input ? 2 : 1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        moveViewport(({ x, y, scale }) => ({
          x: x + changeX,
          y: y + changeY,
          scale,
        })),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) =>
        moveViewport(current =>
          zoomViewport(current, size, { x: focalX, y: focalY }, scaleChange),
        ),
      );
    return Gesture.Simultaneous(draw, pan, pinch);
  }, [size, input]);

  return { viewport, rasterViewport, setViewport, gesture };
}
