import { screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  enterText,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
} from '../../support/app';
import { parseTime, seedSteps, START_FOCUS } from '../../support/timer';

function renderFocus(...steps) {
  return renderApp({ link: '/focus', seedData: seedSteps(...steps) });
}

async function renderStatistics() {
  const endedAt = parseTime('09:00:00');
  await renderApp({
    link: '/focus',
    seedData: ({ stores }) =>
      stores.collections.focusLog.putRecords([
        { id: 'today', endedAt, durationMs: 25 * MINUTE_MS },
        {
          id: 'thursday',
          endedAt: endedAt - 23 * HOUR_MS,
          durationMs: 50 * MINUTE_MS,
        },
        {
          id: 'earlier',
          endedAt: endedAt - 7 * 24 * HOUR_MS,
          durationMs: 40 * MINUTE_MS,
        },
      ]),
  });
  await pressButton('Focus statistics');
}

describe('cycle', () => {
  test('a running work phase says when the break is', async () => {
    await renderFocus();
    await pressButton('Start');
    expect(screen.getByText('Break at 10:06')).toBeVisible();
  });

  test('Skip moves to the break', async () => {
    await renderFocus(START_FOCUS);
    await pressButton('Skip');
    expect(screen.getByText('Short break · 1 of 4')).toBeVisible();
  });

  test('the alert starts the break', async () => {
    await renderFocus(START_FOCUS, 25 * MINUTE_MS);
    await pressButton('Start break');
    expect(screen.getByText('Focus at 10:11')).toBeVisible();
  });

  test('Undo restores a cycle that was reset', async () => {
    await renderFocus(START_FOCUS, 10 * MINUTE_MS);
    await pressButton('Reset');
    await pressButton('Undo');
    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });
});

describe('settings', () => {
  test('a new length applies to the idle phase', async () => {
    await renderFocus();
    await pressButton('Focus settings');
    await enterText('Focus (min)', '50');
    await pressInModal('Save');
    expect(screen.getByRole('timer')).toHaveTextContent('50:00');
  });

  test('auto-start schedules the rest of a running cycle', async () => {
    const app = await renderFocus(START_FOCUS);
    await pressButton('Focus settings');
    await pressControl('switch', 'Start phases automatically');
    await pressInModal('Save');
    expect(app.services.notifications.getNotifications('alarm')).toHaveLength(
      8,
    );
  });

  test('an invalid value shows its range', async () => {
    await renderFocus();
    await pressButton('Focus settings');
    await enterText('Rounds per cycle', '13');
    await pressInModal('Save');
    expect(
      screen.getByText('Enter a whole number from 1 to 12.'),
    ).toBeOnTheScreen();
  });
});

describe('statistics', () => {
  test('total the week', async () => {
    await renderStatistics();
    expect(screen.getByText('1 h 15 min')).toBeOnTheScreen();
  });

  test('chart an earlier week', async () => {
    await renderStatistics();
    await pressButton('Previous week');
    expect(screen.getByLabelText('Friday 40 min')).toBeOnTheScreen();
  });

  test('end at the week of the first entry', async () => {
    await renderStatistics();
    await pressButton('Previous week');
    expect(
      screen.getByRole('button', { name: 'Previous week' }),
    ).toBeDisabled();
  });

  test('omit a deleted entry', async () => {
    await renderStatistics();
    await pressButton('Delete the session that ended at 9:00');
    expect(screen.getByLabelText('Friday 0 min')).toBeOnTheScreen();
  });

  test('count a deleted entry again after Undo', async () => {
    await renderStatistics();
    await pressButton('Delete the session that ended at 9:00');
    await pressButton('Undo');
    expect(screen.getByLabelText('Friday 25 min')).toBeOnTheScreen();
  });

  test('lead to Focus while they are empty', async () => {
    await renderApp({ link: '/timer' });
    await pressButton('Focus statistics');
    await pressButton('Go to Focus');
    expect(screen.getByRole('tab', { name: 'Focus' })).toBeSelected();
  });
});
