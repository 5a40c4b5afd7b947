import { MINUTE_MS } from '../../constants/time';
import type {
  ClockReading,
  Focus,
  FocusLogEntry,
  FocusSettings,
  Phase,
} from '../../types/timer';
import { getWallTime } from './clock';
import {
  advanceCountdown,
  createCountdown,
  extendCountdown,
  getRemainingMs,
  pauseCountdown,
  startCountdown,
} from './countdown';
import { ALERT_SOUND_MS } from './limits';

const MIN_LOGGED_MS = MINUTE_MS;

/** The end of a running phase, and the phase that follows it. */
export type PhaseChange = {
  deadlineMs: number;
  endedPhase: Phase;
  phase: Phase;
};

function createPhase(
  kind: Phase['kind'],
  round: number,
  settings: FocusSettings,
): Phase {
  const durationMs = settings[`${kind}Minutes`] * MINUTE_MS;
  return { kind, round, countdown: createCountdown(durationMs) };
}

function startPhase(phase: Phase, clock: ClockReading): Phase {
  return {
    ...phase,
    countdown: startCountdown(phase.countdown, clock.nowMs),
    startedAt: phase.startedAt ?? getWallTime(clock, clock.nowMs),
  };
}

/** The phase after `previous`, which auto-start runs from `clock.nowMs`. */
function createNextPhase(
  previous: Phase,
  settings: FocusSettings,
  clock: ClockReading,
): Phase {
  const { kind, round, countdown } = previous;
  if (kind === 'longBreak') {
    return createPhase('work', 1, settings);
  }
  const breakKind = round >= settings.roundCount ? 'longBreak' : 'shortBreak';
  const phase =
    kind === 'work'
      ? createPhase(breakKind, round, settings)
      : createPhase('work', Math.min(round + 1, settings.roundCount), settings);
  return settings.isAutoStart && countdown.status === 'running'
    ? startPhase(phase, clock)
    : phase;
}

export function createFocus(settings: FocusSettings): Focus {
  return { settings, phase: createPhase('work', 1, settings) };
}

export function hasCycleStarted({ phase }: Focus): boolean {
  return (
    phase.round > 1 ||
    phase.kind !== 'work' ||
    phase.countdown.status !== 'idle'
  );
}

export function startFocus(
  { settings, phase }: Focus,
  clock: ClockReading,
): Focus {
  return { settings, phase: startPhase(phase, clock) };
}

export function pauseFocus({ settings, phase }: Focus, nowMs: number): Focus {
  const countdown = pauseCountdown(phase.countdown, nowMs);
  return { settings, phase: { ...phase, countdown } };
}

/** During an alert, returns to the phase that ended for one more minute. */
export function extendFocus(focus: Focus, nowMs: number): Focus {
  const phase = focus.endedPhase ?? focus.phase;
  const countdown = extendCountdown(phase.countdown, nowMs);
  return { settings: focus.settings, phase: { ...phase, countdown } };
}

export function skipPhase(
  { settings, phase }: Focus,
  clock: ClockReading,
): Focus {
  return { settings, phase: createNextPhase(phase, settings, clock) };
}

/** A phase that has started keeps its duration. */
export function applyFocusSettings(
  focus: Focus,
  settings: FocusSettings,
): Focus {
  const round = Math.min(focus.phase.round, settings.roundCount);
  const phase =
    focus.phase.countdown.status === 'idle'
      ? createPhase(focus.phase.kind, round, settings)
      : { ...focus.phase, round };
  return { ...focus, settings, phase };
}

/** Every phase change that needs no input, in order. The long break is the last. */
export function listPhaseChanges(
  focus: Focus,
  clock: ClockReading,
): PhaseChange[] {
  const changes: PhaseChange[] = [];
  let { phase } = focus;
  while (phase.countdown.status === 'running') {
    const { deadlineMs } = phase.countdown;
    const endedPhase = {
      ...phase,
      countdown: advanceCountdown(phase.countdown, deadlineMs),
    };
    phase = createNextPhase(phase, focus.settings, {
      ...clock,
      nowMs: deadlineMs,
    });
    changes.push({ deadlineMs, endedPhase, phase });
  }
  return changes;
}

/** With the next phase already running, an alert needs no answer and ends with its sound. */
function expireAlert(focus: Focus, nowMs: number): Focus {
  const countdown = focus.endedPhase?.countdown;
  const isExpired =
    focus.phase.countdown.status === 'running' &&
    countdown?.status === 'ended' &&
    countdown.deadlineMs + ALERT_SOUND_MS <= nowMs;
  return isExpired ? { ...focus, endedPhase: undefined } : focus;
}

export function advanceFocus(
  focus: Focus,
  clock: ClockReading,
): { focus: Focus; endedPhases: Phase[] } {
  const changes = listPhaseChanges(focus, clock).filter(
    change => change.deadlineMs <= clock.nowMs,
  );
  const { phase, endedPhase } = changes.at(-1) ?? focus;
  return {
    focus: expireAlert({ ...focus, phase, endedPhase }, clock.nowMs),
    endedPhases: changes.map(change => change.endedPhase),
  };
}

/**
 * The log entry of a phase that ended or is being skipped: undefined for a break or under
 * a minute of work. The id derives from `startedAt`, so a phase is never logged twice.
 */
export function createLogEntry(
  { kind, countdown, startedAt }: Phase,
  clock: ClockReading,
): FocusLogEntry | undefined {
  const durationMs = countdown.totalMs - getRemainingMs(countdown, clock.nowMs);
  if (kind !== 'work' || durationMs < MIN_LOGGED_MS) {
    return undefined;
  }
  const endMs =
    countdown.status === 'ended' ? countdown.deadlineMs : clock.nowMs;
  return {
    id: `focus${startedAt}`,
    endedAt: getWallTime(clock, endMs),
    durationMs,
  };
}
