import { isEqual } from 'es-toolkit';
import { memo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../src/components/common/Text';
import { Touchable } from '../../../src/components/common/Touchable';
import { MapPin, PIN_SIZE } from '../../../src/components/map/MapPin';
import { radii, spacing } from '../../../src/constants/theme';
import { createStylesHook } from '../../../src/context/ThemeContext';
import type { MapMarker, MarkerHandlers } from '../../../src/services/maps';
import {
  getCoordinates,
  getScreenPoint,
  type Camera,
  type Point,
} from './camera';

type FakeMarkerProps = MarkerHandlers & {
  marker: MapMarker;
  camera: Camera;
  isSelected: boolean;
  hasLabel: boolean;
};

export const LABEL_WIDTH = 124;

/** Memoized like the phone's markers, so that a selection does not render the others. */
export const FakeMarker = memo(FakeMarkerView, isEqual);

function FakeMarkerView({
  marker,
  camera,
  isSelected,
  hasLabel,
  onMarkerPress,
  onMarkerDragEnd,
}: FakeMarkerProps): ReactElement {
  const { id, title } = marker;
  const point = getScreenPoint(camera, marker);
  const styles = useStyles();
  const [dragPoint, setDragPoint] = useState<Point>();
  // The marker follows the mouse, so the browser ends a drag with a click on it.
  const wasDraggedRef = useRef(false);

  const dragGesture = Gesture.Pan()
    .withTestId(`marker-drag-${title}`)
    .minDistance(4)
    .runOnJS(true)
    .onBegin(() => {
      wasDraggedRef.current = false;
    })
    .onUpdate(({ translationX, translationY }) => {
      wasDraggedRef.current = true;
      setDragPoint({ x: point.x + translationX, y: point.y + translationY });
    })
    .onEnd(({ translationX, translationY }) => {
      setDragPoint(undefined);
      const end = { x: point.x + translationX, y: point.y + translationY };
      onMarkerDragEnd(id, getCoordinates(camera, end));
    });

  const { x, y } = dragPoint ?? point;
  return (
    <View
      style={[styles.marker, { left: x - PIN_SIZE / 2, top: y - PIN_SIZE }]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            aria-label={title}
            aria-hidden={title === ''}
            tabIndex={-1}
            onPress={() => !wasDraggedRef.current && onMarkerPress(id)}
          >
            <MapPin isSelected={isSelected || dragPoint !== undefined} />
          </Touchable>
        </View>
      </GestureDetector>
      {hasLabel && title !== '' && (
        <View aria-hidden style={styles.labelFrame}>
          <Text
            variant="caption"
            weight="semibold"
            numberOfLines={1}
            style={styles.label}
          >
            {title}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, cardShadow }) => ({
  marker: { position: 'absolute' },
  labelFrame: {
    position: 'absolute',
    top: PIN_SIZE + 2,
    left: (PIN_SIZE - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
    userSelect: 'none',
  },
}));
