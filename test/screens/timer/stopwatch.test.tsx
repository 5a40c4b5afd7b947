import { screen } from '@testing-library/react-native';
import { advanceClock, pressButton, renderApp } from '../../support/app';
import { ADD_LAP, seedSteps, START_STOPWATCH } from '../../support/timer';

const THREE_LAPS = [
  START_STOPWATCH,
  88_520,
  ADD_LAP,
  107_730,
  ADD_LAP,
  81_160,
  ADD_LAP,
];

function renderStopwatch(...steps) {
  return renderApp({ link: '/stopwatch', seedData: seedSteps(...steps) });
}

test('Stop holds the time to a hundredth', async () => {
  await renderStopwatch();
  await pressButton('Start');
  await advanceClock(1238);
  await pressButton('Stop');
  await advanceClock(1000);
  expect(screen.getByRole('timer')).toHaveTextContent('00:01.23');
});

test('Lap starts the next lap from zero', async () => {
  await renderStopwatch(START_STOPWATCH, 5000);
  await pressButton('Lap');
  await advanceClock(500);
  expect(screen.getByText('Lap 2 · 00:00.50')).toBeVisible();
});

test('laps are listed latest first, with fastest and slowest in words', async () => {
  await renderStopwatch(...THREE_LAPS);
  const [third, second, first] = screen.getAllByTestId('lap');
  expect(third).toHaveTextContent('3Fastest01:21.1604:37.41');
  expect(second).toHaveTextContent('2Slowest01:47.7303:16.25');
  expect(first).toHaveTextContent('101:28.5201:28.52');
});

test('Reset clears the time and the laps', async () => {
  await renderStopwatch(...THREE_LAPS);
  await pressButton('Reset');
  expect(screen.getByText('Lap 1 · 00:00.00')).toBeVisible();
});

test('Undo restores a reset stopwatch as if it had kept running', async () => {
  await renderStopwatch(...THREE_LAPS);
  await pressButton('Reset');
  await advanceClock(2000);
  await pressButton('Undo');
  expect(screen.getByText('Lap 4 · 00:02.00')).toBeVisible();
});

test('the laps are shared as a table', async () => {
  const app = await renderStopwatch(...THREE_LAPS);
  await pressButton('Share the laps');
  expect(app.services.sharing.sharedTexts[0].split('\n')).toEqual([
    'Lap\tTime\tTotal',
    '1\t01:28.52\t01:28.52',
    '2\t01:47.73\t03:16.25\tSlowest',
    '3\t01:21.16\t04:37.41\tFastest',
  ]);
});

test('lap 1,000 is refused with the limit', async () => {
  await renderStopwatch(START_STOPWATCH, ...Array(999).fill(ADD_LAP));
  await pressButton('Lap');
  expect(
    screen.getByText('The stopwatch keeps up to 999 laps.'),
  ).toBeOnTheScreen();
});
