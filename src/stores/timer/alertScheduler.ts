import {
  getNextAlertChangeMs,
  shouldSoundAlarm,
} from '../../domain/timer/alerts';
import type { Services } from '../../services';
import type { TimerState } from '../../types/timer';

type AlertScheduler = {
  /** Nothing sounds and no timeout runs until the app is visible. */
  setAppVisible(isVisible: boolean): void;
  /** Starts or stops the alarm for `state`, and sets the timeout for its next change. */
  scheduleAlerts(state: TimerState): void;
};

export function createAlertScheduler(
  { alarm, clock }: Services,
  onTimeout: () => void,
): AlertScheduler {
  let visibleSinceMs: number | undefined;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let stopAlarm: (() => void) | undefined;

  function setSounding(isSounding: boolean): void {
    if (isSounding) {
      stopAlarm ??= alarm.startAlarm();
    } else {
      stopAlarm?.();
      stopAlarm = undefined;
    }
  }

  return {
    setAppVisible(isVisible) {
      if (isVisible) {
        visibleSinceMs ??= clock.getMonotonicTimeMs();
      } else {
        visibleSinceMs = undefined;
        clearTimeout(timeout);
        setSounding(false);
      }
    },
    scheduleAlerts(state) {
      if (visibleSinceMs === undefined) {
        return;
      }
      const nowMs = clock.getMonotonicTimeMs();
      setSounding(shouldSoundAlarm(state, visibleSinceMs, nowMs));
      clearTimeout(timeout);
      const delayMs = getNextAlertChangeMs(state, nowMs) - nowMs;
      if (delayMs !== Infinity) {
        timeout = setTimeout(onTimeout, Math.max(delayMs, 0));
      }
    },
  };
}
