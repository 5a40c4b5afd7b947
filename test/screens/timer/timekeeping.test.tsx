import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  advanceClock,
  applyChange,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../../support/app';
import {
  ADD_LAP,
  buildAddTimer,
  buildFocusSettings,
  getAlarmTimes,
  parseTime,
  seedSteps,
  START_STOPWATCH,
} from '../../support/timer';

function renderTimer(minutes, ...steps) {
  return renderApp({
    now: '2027-01-08T10:00:00+09:00',
    link: '/timer',
    seedData: seedSteps(buildAddTimer('Tea', minutes * MINUTE_MS), ...steps),
  });
}

function rebootDevice(app, durationMs) {
  app.services.clock.skipTime(durationMs - MINUTE_MS);
  app.services.clock.rebootDevice();
  app.services.clock.skipTime(MINUTE_MS);
  app.memory.system.delete('notifications');
  return restartApp(app, { link: '/timer' });
}

describe('the notification of a timer of 8:00', () => {
  test('is scheduled at the deadline', async () => {
    const app = await renderTimer(8);
    expect(getAlarmTimes(app)).toEqual([parseTime('10:08:00')]);
  });

  test('is cancelled by Pause', async () => {
    const app = await renderTimer(8);
    await pressButton('Pause');
    expect(getAlarmTimes(app)).toEqual([]);
  });

  test('is scheduled at the new deadline by Resume', async () => {
    const app = await renderTimer(8);
    await pressButton('Pause');
    app.services.clock.skipTime(5 * MINUTE_MS);
    await pressButton('Resume');
    expect(getAlarmTimes(app)).toEqual([parseTime('10:13:00')]);
  });
});

describe('10 minutes after the start, with the app killed', () => {
  beforeEach(async () => {
    const app = await renderTimer(
      25,
      START_STOPWATCH,
      MINUTE_MS,
      ADD_LAP,
      MINUTE_MS,
      ADD_LAP,
    );
    app.services.clock.skipTime(8 * MINUTE_MS);
    await restartApp(app, { link: '/timer' });
  });

  test('a timer of 25:00 has 15:00 left', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });

  test('the stopwatch reads 10:00 with both laps', async () => {
    await pressControl('tab', 'Stopwatch');
    expect(screen.getByRole('timer')).toHaveTextContent('10:00.00');
    expect(screen.getAllByTestId('lap')).toHaveLength(2);
  });
});

test('the stopwatch counts 7 hours of sleep', async () => {
  const app = await renderApp({ link: '/stopwatch' });
  await pressButton('Start');
  await setLifecycleState(app, 'background');
  app.services.clock.skipTime(7 * HOUR_MS);
  await setLifecycleState(app, 'active');
  expect(screen.getByRole('timer')).toHaveTextContent('7:00:00.00');
});

describe('after a reboot', () => {
  test('a running timer has its remaining time', async () => {
    await rebootDevice(await renderTimer(30), 12 * MINUTE_MS);
    expect(screen.getByRole('timer')).toHaveTextContent('18:00');
  });

  test('a running timer schedules its notification again', async () => {
    const app = await rebootDevice(await renderTimer(30), 12 * MINUTE_MS);
    expect(getAlarmTimes(app)).toEqual([parseTime('10:30:00')]);
  });

  test('an ended timer shows when it ended', async () => {
    await rebootDevice(await renderTimer(30), 40 * MINUTE_MS);
    expect(screen.getByText('Ended 10 min ago')).toBeVisible();
  });

  test('an ended timer does not start the alarm', async () => {
    const app = await rebootDevice(await renderTimer(30), 40 * MINUTE_MS);
    expect(app.services.alarm.getStartCount()).toBe(0);
  });
});

describe.each([
  ['11:00:00', '11:08:00', 'Ends at 11:08'],
  ['09:00:00', '09:08:00', 'Ends at 9:08'],
])('setting the clock to %s', (time, expectedTime, expectedText) => {
  let app;

  beforeEach(async () => {
    app = await renderTimer(8);
    await applyChange(() => app.services.clock.setWallTime(parseTime(time)));
  });

  test('keeps the remaining time', () => {
    expect(screen.getByRole('timer')).toHaveTextContent('08:00');
  });

  test('updates the finishing time', () => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('reschedules the notification', () => {
    expect(getAlarmTimes(app)).toEqual([parseTime(expectedTime)]);
  });
});

test('a timer that resumes with 200 ms left alerts', async () => {
  const app = await renderTimer(1, 59_800, { type: 'pause', id: 'tea' });
  await pressButton('Resume');
  await advanceClock(200);
  expect(screen.getByText('Tea is done')).toBeVisible();
  expect(app.services.alarm.isSounding()).toBe(true);
});

describe('auto-start with the app closed for 70 minutes', () => {
  beforeEach(async () => {
    const app = await renderApp({
      link: '/focus',
      seedData: seedSteps(buildFocusSettings({ isAutoStart: true })),
    });
    await pressButton('Start');
    app.services.clock.skipTime(70 * MINUTE_MS);
    await restartApp(app, { link: '/focus' });
  });

  test('reaches the third work phase with 15:00 left', () => {
    expect(screen.getByText('Focus · 3 of 4')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });

  test('logs two entries', async () => {
    await pressButton('Focus statistics');
    expect(
      screen.getAllByText(/^Until/).map(({ props }) => props.children),
    ).toEqual(['Until 10:36', 'Until 10:06']);
  });
});
