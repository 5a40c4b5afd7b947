import {
  startTransition,
  useImperativeHandle,
  useState,
  type ReactElement,
  type WheelEvent,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PIN_SIZE } from '../../../src/components/map/MapPin';
import { useLayoutSize } from '../../../src/hooks/useLayoutSize';
import type { MapSurfaceProps } from '../../../src/services/maps';
import {
  fitCamera,
  getCoordinates,
  getScreenPoint,
  panCamera,
  zoomCamera,
  type Camera,
  type Point,
} from './camera';
import { FakeMarker, LABEL_WIDTH } from './FakeMarker';
import { StreetMap } from './StreetMap';

const WHEEL_PIXELS_PER_DOUBLING = 300;

function isPinVisible({ x, y }: Point, { width, height }: Camera): boolean {
  return x > 0 && x < width && y > 0 && y < height + PIN_SIZE;
}

/** True when the pin or label at `other` would overlap the label under `point`. */
function overlapsLabel(point: Point, other: Point): boolean {
  return (
    other !== point &&
    Math.abs(other.x - point.x) < LABEL_WIDTH * 0.7 &&
    other.y >= point.y &&
    other.y - point.y < PIN_SIZE * 1.5
  );
}

/** An offline map with true coordinates and fictional streets. */
export function FakeMapSurface({
  ref,
  initialRegion,
  markers,
  selectedId,
  onLongPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapSurfaceProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const { width, height } = layoutSize ?? windowSize;
  const [region, setRegion] = useState(initialRegion);
  // Undefined until a gesture moves the camera away from `region`.
  const [movedCamera, setMovedCamera] = useState<Camera>();

  function resolveCamera(moved: Camera | undefined): Camera {
    return moved
      ? { ...moved, width, height }
      : fitCamera(region, { width, height });
  }

  function zoomMap(factor: number, focus: Point): void {
    setMovedCamera(moved => zoomCamera(resolveCamera(moved), factor, focus));
  }

  function panMap(offset: Point): void {
    setMovedCamera(moved => panCamera(resolveCamera(moved), offset));
  }

  const camera = resolveCamera(movedCamera);

  useImperativeHandle(ref, () => ({
    showRegion(nextRegion) {
      // As on a phone, moving the camera does not delay the caller's own render.
      startTransition(() => {
        setRegion(nextRegion);
        setMovedCamera(undefined);
      });
    },
    getCenter: async () =>
      getCoordinates(camera, { x: width / 2, y: height / 2 }),
  }));

  const gesture = Gesture.Race(
    Gesture.LongPress()
      .withTestId('map-long-press')
      .runOnJS(true)
      .onStart(point => onLongPress(getCoordinates(camera, point))),
    Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onStart(point => zoomMap(2, point)),
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) => panMap({ x: changeX, y: changeY })),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          zoomMap(scaleChange, { x: focalX, y: focalY }),
        ),
    ),
  );

  // react-native-web forwards `onWheel`, which the React Native types lack.
  const mouseProps = {
    onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
      const { left, top } = currentTarget.getBoundingClientRect();
      zoomMap(2 ** (-deltaY / WHEEL_PIXELS_PER_DOUBLING), {
        x: clientX - left,
        y: clientY - top,
      });
    },
  };

  const pins = markers
    .map(marker => ({ marker, point: getScreenPoint(camera, marker) }))
    .filter(({ point }) => isPinVisible(point, camera));

  return (
    <View
      {...mouseProps}
      onLayout={handleLayout}
      style={StyleSheet.absoluteFill}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <StreetMap {...camera} />
        </View>
      </GestureDetector>
      {pins.map(({ marker, point }) => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          camera={camera}
          isSelected={marker.id === selectedId}
          hasLabel={!pins.some(other => overlapsLabel(point, other.point))}
          onMarkerPress={onMarkerPress}
          onMarkerDragEnd={onMarkerDragEnd}
        />
      ))}
    </View>
  );
}
