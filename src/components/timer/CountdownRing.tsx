import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SECOND_MS } from '../../constants/time';
import { useServices } from '../../context/ServicesContext';
import { getRemainingMs } from '../../domain/timer/countdown';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { Countdown } from '../../types/timer';
import { applyOpacity } from '../../utils/color';
import { combineUnsubscribes } from '../../utils/emitter';
import { ProgressRing } from '../common';

type CountdownRingProps = {
  countdown: Countdown;
  accent: string;
  size: number;
  strokeWidth?: number;
  children?: ReactNode;
};

const STEPS_PER_POINT = 3;

/** Empties towards the deadline in one animation on the UI thread. */
export function CountdownRing({
  countdown,
  accent,
  size,
  ...ringProps
}: CountdownRingProps): ReactElement {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(
    getRemainingMs(countdown, clock.getMonotonicTimeMs()) / countdown.totalMs,
  );

  useEffect(() => {
    function startAnimation(): void {
      const remainingMs = getRemainingMs(countdown, clock.getMonotonicTimeMs());
      progress.set(remainingMs / countdown.totalMs);
      if (countdown.status === 'running' && isVisible && remainingMs > 0) {
        // Steps, so that a long countdown redraws when the arc moves a pixel, not on each frame.
        const stepCount = isMotionReduced
          ? remainingMs / SECOND_MS
          : Math.PI * size * STEPS_PER_POINT;
        progress.set(
          withTiming(0, {
            duration: remainingMs,
            easing: Easing.steps(Math.ceil(stepCount), false),
            reduceMotion: ReduceMotion.Never,
          }),
        );
      }
    }

    startAnimation();
    return combineUnsubscribes(clock.subscribe(startAnimation), () =>
      cancelAnimation(progress),
    );
  }, [clock, countdown, isMotionReduced, isVisible, progress, size]);

  return (
    <ProgressRing
      {...ringProps}
      progress={progress}
      accent={accent}
      size={size}
      trackColor={applyOpacity(accent, 0.18)}
    />
  );
}
