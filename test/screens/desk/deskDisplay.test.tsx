import { screen } from '@testing-library/react-native';
import * as textModule from '../../../src/components/common/Text';
import {
  advanceClock,
  applyChange,
  pressButton,
  pressControl,
  renderApp,
  rotateDevice,
  setLifecycleState,
} from '../../support/app';

const Text = jest.spyOn(textModule, 'Text');

const KEEP_AWAKE = 'Keep the screen on';
const DIM = 'Dim the screen';

function hideSeconds({ stores }) {
  stores.settings.updateState({ showSeconds: false });
}

async function renderAwakeAndDimmed() {
  const app = await renderApp({ orientation: 'landscape' });
  await pressControl('switch', KEEP_AWAKE);
  await pressControl('switch', DIM);
  return app;
}

describe('clock', () => {
  test('shows seconds by default', async () => {
    await renderApp({ orientation: 'landscape' });
    await advanceClock(7000);
    expect(screen.getByRole('timer')).toHaveTextContent('09:41:07');
  });

  test('without seconds changes on the minute boundary', async () => {
    await renderApp({
      orientation: 'landscape',
      now: '2027-01-08T09:41:45+09:00',
      seedData: hideSeconds,
    });
    await advanceClock(15_000);
    expect(screen.getByRole('timer')).toHaveTextContent('09:42');
  });

  test('without seconds does not wake inside a minute', async () => {
    const app = await renderApp({
      orientation: 'landscape',
      seedData: hideSeconds,
    });
    // The second minute, since deferred startup tasks read the clock in the first.
    await advanceClock(65_000);
    const getWallTimeMs = jest.spyOn(app.services.clock, 'getWallTimeMs');
    await advanceClock(54_000);
    expect(getWallTimeMs).not.toHaveBeenCalled();
  });

  test('a new minute renders no text but the clock', async () => {
    await renderApp({ orientation: 'landscape', seedData: hideSeconds });
    await advanceClock(59_000);
    Text.mockClear();
    await advanceClock(1000);
    expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([
      '09:42',
    ]);
  });

  test('does not wake in the background', async () => {
    const app = await renderApp({ orientation: 'landscape' });
    await setLifecycleState(app, 'background');
    await advanceClock(5000);
    const getWallTimeMs = jest.spyOn(app.services.clock, 'getWallTimeMs');
    await advanceClock(3_600_000);
    expect(getWallTimeMs).not.toHaveBeenCalled();
  });

  test('the date rolls over at midnight', async () => {
    await renderApp({
      orientation: 'landscape',
      now: '2027-01-31T23:59:59+09:00',
    });
    await advanceClock(1000);
    expect(screen.getByText('Monday, February 1')).toBeVisible();
  });
});

test('the battery chip follows the battery', async () => {
  const app = await renderApp({ orientation: 'landscape' });
  await applyChange(() =>
    app.services.battery.setStatus({ level: 0.54, isCharging: false }),
  );
  expect(screen.getByLabelText('Battery 54%')).toBeVisible();
});

test('the menu button shows the menu in landscape', async () => {
  await renderApp({ orientation: 'landscape' });
  await pressButton('Menu');
  expect(screen.getByRole('button', { name: 'Spreadsheet' })).toBeVisible();
});

describe('keep-awake and dim', () => {
  test('keep the screen on at 10% brightness', async () => {
    const app = await renderAwakeAndDimmed();
    expect(app.services.display.state.getState()).toMatchObject({
      isKeptAwake: true,
      brightnessOverride: 0.1,
    });
  });

  test('dim never raises the brightness', async () => {
    const app = await renderApp({ orientation: 'landscape' });
    app.services.display.state.setState({ systemBrightness: 0.04 });
    await pressControl('switch', DIM);
    expect(app.services.display.state.getState().brightnessOverride).toBe(0.04);
  });

  test('acceptance 6: both are off after the app returns from the background', async () => {
    const app = await renderAwakeAndDimmed();
    await setLifecycleState(app, 'background');
    await setLifecycleState(app, 'active');
    expect(screen.getByRole('switch', { name: KEEP_AWAKE })).not.toBeChecked();
    expect(screen.getByRole('switch', { name: DIM })).not.toBeChecked();
    expect(
      app.services.display.state.getState().brightnessOverride,
    ).toBeUndefined();
  });

  test.each([
    ['the app becomes inactive', app => setLifecycleState(app, 'inactive')],
    ['the phone turns to portrait', () => rotateDevice('portrait')],
    [
      'another screen opens',
      app =>
        applyChange(() =>
          app.services.linking.receiveUrl('fudebako://settings'),
        ),
    ],
  ])('revert when %s', async (_situation, leaveDisplay) => {
    const app = await renderAwakeAndDimmed();
    await leaveDisplay(app);
    expect(app.services.display.state.getState()).toMatchObject({
      isKeptAwake: false,
      brightnessOverride: undefined,
    });
  });
});
