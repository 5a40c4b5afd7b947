import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  INITIAL_TIMER_STATE,
  transitionState,
} from '../../../src/domain/timer/state';
import { listLaps } from '../../../src/domain/timer/stopwatch';
import {
  ADD_LAP,
  ADD_TEA_TIMER,
  buildAddTimer,
  buildFocusSettings,
  START_FOCUS,
  START_STOPWATCH,
} from '../../support/timer';

const AUTO_START = buildFocusSettings({ isAutoStart: true });
const SKIP = { type: 'skipPhase' };

/** Applies actions in order from time 0. A number lets that many milliseconds pass. */
function applySteps(...steps) {
  let state = INITIAL_TIMER_STATE;
  const entriesById = new Map();
  for (const step of steps) {
    const [durationMs, action] =
      typeof step === 'number' ? [step, undefined] : [0, step];
    const result = transitionState(
      state,
      { nowMs: state.clock.nowMs + durationMs, wallOffsetMs: 0 },
      action,
    );
    state = result.state;
    result.logEntries.forEach(entry => entriesById.set(entry.id, entry));
  }
  return { ...state, log: [...entriesById.values()] };
}

describe('timer', () => {
  const EXTEND = { type: 'extend', id: 'tea' };
  const PAUSE = { type: 'pause', id: 'tea' };

  test.each([
    [
      'ends at its deadline',
      [3 * MINUTE_MS],
      { status: 'ended', deadlineMs: 180_000 },
    ],
    [
      'cannot be paused at its deadline',
      [3 * MINUTE_MS, PAUSE],
      { status: 'ended' },
    ],
    [
      '+1 min moves the deadline',
      [MINUTE_MS, EXTEND],
      { status: 'running', deadlineMs: 240_000 },
    ],
    [
      '+1 min keeps it paused',
      [MINUTE_MS, PAUSE, EXTEND],
      { status: 'paused', remainingMs: 180_000 },
    ],
    [
      '+1 min in overtime counts from now',
      [10 * MINUTE_MS, EXTEND],
      { status: 'running', deadlineMs: 660_000 },
    ],
    [
      'reset discards added minutes',
      [EXTEND, { type: 'reset', id: 'tea' }],
      { status: 'idle', remainingMs: 180_000 },
    ],
    [
      'a stale Stop leaves it running',
      [{ type: 'dismiss', id: 'tea' }],
      { status: 'running' },
    ],
  ])('%s', (_behaviour, steps, expected) => {
    expect(
      applySteps(ADD_TEA_TIMER, ...steps).timers[0].countdown,
    ).toMatchObject(expected);
  });

  test('+1 min stops at 99:59:59', () => {
    const { timers } = applySteps(buildAddTimer('Tea', 359_990_000), EXTEND);
    expect(timers[0].countdown.deadlineMs).toBe(359_999_000);
  });

  test('adding the same id twice adds one timer', () => {
    expect(applySteps(ADD_TEA_TIMER, ADD_TEA_TIMER).timers).toHaveLength(1);
  });

  test('an eleventh timer is not added', () => {
    const steps = [...'abcdefghijk'].map(label =>
      buildAddTimer(label, MINUTE_MS),
    );
    expect(applySteps(...steps).timers).toHaveLength(10);
  });
});

describe('focus', () => {
  test.each([
    [
      'work is followed by an idle short break',
      [START_FOCUS, HOUR_MS],
      ['shortBreak', 1, 'idle'],
    ],
    [
      'auto-start runs the long break after round 4',
      [AUTO_START, START_FOCUS, 115 * MINUTE_MS],
      ['longBreak', 4, 'running'],
    ],
    [
      'auto-start stops after the long break',
      [AUTO_START, START_FOCUS, 48 * HOUR_MS],
      ['work', 1, 'idle'],
    ],
    [
      'skip with auto-start runs the next phase',
      [AUTO_START, START_FOCUS, SKIP],
      ['shortBreak', 1, 'running'],
    ],
    [
      'skip of an idle phase starts nothing',
      [AUTO_START, SKIP, SKIP],
      ['work', 2, 'idle'],
    ],
    [
      '+1 min returns to the phase that ended',
      [START_FOCUS, HOUR_MS, { type: 'extend', id: 'focus' }],
      ['work', 1, 'running'],
    ],
    [
      'a lower round count brings the long break forward',
      [SKIP, SKIP, buildFocusSettings({ roundCount: 1 }), SKIP],
      ['longBreak', 1, 'idle'],
    ],
  ])('%s', (_behaviour, steps, expected) => {
    const { kind, round, countdown } = applySteps(...steps).focus.phase;
    expect([kind, round, countdown.status]).toEqual(expected);
  });

  test('new settings leave a running phase as it is', () => {
    const { focus } = applySteps(
      START_FOCUS,
      buildFocusSettings({ workMinutes: 50 }),
    );
    expect(focus.phase.countdown.deadlineMs).toBe(1_500_000);
  });

  test('the alert of an auto-started phase expires after a minute', () => {
    expect(
      applySteps(AUTO_START, START_FOCUS, 26 * MINUTE_MS).focus.endedPhase,
    ).toBeUndefined();
  });

  test.each([
    [
      'a completed phase at its deadline',
      [HOUR_MS],
      [{ id: 'focus0', endedAt: 1_500_000, durationMs: 1_500_000 }],
    ],
    [
      'the time worked before a skip',
      [10 * MINUTE_MS, SKIP],
      [{ id: 'focus0', endedAt: 600_000, durationMs: 600_000 }],
    ],
    ['nothing for a skip within a minute', [59_000, SKIP], []],
    ['nothing for a break', [SKIP, START_FOCUS, HOUR_MS], []],
    [
      'an extended phase once',
      [25 * MINUTE_MS, { type: 'extend', id: 'focus' }, HOUR_MS],
      [{ id: 'focus0', endedAt: 1_560_000, durationMs: 1_560_000 }],
    ],
    [
      'no paused time',
      [{ type: 'pause', id: 'focus' }, HOUR_MS, START_FOCUS, HOUR_MS],
      [{ id: 'focus0', endedAt: 5_100_000, durationMs: 1_500_000 }],
    ],
  ])('the log holds %s', (_content, steps, expected) => {
    expect(applySteps(START_FOCUS, ...steps).log).toEqual(expected);
  });
});

describe('stopwatch', () => {
  const STOP = { type: 'pause', id: 'stopwatch' };

  test('does not count the time while stopped', () => {
    expect(
      applySteps(
        START_STOPWATCH,
        1000,
        STOP,
        HOUR_MS,
        START_STOPWATCH,
        500,
        STOP,
      ).stopwatch.accumulatedMs,
    ).toBe(1500);
  });

  test('truncates a split to hundredths', () => {
    expect(
      applySteps(START_STOPWATCH, 1239, ADD_LAP).stopwatch.splitsMs,
    ).toEqual([1230]);
  });

  test('keeps 999 laps at most', () => {
    expect(
      applySteps(START_STOPWATCH, ...Array(1000).fill(ADD_LAP)).stopwatch
        .splitsMs,
    ).toHaveLength(999);
  });

  test.each([
    [[500], [undefined]],
    [
      [500, 1000],
      [undefined, undefined],
    ],
    [
      [500, 1400, 1500],
      [undefined, 'slowest', 'fastest'],
    ],
  ])('ranks the splits %j as %j', (splitsMs, expected) => {
    expect(listLaps(splitsMs).map(lap => lap.rank)).toEqual(expected);
  });
});
