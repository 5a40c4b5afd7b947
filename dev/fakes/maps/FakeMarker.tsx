import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../src/components/common/Text';
import { Touchable } from '../../../src/components/common/Touchable';
import { MapPin, PIN_SIZE } from '../../../src/components/map/MapPin';
import { radii, spacing } from '../../../src/constants/theme';
import { createStylesHook } from '../../../src/context/ThemeContext';
import type { Point } from './camera';

type FakeMarkerProps = {
  title: string;
  point: Point;
  isSelected: boolean;
  hasLabel: boolean;
  onPress: () => void;
  onDragEnd: (point: Point) => void;
};

export const LABEL_WIDTH = 124;

export function FakeMarker({
  title,
  point,
  isSelected,
  hasLabel,
  onPress,
  onDragEnd,
}: FakeMarkerProps): ReactElement {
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
      onDragEnd({ x: point.x + translationX, y: point.y + translationY });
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
            onPress={() => !wasDraggedRef.current && onPress()}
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
