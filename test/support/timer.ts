import { MINUTE_MS } from '../../src/constants/time';

export const ADD_TEA_TIMER = buildAddTimer('Tea', 3 * MINUTE_MS);
export const START_FOCUS = { type: 'start', id: 'focus' };
export const START_STOPWATCH = { type: 'start', id: 'stopwatch' };
export const ADD_LAP = { type: 'addLap' };

/** A time of day, `hh:mm:ss`, on the default date of tests. */
export function parseTime(time) {
  return Date.parse(`2027-01-08T${time}+09:00`);
}

export function buildAddTimer(label, durationMs) {
  return { type: 'addTimer', id: label.toLowerCase(), label, durationMs };
}

export function buildFocusSettings(changes) {
  const defaults = {
    workMinutes: 25,
    shortBreakMinutes: 5,
    longBreakMinutes: 15,
    roundCount: 4,
    isAutoStart: false,
  };
  return { type: 'setFocusSettings', settings: { ...defaults, ...changes } };
}

/** Dispatches timer actions in order. A number lets that many milliseconds pass unobserved. */
export async function runSteps({ services, stores }, ...steps) {
  await stores.timer.ensureLoaded();
  for (const step of steps) {
    if (typeof step === 'number') {
      services.clock.skipTime(step);
    } else {
      stores.timer.dispatchAction(step);
    }
  }
  await jest.advanceTimersByTimeAsync(0);
}

/** A `seedData` option that runs `steps` with notifications allowed. */
export function seedSteps(...steps) {
  return app => {
    app.services.permissions.setStatus('notifications', 'granted');
    return runSteps(app, ...steps);
  };
}

export function getAlarmTimes({ services }) {
  return services.notifications
    .getNotifications('alarm')
    .map(({ fireAtMs }) => fireAtMs);
}
