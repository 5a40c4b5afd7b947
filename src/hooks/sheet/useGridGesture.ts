import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  ReduceMotion,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CellPosition } from '../../domain/formula/grid';
import {
  getMaxScroll,
  getTargetAt,
  type Point,
} from '../../domain/sheet/editing/gridGeometry';
import {
  findResizeDrag,
  getDraggedRange,
  type ActiveDrag,
  type RangeDrag,
} from '../../domain/sheet/editing/rangeDrag';
import {
  getResizableRange,
  isPickingReference,
} from '../../stores/sheet/draftStore';
import type { GridViewport } from './useGridViewport';
import { useSelection, useSheetEditor } from './useSheetEditor';

/** How long a finger rests before its drag picks a range. A quicker one scrolls. */
const SELECTION_HOLD_MS = 300;
const REFERENCE_HOLD_MS = 110;

/** A scroll that starts this many times further along one axis stays on that axis. */
const AXIS_LOCK_RATIO = 2;

/** Tap to select, swipe to scroll, and drag a handle or hold and drag to pick a range. */
export function useGridGesture(
  { layout, scrollX, scrollY }: GridViewport,
  drag: SharedValue<ActiveDrag | undefined>,
): ComposedGesture {
  const { draftState, tapRange } = useSheetEditor();
  const isPicking = useStore(draftState, isPickingReference);
  const selection = useSelection();
  const resizableRange = useStore(
    draftState,
    useShallow(state => getResizableRange(state, selection)),
  );
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  /** Per axis, 1 when the current pan scrolls along it and 0 when it does not. */
  const scrollFactor = useSharedValue<Point>({ x: 0, y: 0 });
  const maxScroll = getMaxScroll(layout);

  function handleTap(target: CellPosition): void {
    tapRange(getDraggedRange(target));
  }

  function getScroll(): Point {
    'worklet';
    return { x: scrollX.get(), y: scrollY.get() };
  }

  function findTouchedHandle(): RangeDrag | undefined {
    'worklet';
    return (
      resizableRange &&
      findResizeDrag(layout, getScroll(), resizableRange, touchStart.get())
    );
  }

  function moveDrag(current: RangeDrag | undefined, { x, y }: Point): void {
    'worklet';
    drag.set(current && { ...current, point: { x, y } });
  }

  const tap = Gesture.Tap().onStart(event =>
    scheduleOnRN(handleTap, getTargetAt(layout, getScroll(), event)),
  );

  const holdAndDrag = Gesture.Pan()
    .activateAfterLongPress(isPicking ? REFERENCE_HOLD_MS : SELECTION_HOLD_MS)
    .onStart(event => {
      const anchor = getTargetAt(layout, getScroll(), touchStart.get());
      moveDrag(
        findTouchedHandle() ?? { anchor, offset: { x: 0, y: 0 } },
        event,
      );
    })
    .onUpdate(event => moveDrag(drag.get(), event))
    .onEnd(() => drag.set(undefined));

  const pan = Gesture.Pan()
    .enableTrackpadTwoFingerGesture(true)
    .onBegin(({ x, y }) => {
      touchStart.set({ x, y });
      cancelAnimation(scrollX);
      cancelAnimation(scrollY);
    })
    .onStart(event => {
      const resize = findTouchedHandle();
      const distanceX = Math.abs(event.x - touchStart.get().x);
      const distanceY = Math.abs(event.y - touchStart.get().y);
      moveDrag(resize, event);
      scrollFactor.set({
        x: resize || distanceY > distanceX * AXIS_LOCK_RATIO ? 0 : 1,
        y: resize || distanceX > distanceY * AXIS_LOCK_RATIO ? 0 : 1,
      });
    })
    .onChange(event => {
      if (drag.get()) {
        moveDrag(drag.get(), event);
      } else {
        scrollX.set(
          clamp(
            scrollX.get() - event.changeX * scrollFactor.get().x,
            0,
            maxScroll.x,
          ),
        );
        scrollY.set(
          clamp(
            scrollY.get() - event.changeY * scrollFactor.get().y,
            0,
            maxScroll.y,
          ),
        );
      }
    })
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y } = scrollFactor.get();
      // The system's scroll views keep their momentum under Reduce Motion too.
      const reduceMotion = ReduceMotion.Never;
      drag.set(undefined);
      scrollX.set(
        withDecay({
          velocity: -velocityX * x,
          clamp: [0, maxScroll.x],
          reduceMotion,
        }),
      );
      scrollY.set(
        withDecay({
          velocity: -velocityY * y,
          clamp: [0, maxScroll.y],
          reduceMotion,
        }),
      );
    });

  return Gesture.Race(holdAndDrag, pan, tap);
}
