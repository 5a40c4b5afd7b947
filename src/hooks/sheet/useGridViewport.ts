import { clamp } from 'es-toolkit';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { createRange, type CellRange } from '../../domain/formula/grid';
import {
  COLUMN_HEADER_HEIGHT,
  getColumnOffsets,
  getMaxScroll,
  getNearestCell,
  ROW_HEADER_WIDTH,
  ROW_HEIGHT,
  type GridLayout,
  type Point,
} from '../../domain/sheet/editing/gridGeometry';
import { useLayoutSize } from '../useLayoutSize';
import { useSheetEditor } from './useSheetEditor';

export type GridViewport = {
  layout: GridLayout;
  scrollX: SharedValue<number>;
  scrollY: SharedValue<number>;
  /** The visible cells and a margin around them. */
  mountedRange: CellRange;
  scrollByPages: (pages: Point) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** The mounted range moves in steps of this many points, and reaches at least one step past the viewport. */
const MOUNT_STEP = 4 * ROW_HEIGHT;

/** In a shorter viewport a frozen row would leave no room for the edited cell. */
const MIN_HEIGHT_FOR_FROZEN_ROW = 3 * ROW_HEIGHT;

/** Columns widen with the font, so that the same text fits at every font scale. */
export function useColumnScale(): number {
  return Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE);
}

function useMountedRange(
  columnOffsets: number[],
  scrollX: SharedValue<number>,
  scrollY: SharedValue<number>,
): CellRange {
  // The window's size, so that opening the keypad unmounts nothing.
  const { width, height } = useWindowDimensions();
  const [step, setStep] = useState<Point>({ x: 0, y: 0 });
  // The first paint mounts only what is visible.
  const trailingStepCount = useDeferredValue(2, 0);
  useAnimatedReaction(
    () => ({
      x: Math.floor(scrollX.get() / MOUNT_STEP),
      y: Math.floor(scrollY.get() / MOUNT_STEP),
    }),
    (current, previous) => {
      if (
        current.x !== (previous?.x ?? 0) ||
        current.y !== (previous?.y ?? 0)
      ) {
        scheduleOnRN(setStep, current);
      }
    },
  );
  return createRange(
    getNearestCell(columnOffsets, {
      x: (step.x - 1) * MOUNT_STEP,
      y: (step.y - 1) * MOUNT_STEP,
    }),
    getNearestCell(columnOffsets, {
      x: (step.x + trailingStepCount) * MOUNT_STEP + width,
      y: (step.y + trailingStepCount) * MOUNT_STEP + height,
    }),
  );
}

/** The grid's scroll position lives on the UI thread. */
export function useGridViewport(): GridViewport {
  const { history } = useSheetEditor();
  const columnWidths = useStore(history, ({ content }) => content.columnWidths);
  const frozenRowCount = useStore(
    history,
    ({ content }) => content.frozenRowCount,
  );
  const windowSize = useWindowDimensions();
  const [size = windowSize, handleLayout] = useLayoutSize();
  const columnScale = useColumnScale();
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);

  const columnOffsets = useMemo(
    () => getColumnOffsets(columnWidths, columnScale),
    [columnWidths, columnScale],
  );
  const width = size.width - ROW_HEADER_WIDTH;
  const height = size.height - COLUMN_HEADER_HEIGHT;
  const layout = useMemo(
    () => ({
      columnOffsets,
      width,
      height,
      frozenRowCount: height < MIN_HEIGHT_FOR_FROZEN_ROW ? 0 : frozenRowCount,
    }),
    [columnOffsets, width, height, frozenRowCount],
  );

  // Every cell renders when `scrollByPages` changes, so it does not depend on `layout`.
  const layoutRef = useRef(layout);
  useEffect(() => {
    layoutRef.current = layout;
  }, [layout]);

  const scrollByPages = useCallback(
    (pages: Point) => {
      const { current } = layoutRef;
      const maxScroll = getMaxScroll(current);
      scrollX.set(
        clamp(scrollX.get() + pages.x * current.width, 0, maxScroll.x),
      );
      scrollY.set(
        clamp(
          scrollY.get() + pages.y * (current.height - ROW_HEIGHT),
          0,
          maxScroll.y,
        ),
      );
    },
    [scrollX, scrollY],
  );

  const mountedRange = useMountedRange(columnOffsets, scrollX, scrollY);
  return {
    layout,
    scrollX,
    scrollY,
    mountedRange,
    scrollByPages,
    handleLayout,
  };
}
