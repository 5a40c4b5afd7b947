import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../context/ServicesContext';
import type { CellPosition } from '../../domain/formula/grid';
import {
  getContentPoint,
  getMaxScroll,
  getNearestCell,
  type GridLayout,
  type Point,
} from '../../domain/sheet/editing/gridGeometry';
import {
  getAutoScrollDirection,
  getDraggedRange,
  type ActiveDrag,
} from '../../domain/sheet/editing/rangeDrag';
import type { GridViewport } from './useGridViewport';
import { useSheetEditor } from './useSheetEditor';

const AUTO_SCROLL_POINTS_PER_MS = 0.45;

function useAutoScroll(
  drag: SharedValue<ActiveDrag | undefined>,
  layout: GridLayout,
  axis: keyof Point,
  scroll: SharedValue<number>,
): void {
  const maxScroll = getMaxScroll(layout)[axis];
  useAnimatedReaction(
    () => {
      const current = drag.get();
      return current
        ? getAutoScrollDirection(layout, current.anchor, current.point)[axis]
        : 0;
    },
    (direction, previousDirection) => {
      if (direction === (previousDirection ?? 0)) {
        return;
      }
      cancelAnimation(scroll);
      if (direction !== 0) {
        const target = direction > 0 ? maxScroll : 0;
        const duration =
          Math.abs(target - scroll.get()) / AUTO_SCROLL_POINTS_PER_MS;
        scroll.set(
          withTiming(target, {
            duration,
            easing: Easing.linear,
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
    },
  );
}

/** While the returned value is set, the range up to the finger is picked, and the grid scrolls at its edges. */
export function useRangeDrag({
  layout,
  scrollX,
  scrollY,
}: GridViewport): SharedValue<ActiveDrag | undefined> {
  const { pickRange } = useSheetEditor();
  const { haptics } = useServices();
  const drag = useSharedValue<ActiveDrag | undefined>(undefined);
  useAutoScroll(drag, layout, 'x', scrollX);
  useAutoScroll(drag, layout, 'y', scrollY);

  const handleDragToCell = useCallback(
    (anchor: CellPosition, focus: CellPosition) => {
      haptics.playHaptic('light');
      pickRange(getDraggedRange(anchor, focus));
    },
    [haptics, pickRange],
  );

  useAnimatedReaction(
    () => {
      const current = drag.get();
      if (!current) {
        return undefined;
      }
      const { anchor, point, offset } = current;
      const { x, y } = getContentPoint(
        layout,
        { x: scrollX.get(), y: scrollY.get() },
        point,
      );
      return {
        anchor,
        focus: getNearestCell(layout.columnOffsets, {
          x: x + offset.x,
          y: y + offset.y,
        }),
      };
    },
    (current, previous) => {
      const hasMoved =
        current?.focus.rowIndex !== previous?.focus.rowIndex ||
        current?.focus.columnIndex !== previous?.focus.columnIndex;
      if (current && hasMoved) {
        scheduleOnRN(handleDragToCell, current.anchor, current.focus);
      }
    },
  );

  return drag;
}
