import { isEqual } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import {
  getRevealingScroll,
  isRangeVisible,
  type GridLayout,
  type Point,
} from '../../domain/sheet/editing/gridGeometry';
import type { ActiveDrag } from '../../domain/sheet/editing/rangeDrag';
import { combineUnsubscribes } from '../../utils/emitter';
import type { GridViewport } from './useGridViewport';
import { useSheetEditor } from './useSheetEditor';

/** Scrolls the selection into view when it or the layout changes, except during `drag`. */
export function useSelectionReveal(
  { layout, scrollX, scrollY }: GridViewport,
  drag: SharedValue<ActiveDrag | undefined>,
): void {
  const { selection, draftState } = useSheetEditor();
  const layoutRef = useRef(layout);
  // A rotation or a keyboard causes several layouts. Each is revealed from the same
  // `start`, so that an intermediate one does not affect the final scroll offset.
  const layoutScrollRef = useRef<{ start: Point; end: Point }>(undefined);

  useEffect(() => {
    function getScroll(): Point {
      return { x: scrollX.get(), y: scrollY.get() };
    }

    function revealSelection(start: Point): Point {
      const end = getRevealingScroll(layout, start, selection.getState());
      if (!drag.get()) {
        scrollX.set(end.x);
        scrollY.set(end.y);
      }
      return end;
    }

    /** Undefined when the user has scrolled away from the selection, such as to pick a reference. */
    function findStartScroll(previousLayout: GridLayout): Point | undefined {
      const scroll = getScroll();
      if (layout.width !== previousLayout.width) {
        return { x: 0, y: 0 };
      }
      if (isEqual(scroll, layoutScrollRef.current?.end)) {
        return layoutScrollRef.current?.start;
      }
      return isRangeVisible(previousLayout, scroll, selection.getState())
        ? scroll
        : undefined;
    }

    function clearLayoutScroll(): void {
      layoutScrollRef.current = undefined;
    }

    const start = findStartScroll(layoutRef.current);
    layoutRef.current = layout;
    layoutScrollRef.current = start && { start, end: revealSelection(start) };

    return combineUnsubscribes(
      draftState.subscribe(clearLayoutScroll),
      selection.subscribe(() => {
        clearLayoutScroll();
        revealSelection(getScroll());
      }),
    );
  }, [layout, selection, draftState, scrollX, scrollY, drag]);
}
