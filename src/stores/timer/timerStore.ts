import type { StoreApi } from 'zustand/vanilla';
import type { TimerAction } from '../../domain/timer/actions';
import { planTimerNotifications } from '../../domain/timer/notifications';
import {
  hasStateChanged,
  INITIAL_TIMER_STATE,
  restoreState,
  transitionState,
} from '../../domain/timer/state';
import type { Clock } from '../../services/clock';
import {
  createLoader,
  startLoading,
  type Loadable,
} from '../../storage/loader';
import { createStoredValue } from '../../storage/storedValue';
import type { PlannedNotification } from '../../types/notification';
import {
  timerStateSchema,
  type ClockReading,
  type TimerState,
} from '../../types/timer';
import { combineUnsubscribes } from '../../utils/emitter';
import type { StoreContext } from '../context';
import type { NotificationSource } from '../notification/source';
import { createAlertScheduler } from './alertScheduler';

export interface TimerStore extends Loadable {
  /** Valid once the store has loaded. It changes on a transition, never on a tick. */
  state: Omit<StoreApi<TimerState>, 'setState'>;
  dispatchAction(action: TimerAction): void;
  notificationSource: NotificationSource;
}

function readClock(clock: Clock): ClockReading {
  const nowMs = Math.floor(clock.getMonotonicTimeMs());
  return {
    nowMs,
    wallOffsetMs: clock.getWallTimeMs() - nowMs,
    bootId: clock.getBootId(),
  };
}

export function createTimerStore({
  services,
  database,
  collections,
  addStartupTask,
}: StoreContext): TimerStore {
  const { clock, device, lifecycle } = services;
  const storedState = createStoredValue(
    database,
    'timer',
    timerStateSchema,
    INITIAL_TIMER_STATE,
  );
  const alertScheduler = createAlertScheduler(services, advanceState);
  const loader = createLoader(async () => {
    await storedState.ensureLoaded();
    commitTransition(restoreState(storedState.getState(), readClock(clock)));
  });

  function commitTransition(previous: TimerState, action?: TimerAction): void {
    const { state, logEntries } = transitionState(
      previous,
      readClock(clock),
      action,
    );
    // Both writes join one batch, so a phase cannot end without its log entry.
    if (logEntries.length > 0) {
      collections.focusLog.putRecords(logEntries);
    }
    if (hasStateChanged(storedState.getState(), state)) {
      storedState.updateState(state);
    }
    alertScheduler.scheduleAlerts(state);
  }

  function advanceState(): void {
    if (loader.getLoadStatus() === 'ready') {
      commitTransition(storedState.getState());
    }
  }

  function isAppVisible(): boolean {
    return lifecycle.getState() !== 'background';
  }

  function handleLifecycleChange(): void {
    alertScheduler.setAppVisible(isAppVisible());
    advanceState();
  }

  async function planNotifications(): Promise<PlannedNotification[]> {
    await loader.ensureLoaded();
    advanceState();
    return planTimerNotifications(storedState.getState(), {
      isAppVisible: isAppVisible(),
      supportsCountdowns: device.platform === 'android',
    });
  }

  addStartupTask(() => {
    handleLifecycleChange();
    startLoading([loader]);
    return combineUnsubscribes(
      lifecycle.subscribe(handleLifecycleChange),
      clock.subscribe(advanceState),
      () => alertScheduler.setAppVisible(false),
    );
  });

  return {
    ...loader,
    state: storedState,
    dispatchAction: action => commitTransition(storedState.getState(), action),
    notificationSource: {
      planNotifications,
      subscribe: listener => storedState.subscribe(() => listener()),
    },
  };
}
