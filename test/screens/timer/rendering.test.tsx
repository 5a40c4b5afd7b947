import * as progressRingModule from '../../../src/components/common/ProgressRing';
import * as textModule from '../../../src/components/common/Text';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  advanceClock,
  pressButton,
  renderApp,
  setLifecycleState,
} from '../../support/app';
import { ADD_LAP, buildAddTimer, seedSteps } from '../../support/timer';

const Text = jest.spyOn(textModule, 'Text');
const ProgressRing = jest.spyOn(progressRingModule, 'ProgressRing');

function renderRunning(link) {
  return renderApp({
    link,
    seedData: seedSteps(
      { type: 'start', id: 'stopwatch' },
      1000,
      ADD_LAP,
      2000,
      ADD_LAP,
      buildAddTimer('Tea', 3 * MINUTE_MS),
    ),
  });
}

/** The leading text of each `Text` that renders in the next `durationMs`. */
async function recordRenders(durationMs) {
  jest.clearAllMocks();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await advanceClock(100);
  }
  return Text.mock.calls
    .map(([{ children }]) => [children].flat()[0])
    .filter(Boolean);
}

test('a running timer renders only its digits, once a second', async () => {
  await renderRunning('/timer');
  expect(await recordRenders(3000)).toEqual(['02:59', '02:58', '02:57']);
});

test('the ring animates without rendering', async () => {
  await renderRunning('/timer');
  await recordRenders(3000);
  expect(ProgressRing).not.toHaveBeenCalled();
});

test('a stopwatch frame renders the readout and no lap', async () => {
  await renderRunning('/stopwatch');
  await advanceClock(1000);
  expect(await recordRenders(100)).toEqual([
    '00:04',
    '.10',
    'Lap 3 · 00:01.10',
  ]);
});

test.each([
  [
    '/stopwatch',
    'in the background',
    app => setLifecycleState(app, 'background'),
  ],
  ['/timer', 'under another screen', () => pressButton('Focus statistics')],
])('%s does not tick %s', async (link, _situation, hideScreen) => {
  const app = await renderRunning(link);
  await hideScreen(app);
  await advanceClock(1000);
  const getMonotonicTimeMs = jest.spyOn(
    app.services.clock,
    'getMonotonicTimeMs',
  );
  await advanceClock(MINUTE_MS);
  expect(getMonotonicTimeMs).not.toHaveBeenCalled();
});
