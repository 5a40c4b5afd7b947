import { useEffect, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampTransform,
  FIT_TRANSFORM,
  zoomTransform,
  type ImageLayout,
} from '../domain/imageZoom';

const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 20;

type ImageZoom = {
  /** The scale at the end of the last gesture. Nothing renders during one. */
  scale: number;
  zoomToScale: (scale: number) => void;
  gesture: ComposedGesture;
  imageStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
};

/** Pinch, drag and double tap, on the UI thread. `layout` must keep its identity between renders. */
export function useImageZoom(layout: ImageLayout): ImageZoom {
  const transform = useSharedValue(FIT_TRANSFORM);
  const [scale, setScale] = useState(FIT_TRANSFORM.scale);
  const isZoomed = scale > 1;

  useEffect(
    () => transform.set(clampTransform(transform.get(), layout)),
    [layout, transform],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch()
      .onChange(({ focalX, focalY, scaleChange }) => {
        const current = transform.get();
        const focus = { x: focalX, y: focalY };
        transform.set(
          zoomTransform(current, layout, current.scale * scaleChange, focus),
        );
      })
      .onEnd(() => scheduleOnRN(setScale, transform.get().scale));
    // While the image fits, a drag is left to the back gesture.
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const current = transform.get();
        const offset = { x: current.x + changeX, y: current.y + changeY };
        transform.set(clampTransform({ ...current, ...offset }, layout));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => {
        const nextScale = isZoomed ? 1 : DOUBLE_TAP_SCALE;
        const next = zoomTransform(transform.get(), layout, nextScale, {
          x,
          y,
        });
        transform.set(withTiming(next));
        scheduleOnRN(setScale, nextScale);
      });
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [isZoomed, layout, transform]);

  const imageStyle = useAnimatedStyle<ViewStyle>(() => {
    const current = transform.get();
    return {
      transform: [
        { translateX: current.x },
        { translateY: current.y },
        { scale: current.scale },
      ],
    };
  });

  function zoomToScale(requestedScale: number): void {
    const next = zoomTransform(transform.get(), layout, requestedScale);
    setScale(next.scale);
    transform.set(withTiming(next));
  }

  return { scale, zoomToScale, gesture, imageStyle };
}
