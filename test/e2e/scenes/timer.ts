import { configureFake, getButton } from '../support/phone';

const LONG_LABEL =
  'Slow-roasted tomatoes for the team lunch 🍅 弱火でじっくり煮込む';

/** Runs timer actions in order. A number lets that many seconds pass. */
function runSteps(page, ...steps) {
  return page.evaluate(async stepList => {
    const { services, stores } = window.preview;
    await stores.timer.ensureLoaded();
    await stores.permission.requestPermission('notifications');
    for (const step of stepList) {
      if (typeof step === 'number') {
        services.clock.skipTime(Math.round(step * 1000));
        services.clock.emitChange();
      } else {
        stores.timer.dispatchAction(step);
      }
    }
  }, steps);
}

function addTimer(label, seconds) {
  return {
    type: 'addTimer',
    id: `timer${seconds}`,
    label,
    durationMs: seconds * 1000,
  };
}

async function tapButtons(page, ...names) {
  for (const name of names) {
    await getButton(page, name).last().tap();
  }
}

const TEA = addTimer('Tea', 180);
const LAP = { type: 'addLap' };
const START_FOCUS = { type: 'start', id: 'focus' };
const START_STOPWATCH = { type: 'start', id: 'stopwatch' };
const SEVERAL_TIMERS = [
  addTimer('Laundry', 3600),
  addTimer('Slides', 1500),
  883,
  { type: 'pause', id: 'timer1500' },
];

export const scenes = {
  entry: { link: '/timer' },
  'entry-typed': {
    link: '/timer',
    sample: '1',
    prepareScene: page => tapButtons(page, ...'1230'),
  },
  'entry-too-long': {
    link: '/timer',
    async prepareScene(page, t) {
      await runSteps(page, TEA);
      await tapButtons(page, t('timer.add'), ...'999999');
    },
  },
  label: {
    link: '/timer',
    prepareScene: (page, t) => tapButtons(page, t('timer.addLabel')),
  },
  presets: {
    link: '/timer',
    sample: '1',
    prepareScene: (page, t) => tapButtons(page, t('timer.presets.manage')),
  },
  'presets-empty': {
    link: '/timer',
    async prepareScene(page, t) {
      await runSteps(
        page,
        ...[1, 3, 5, 10, 15, 30, 60].map(minutes => ({
          type: 'removePreset',
          id: `default${minutes}`,
        })),
      );
      await tapButtons(page, t('timer.presets.manage'));
    },
  },
  'preset-error': {
    link: '/timer',
    prepareScene: (page, t) =>
      tapButtons(
        page,
        t('timer.presets.manage'),
        t('timer.presets.add'),
        t('common.save'),
      ),
  },
  single: { link: '/timer', prepareScene: page => runSteps(page, TEA, 48) },
  'single-reset': {
    link: '/timer',
    prepareScene: page => runSteps(page, TEA, { type: 'reset', id: TEA.id }),
  },
  'single-denied': {
    link: '/timer',
    async prepareScene(page) {
      await configureFake(page, 'permissions', 'setPromptAnswer', 'denied');
      await runSteps(page, addTimer(LONG_LABEL, 359_999), 36_000);
    },
  },
  several: {
    link: '/timer',
    prepareScene: page =>
      runSteps(page, ...SEVERAL_TIMERS, addTimer(LONG_LABEL, 359_999)),
  },
  ringing: {
    link: '/timer',
    prepareScene: page => runSteps(page, ...SEVERAL_TIMERS, TEA, 187),
  },
  ended: { link: '/timer', prepareScene: page => runSteps(page, TEA, 780) },
  actions: {
    link: '/timer',
    async prepareScene(page, t) {
      await runSteps(page, TEA);
      await tapButtons(page, t('common.moreFor', { title: 'Tea' }));
    },
  },
  'alert-on-menu': {
    prepareScene: page =>
      runSteps(page, addTimer('', 60), addTimer(LONG_LABEL, 180), 187),
  },
  'alert-on-sheet': {
    link: '/focus',
    async prepareScene(page, t) {
      await tapButtons(page, t('timer.focus.settings'));
      await runSteps(page, TEA, 187);
    },
  },
  'focus-idle': { link: '/focus' },
  'focus-running': {
    link: '/focus',
    sample: '1',
    prepareScene: page => runSteps(page, START_FOCUS),
  },
  'focus-break-inexact': {
    link: '/focus',
    async prepareScene(page) {
      await page.evaluate(() =>
        window.preview.services.notifications.setAlarmAccess({
          exactTiming: false,
        }),
      );
      await runSteps(page, START_FOCUS, 1500, START_FOCUS, 70);
    },
  },
  'focus-alert': {
    link: '/focus',
    prepareScene: page => runSteps(page, START_FOCUS, 1504),
  },
  'focus-settings': {
    link: '/focus',
    prepareScene: (page, t) => tapButtons(page, t('timer.focus.settings')),
  },
  statistics: {
    link: '/focus',
    sample: '1',
    prepareScene: (page, t) => tapButtons(page, t('timer.statistics.title')),
  },
  'statistics-empty': {
    link: '/focus',
    prepareScene: (page, t) => tapButtons(page, t('timer.statistics.title')),
  },
  'statistics-empty-week': {
    link: '/focus',
    async prepareScene(page, t) {
      await runSteps(page, START_FOCUS, 7 * 24 * 3600, {
        type: 'dismiss',
        id: 'focus',
      });
      await tapButtons(page, t('timer.statistics.title'));
    },
  },
  'stopwatch-idle': { link: '/stopwatch' },
  'stopwatch-laps': {
    link: '/stopwatch',
    prepareScene: page =>
      runSteps(
        page,
        START_STOPWATCH,
        88.52,
        LAP,
        107.73,
        LAP,
        81.16,
        LAP,
        93.9,
        LAP,
        41,
      ),
  },
  'stopwatch-hours': {
    link: '/stopwatch',
    prepareScene: page =>
      runSteps(page, START_STOPWATCH, 3725.4, LAP, 40_100.27, LAP, 12, {
        type: 'pause',
        id: 'stopwatch',
      }),
  },
  desk: {
    link: '/desk',
    sample: '1',
    prepareScene: page => runSteps(page, START_FOCUS),
  },
  'desk-panel': {
    link: '/desk',
    async prepareScene(page) {
      await runSteps(page, START_FOCUS, START_STOPWATCH, 400, TEA, 30);
      await getButton(page, /Tea \+2/).tap();
    },
  },
};
