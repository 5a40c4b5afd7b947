import { sortBy, uniqBy } from 'es-toolkit';
import type {
  ClockReading,
  Focus,
  FocusSettings,
  Preset,
  Stopwatch,
  Timer,
  TimerState,
} from '../../types/timer';
import {
  createCountdown,
  extendCountdown,
  pauseCountdown,
  startCountdown,
} from './countdown';
import {
  applyFocusSettings,
  createFocus,
  extendFocus,
  pauseFocus,
  skipPhase,
  startFocus,
} from './focus';
import { MAX_PRESET_COUNT, MAX_TIMER_COUNT } from './limits';
import {
  addLap,
  INITIAL_STOPWATCH,
  pauseStopwatch,
  startStopwatch,
} from './stopwatch';

export const FOCUS_ID = 'focus';
export const STOPWATCH_ID = 'stopwatch';

type Command = 'start' | 'pause' | 'reset' | 'extend' | 'dismiss';

export type TimerAction =
  /** `id` is a timer's id, `FOCUS_ID` or `STOPWATCH_ID`. */
  | { type: Command; id: string }
  | { type: 'addTimer'; id: string; label: string; durationMs: number }
  | { type: 'renameTimer'; id: string; label: string }
  | { type: 'removeTimer'; id: string }
  | { type: 'restoreTimer'; timer: Timer }
  | { type: 'savePreset'; preset: Preset }
  | { type: 'removePreset'; id: string }
  | { type: 'skipPhase' }
  | { type: 'setFocusSettings'; settings: FocusSettings }
  | { type: 'restoreFocus'; focus: Focus }
  | { type: 'addLap' }
  | { type: 'restoreStopwatch'; stopwatch: Stopwatch };

/** Returns undefined when `command` removes the timer. */
function applyTimerCommand(
  timer: Timer,
  command: Command,
  nowMs: number,
): Timer | undefined {
  switch (command) {
    case 'start':
      return { ...timer, countdown: startCountdown(timer.countdown, nowMs) };
    case 'pause':
      return { ...timer, countdown: pauseCountdown(timer.countdown, nowMs) };
    case 'reset':
      return { ...timer, countdown: createCountdown(timer.durationMs) };
    case 'extend':
      return { ...timer, countdown: extendCountdown(timer.countdown, nowMs) };
    case 'dismiss':
      return timer.countdown.status === 'ended' ? undefined : timer;
  }
}

function applyFocusCommand(
  focus: Focus,
  command: Command,
  clock: ClockReading,
): Focus {
  switch (command) {
    case 'start':
      return startFocus(focus, clock);
    case 'pause':
      return pauseFocus(focus, clock.nowMs);
    case 'reset':
      return createFocus(focus.settings);
    case 'extend':
      return extendFocus(focus, clock.nowMs);
    case 'dismiss':
      return { ...focus, endedPhase: undefined };
  }
}

function applyStopwatchCommand(
  stopwatch: Stopwatch,
  command: Command,
  nowMs: number,
): Stopwatch {
  switch (command) {
    case 'start':
      return startStopwatch(stopwatch, nowMs);
    case 'pause':
      return pauseStopwatch(stopwatch, nowMs);
    case 'reset':
      return INITIAL_STOPWATCH;
    default:
      return stopwatch;
  }
}

function applyCommand(
  { clock, timers, focus, stopwatch }: TimerState,
  command: Command,
  id: string,
): Partial<TimerState> {
  if (id === FOCUS_ID) {
    return { focus: applyFocusCommand(focus, command, clock) };
  }
  if (id === STOPWATCH_ID) {
    return {
      stopwatch: applyStopwatchCommand(stopwatch, command, clock.nowMs),
    };
  }
  return {
    timers: timers.flatMap(timer =>
      timer.id === id
        ? (applyTimerCommand(timer, command, clock.nowMs) ?? [])
        : timer,
    ),
  };
}

function removeById<T extends Preset>(items: T[], id: string): T[] {
  return items.filter(item => item.id !== id);
}

/** Adds `item` or replaces the item with its id, unless that would exceed `maxCount`. */
function upsertItem<T extends Preset>(
  items: T[],
  item: T,
  maxCount: number,
): T[] {
  const otherItems = removeById(items, item.id);
  return otherItems.length < maxCount ? [...otherItems, item] : items;
}

/** Keeps `presets` sorted by `durationMs`, with no two equal in `durationMs` and `label`. */
function savePreset(presets: Preset[], preset: Preset): Preset[] {
  const uniquePresets = uniqBy(
    upsertItem(presets, preset, MAX_PRESET_COUNT),
    ({ durationMs, label }) => `${durationMs}/${label}`,
  );
  return sortBy(uniquePresets, ['durationMs']);
}

/** The fields that `action` changes. Requires that `state` has been advanced to `state.clock`. */
export function applyAction(
  state: TimerState,
  action: TimerAction,
): Partial<TimerState> {
  const { clock, timers, presets, focus, stopwatch } = state;
  switch (action.type) {
    case 'addTimer': {
      const { id, label, durationMs } = action;
      const countdown = startCountdown(
        createCountdown(durationMs),
        clock.nowMs,
      );
      const timer = { id, label, durationMs, countdown };
      return { timers: upsertItem(timers, timer, MAX_TIMER_COUNT) };
    }
    case 'renameTimer':
      return {
        timers: timers.map(timer =>
          timer.id === action.id ? { ...timer, label: action.label } : timer,
        ),
      };
    case 'removeTimer':
      return { timers: removeById(timers, action.id) };
    case 'restoreTimer':
      return { timers: upsertItem(timers, action.timer, MAX_TIMER_COUNT) };
    case 'savePreset':
      return { presets: savePreset(presets, action.preset) };
    case 'removePreset':
      return { presets: removeById(presets, action.id) };
    case 'skipPhase':
      return { focus: skipPhase(focus, clock) };
    case 'setFocusSettings':
      return { focus: applyFocusSettings(focus, action.settings) };
    case 'restoreFocus':
      return { focus: applyFocusSettings(action.focus, focus.settings) };
    case 'addLap':
      return { stopwatch: addLap(stopwatch, clock.nowMs) };
    case 'restoreStopwatch':
      return { stopwatch: action.stopwatch };
    default:
      return applyCommand(state, action.type, action.id);
  }
}
