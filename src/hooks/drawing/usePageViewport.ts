import { throttle } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clampViewport,
  getInitialViewport,
  zoomViewport,
  type Viewport,
} from '../../domain/drawing/viewport';
import type { Size } from '../useLayoutSize';

const RASTER_INTERVAL_MS = 120;

type PageViewport = {
  viewport: Viewport;
  /** `viewport`, throttled. Ink is rasterized for it, and only transformed in between. */
  rasterViewport: Viewport;
  /** Pans and zooms with two fingers. */
  viewportGesture: ComposedGesture;
};

export function usePageViewport(size: Size): PageViewport {
  // Undefined until the user moves the page, so that the page follows `size` until then.
  const [movedViewport, setMovedViewport] = useState<Viewport>();
  const viewport = useMemo(
    () => resolveViewport(movedViewport, size),
    [movedViewport, size],
  );
  const [rasterViewport, setRasterViewport] = useState(viewport);
  const [updateRaster] = useState(() =>
    throttle(setRasterViewport, RASTER_INTERVAL_MS),
  );

  useEffect(() => updateRaster(viewport), [updateRaster, viewport]);
  useEffect(() => updateRaster.cancel, [updateRaster]);

  const viewportGesture = useMemo(() => {
    function moveViewport(getNext: (current: Viewport) => Viewport): void {
      setMovedViewport(previous => getNext(resolveViewport(previous, size)));
    }
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minPointers(2)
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
    return Gesture.Simultaneous(pan, pinch);
  }, [size]);

  return { viewport, rasterViewport, viewportGesture };
}

function resolveViewport(
  movedViewport: Viewport | undefined,
  size: Size,
): Viewport {
  return movedViewport
    ? clampViewport(movedViewport, size)
    : getInitialViewport(size);
}
