import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { getRemainingMs } from '../../../src/domain/timer/countdown';
import { getElapsedMs } from '../../../src/domain/timer/stopwatch';
import { launchStores } from '../../support/stores';
import { installFakeTimers } from '../../support/time';
import { buildAddTimer, getAlarmTimes, runSteps } from '../../support/timer';

const DURATION_MS = 30 * MINUTE_MS;

const stepArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('start', 'pause', 'extend') }),
  fc.record({
    type: fc.constantFrom('wait', 'sleep', 'kill', 'reboot'),
    durationMs: fc.integer({ min: 1, max: 12 * MINUTE_MS }),
  }),
  fc.record({
    type: fc.constant('setClock'),
    shiftMs: fc.constantFrom(
      -24 * HOUR_MS,
      -HOUR_MS,
      -1000,
      1000,
      HOUR_MS,
      24 * HOUR_MS,
    ),
  }),
);

/** The reference: it counts durations, and knows no clock, storage or process. */
function advanceModel(model, { type, durationMs = 0 }) {
  const isStopwatchRunning =
    type === 'start' || (model.isStopwatchRunning && type !== 'pause');
  const isTimerRunning =
    {
      start: model.remainingMs > 0,
      pause: false,
      extend: model.isTimerRunning || model.remainingMs === 0,
    }[type] ?? model.isTimerRunning;
  const addedMs = type === 'extend' ? MINUTE_MS : 0;
  const remainingMs = Math.max(
    model.remainingMs + addedMs - (isTimerRunning ? durationMs : 0),
    0,
  );
  const hasEndedInApp = type === 'wait' && isTimerRunning && remainingMs === 0;
  return {
    isStopwatchRunning,
    isTimerRunning: isTimerRunning && remainingMs > 0,
    remainingMs,
    elapsedMs: model.elapsedMs + (isStopwatchRunning ? durationMs : 0),
    hasEndedInApp,
  };
}

/** Returns the app that is running after `step`. */
async function advanceApp(app, { type, durationMs, shiftMs }) {
  const { clock, lifecycle } = app.services;
  if (type === 'kill' || type === 'reboot') {
    app.stores.startup.stopApp();
    clock.skipTime(Math.floor(durationMs / 2));
    if (type === 'reboot') {
      clock.rebootDevice();
    }
    clock.skipTime(Math.ceil(durationMs / 2));
    return launchStores(app.memory);
  }
  if (type === 'sleep') {
    lifecycle.setState('background');
    clock.skipTime(durationMs);
    lifecycle.setState('active');
  } else if (type === 'setClock') {
    clock.setWallTime(clock.getWallTimeMs() + shiftMs);
  } else if (type !== 'wait') {
    await runSteps(app, { type, id: 'tea' }, { type, id: 'stopwatch' });
  }
  await jest.advanceTimersByTimeAsync(type === 'wait' ? durationMs : 0);
  return app;
}

test('times, notifications and sound match the model after any sequence of events', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' }),
    async steps => {
      installFakeTimers();
      let app = await launchStores();
      await runSteps(app, buildAddTimer('Tea', DURATION_MS), {
        type: 'start',
        id: 'stopwatch',
      });
      let model = {
        isStopwatchRunning: true,
        isTimerRunning: true,
        remainingMs: DURATION_MS,
        elapsedMs: 0,
      };

      for (const step of steps) {
        const previousApp = app;
        const previousStartCount = app.services.alarm.getStartCount();
        app = await advanceApp(app, step);
        model = advanceModel(model, step);

        const { alarm, clock } = app.services;
        const { timers, stopwatch } = app.stores.timer.state.getState();
        expect({
          remainingMs: getRemainingMs(
            timers[0].countdown,
            clock.getMonotonicTimeMs(),
          ),
          elapsedMs: getElapsedMs(stopwatch, clock.getMonotonicTimeMs()),
          alarmTimes: getAlarmTimes(app),
          soundCount:
            alarm.getStartCount() -
            (app === previousApp ? previousStartCount : 0),
        }).toEqual({
          remainingMs: model.remainingMs,
          elapsedMs: model.elapsedMs,
          alarmTimes: model.isTimerRunning
            ? [clock.getWallTimeMs() + model.remainingMs]
            : [],
          soundCount: model.hasEndedInApp ? 1 : 0,
        });
      }
      app.stores.startup.stopApp();
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 100 });
});
