import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  finishAnimations,
  pressButton,
  pressInModal,
  renderApp,
} from '../../support/app';
import {
  ADD_TEA_TIMER,
  seedSteps,
  START_FOCUS,
  START_STOPWATCH,
} from '../../support/timer';

function renderDesk(...steps) {
  return renderApp({ orientation: 'landscape', seedData: seedSteps(...steps) });
}

describe('menu', () => {
  test('the empty cell opens the keypad', async () => {
    await renderApp();
    await pressButton(/Set timer/);
    expect(
      screen.getByRole('button', { name: 'Add a label' }),
    ).toBeOnTheScreen();
  });

  test('the cell shows what ends first and counts the rest', async () => {
    await renderApp({
      seedData: seedSteps(START_FOCUS, START_STOPWATCH, ADD_TEA_TIMER),
    });
    await advanceClock(2000);
    expect(screen.getByRole('button', { name: /Tea/ })).toHaveTextContent(
      '02:58Tea +2',
    );
  });

  test('the panel pauses a timer', async () => {
    await renderApp({ seedData: seedSteps(ADD_TEA_TIMER) });
    await pressButton(/Tea/);
    await pressInModal('Pause: Tea');
    expect(
      screen.getByRole('button', { name: 'Resume: Tea' }),
    ).toBeOnTheScreen();
  });

  test('the tile opens the mode that is running', async () => {
    await renderApp({ seedData: seedSteps(START_STOPWATCH) });
    await pressButton('Timer');
    expect(screen.getByRole('tab', { name: 'Stopwatch' })).toBeSelected();
  });
});

describe('Desk display', () => {
  test('a tap pauses a single timer', async () => {
    await renderDesk(ADD_TEA_TIMER);
    await pressButton(/Tea/);
    await advanceClock(2000);
    expect(screen.getByRole('button', { name: /Paused/ })).toHaveTextContent(
      /03:00/,
    );
  });

  test('a tap resumes a single timer', async () => {
    await renderDesk(ADD_TEA_TIMER, { type: 'pause', id: 'tea' });
    await pressButton(/Paused/);
    await advanceClock(2000);
    expect(screen.getByText('02:58')).toBeVisible();
  });

  test('a row of the panel opens its mode', async () => {
    await renderDesk(ADD_TEA_TIMER, START_STOPWATCH);
    await pressButton(/Tea \+1/);
    await pressInModal(/^Stopwatch/);
    await finishAnimations();
    expect(screen.getByRole('tab', { name: 'Stopwatch' })).toBeSelected();
  });
});
