import { MINUTE_MS } from '../../constants/time';
import type {
  ClockReading,
  Countdown,
  FocusLogEntry,
  TimerState,
} from '../../types/timer';
import { applyAction, type TimerAction } from './actions';
import { getRebootShiftMs, stabilizeReading } from './clock';
import { advanceCountdown } from './countdown';
import { advanceFocus, createFocus, createLogEntry } from './focus';
import { INITIAL_STOPWATCH, isStopwatchRunning } from './stopwatch';

export const INITIAL_TIMER_STATE: TimerState = {
  clock: { nowMs: 0, wallOffsetMs: 0 },
  timers: [],
  presets: [1, 3, 5, 10, 15, 30, 60].map(minutes => ({
    id: `default${minutes}`,
    label: '',
    durationMs: minutes * MINUTE_MS,
  })),
  focus: createFocus({
    workMinutes: 25,
    shortBreakMinutes: 5,
    longBreakMinutes: 15,
    roundCount: 4,
    isAutoStart: false,
  }),
  stopwatch: INITIAL_STOPWATCH,
};

function shiftDeadline<T extends { countdown: Countdown }>(
  owner: T,
  shiftMs: number,
): T {
  const { countdown } = owner;
  if (!('deadlineMs' in countdown)) {
    return owner;
  }
  const deadlineMs = countdown.deadlineMs + shiftMs;
  return { ...owner, countdown: { ...countdown, deadlineMs } };
}

/** Converts the monotonic times of a stored state to the boot of `reading`. */
export function restoreState(
  state: TimerState,
  reading: ClockReading,
): TimerState {
  const { timers, focus, stopwatch } = state;
  const shiftMs = getRebootShiftMs(state.clock, reading);
  return {
    ...state,
    timers: timers.map(timer => shiftDeadline(timer, shiftMs)),
    focus: {
      ...focus,
      phase: shiftDeadline(focus.phase, shiftMs),
      endedPhase: focus.endedPhase && shiftDeadline(focus.endedPhase, shiftMs),
    },
    stopwatch:
      stopwatch.originMs === undefined
        ? stopwatch
        : { ...stopwatch, originMs: stopwatch.originMs + shiftMs },
  };
}

/** Ends whatever is due at `reading`, and then applies `action`. */
export function transitionState(
  previous: TimerState,
  reading: ClockReading,
  action?: TimerAction,
): { state: TimerState; logEntries: FocusLogEntry[] } {
  const clock = stabilizeReading(previous.clock, reading);
  const { focus, endedPhases } = advanceFocus(previous.focus, clock);
  const timers = previous.timers.map(timer => ({
    ...timer,
    countdown: advanceCountdown(timer.countdown, clock.nowMs),
  }));
  const state = { ...previous, clock, timers, focus };
  const loggedPhases =
    action?.type === 'skipPhase' ? [...endedPhases, focus.phase] : endedPhases;
  return {
    state: action ? { ...state, ...applyAction(state, action) } : state,
    logEntries: loggedPhases.flatMap(
      phase => createLogEntry(phase, clock) ?? [],
    ),
  };
}

export function listCountdowns({ timers, focus }: TimerState): Countdown[] {
  return [...timers, focus.phase, focus.endedPhase].flatMap(
    owner => owner?.countdown ?? [],
  );
}

/** The clock counts only through its `wallOffsetMs`, and only while a time depends on it. */
function serializeContent(state: TimerState): string {
  const hasMonotonicTime =
    isStopwatchRunning(state.stopwatch) ||
    listCountdowns(state).some(countdown => 'deadlineMs' in countdown);
  const clock = hasMonotonicTime ? state.clock.wallOffsetMs : undefined;
  return JSON.stringify({ ...state, clock });
}

/** False when only time has passed between the two states. */
export function hasStateChanged(
  previous: TimerState,
  next: TimerState,
): boolean {
  return serializeContent(previous) !== serializeContent(next);
}
