import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { radii } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import {
  MAX_COLUMN_WIDTH,
  MIN_COLUMN_WIDTH,
  resizeColumns,
} from '../../../domain/sheet/editing/columnWidths';
import { COLUMN_HEADER_HEIGHT } from '../../../domain/sheet/editing/gridGeometry';
import { getRangeShape } from '../../../domain/sheet/editing/ranges';
import { useColumnScale } from '../../../hooks/sheet/useGridViewport';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';

type ColumnResizeHandleProps = { columnOffsets: number[] };

const TARGET_WIDTH = 36;

/** The gesture activates on touch, before the grid's own gestures can. */
const ACTIVATION_DELAY_MS = 1;

/** On the right edge of selected whole columns. The Format sheet does the same without a drag. */
export function ColumnResizeHandle({
  columnOffsets,
}: ColumnResizeHandleProps): ReactElement | null {
  const styles = useStyles();
  const { applyEdit } = useSheetEditor();
  const selection = useSelection();
  const scale = useColumnScale();
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  if (getRangeShape(selection) !== 'columns') {
    return null;
  }
  const edge = columnOffsets[selection.right + 1];
  const width = edge - columnOffsets[selection.right];

  function handleResize(distance: number): void {
    applyEdit((content, range) =>
      resizeColumns(content, range, (width + distance) / scale),
    );
  }

  const pan = Gesture.Pan()
    .activateAfterLongPress(ACTIVATION_DELAY_MS)
    .onUpdate(({ translationX }) =>
      offset.set(
        clamp(
          translationX,
          MIN_COLUMN_WIDTH * scale - width,
          MAX_COLUMN_WIDTH * scale - width,
        ),
      ),
    )
    .onEnd(() => {
      if (offset.get() !== 0) {
        scheduleOnRN(handleResize, offset.get());
      }
      offset.set(0);
    });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[styles.target, { left: edge - TARGET_WIDTH / 2 }, dragStyle]}
      >
        <View style={styles.grip} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    position: 'absolute',
    width: TARGET_WIDTH,
    height: COLUMN_HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 6,
    height: 20,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
