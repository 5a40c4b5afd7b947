import { screen } from '@testing-library/react-native';
import { PARIS, TOKYO } from '../../../dev/fakes/location';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import {
  advanceClock,
  applyChange,
  pressButton,
  pressControl,
  pressInModal,
  renderApp,
  restartApp,
  setLifecycleState,
} from '../../support/app';

const HINT = 'Show weather';

function renderWithPosition(position, link = '/desk') {
  return renderApp({
    link,
    async seedData({ stores, services }) {
      stores.settings.updateState({ showSeconds: false });
      await stores.weather.state.ensureLoaded();
      await stores.weather.enableWeather();
      services.location.setPosition(position);
    },
  });
}

function disconnectNetwork({ weatherSource }) {
  weatherSource.setWeather(undefined);
}

function queryChip() {
  return screen.queryByLabelText(/^Weather:/);
}

describe('in Japan', () => {
  test('the chip shows the condition and temperature', async () => {
    await renderWithPosition(TOKYO);
    expect(queryChip()).toHaveAccessibleName('Weather: Partly cloudy, 6°C');
  });

  test('the credit opens open-meteo.com', async () => {
    const app = await renderWithPosition(TOKYO);
    await pressControl('link', 'Weather data by Open-Meteo.com');
    expect(app.services.linking.openedUrls).toEqual([
      'https://open-meteo.com/',
    ]);
  });

  test('the request has coordinates rounded to two decimals', async () => {
    const app = await renderWithPosition(TOKYO);
    expect(app.services.weatherSource.requestedPositions).toEqual([
      { latitude: 35.68, longitude: 139.77 },
    ]);
  });

  test.each([
    [29, 1],
    [30, 2],
    [60, 3],
  ])(
    'after %i minutes the request count is %i',
    async (minuteCount, expected) => {
      const app = await renderWithPosition(TOKYO);
      await advanceClock(minuteCount * MINUTE_MS);
      expect(app.services.weatherSource.requestedPositions).toHaveLength(
        expected,
      );
    },
  );

  test('no request is sent in the background', async () => {
    const app = await renderWithPosition(TOKYO);
    await setLifecycleState(app, 'background');
    await advanceClock(HOUR_MS);
    expect(app.services.weatherSource.requestedPositions).toHaveLength(1);
  });

  test('the position is not read without the permission', async () => {
    const app = await renderApp({
      link: '/desk',
      configureServices: ({ location }) => jest.spyOn(location, 'getPosition'),
    });
    expect(app.services.location.getPosition).not.toHaveBeenCalled();
  });
});

describe('offline', () => {
  test('the cache is shown for three hours', async () => {
    const app = await renderWithPosition(TOKYO);
    disconnectNetwork(app.services);
    await advanceClock(3 * HOUR_MS);
    expect(queryChip()).toBeVisible();
  });

  test('the chip is hidden after three hours', async () => {
    const app = await renderWithPosition(TOKYO);
    disconnectNetwork(app.services);
    await advanceClock(3 * HOUR_MS + 1);
    expect(queryChip()).toBeNull();
  });

  test('the cache survives a restart', async () => {
    const app = await renderWithPosition(TOKYO);
    app.services.clock.skipTime(HOUR_MS);
    await restartApp(app, {
      link: '/desk',
      configureServices: disconnectNetwork,
    });
    expect(queryChip()).toBeVisible();
  });

  test('a failed request is retried after five minutes', async () => {
    const app = await renderWithPosition(TOKYO);
    disconnectNetwork(app.services);
    await advanceClock(30 * MINUTE_MS);
    app.services.weatherSource.setWeather({ tempC: -2, code: 73 });
    await advanceClock(5 * MINUTE_MS);
    expect(queryChip()).toHaveAccessibleName('Weather: Snow, −2°C');
  });
});

describe('outside Japan', () => {
  test('acceptance 12: no weather chip is shown in Paris', async () => {
    await renderWithPosition(PARIS);
    expect(screen.getByRole('timer')).toBeVisible();
    expect(queryChip()).toBeNull();
  });

  test('no request is sent', async () => {
    const app = await renderWithPosition(PARIS);
    expect(app.services.weatherSource.requestedPositions).toEqual([]);
  });

  test('cached Tokyo weather is hidden', async () => {
    const app = await renderWithPosition(TOKYO);
    await setLifecycleState(app, 'background');
    app.services.location.setPosition(PARIS);
    await setLifecycleState(app, 'active');
    expect(queryChip()).toBeNull();
  });

  test('cached weather is hidden at launch until the position is read', async () => {
    await restartApp(await renderWithPosition(TOKYO), {
      link: '/desk',
      configureServices({ location }) {
        jest
          .spyOn(location, 'getPosition')
          .mockReturnValue(new Promise(() => {}));
      },
    });
    expect(queryChip()).toBeNull();
  });
});

describe('hint', () => {
  const DESK_IN_JAPAN = {
    link: '/desk',
    configureServices: ({ device }) =>
      device.setLocale({ language: 'en', region: 'JP' }),
  };

  test('accepting it shows the weather', async () => {
    await renderApp(DESK_IN_JAPAN);
    await pressButton(HINT);
    await pressInModal('Continue');
    expect(queryChip()).toBeVisible();
  });

  test('declining it hides it after a restart too', async () => {
    const app = await renderApp(DESK_IN_JAPAN);
    await pressButton(HINT);
    await pressInModal('Not now');
    await restartApp(app, DESK_IN_JAPAN);
    expect(screen.queryByLabelText(HINT)).toBeNull();
  });

  test('is shown in place of the weather when another tool has location access', async () => {
    await renderApp({
      ...DESK_IN_JAPAN,
      seedData: ({ services }) =>
        services.permissions.setStatus('location', 'granted'),
    });
    expect(screen.getByLabelText(HINT)).toBeVisible();
  });

  test('is absent in another region', async () => {
    await renderApp({ link: '/desk' });
    expect(screen.queryByLabelText(HINT)).toBeNull();
  });
});

describe('Settings row', () => {
  test('turning it on requests the permission', async () => {
    const app = await renderApp({ link: '/settings' });
    await pressControl('switch', 'Weather');
    await expect(app.services.permissions.getStatus('location')).resolves.toBe(
      'granted',
    );
  });

  test('turning it off hides the chip', async () => {
    const app = await renderWithPosition(TOKYO, '/settings');
    await pressControl('switch', 'Weather');
    await applyChange(() => app.services.linking.receiveUrl('fudebako://desk'));
    expect(screen.getByRole('timer')).toBeVisible();
    expect(queryChip()).toBeNull();
  });

  test('turning it off deletes the stored position', async () => {
    const app = await renderWithPosition(TOKYO, '/settings');
    await pressControl('switch', 'Weather');
    expect(app.stores.weather.state.getState().cache).toBeUndefined();
  });

  test('after a denial, a grant to another tool sends no position', async () => {
    const app = await renderApp({ link: '/settings' });
    app.services.permissions.setPromptAnswer('denied');
    await pressControl('switch', 'Weather');
    app.services.permissions.setStatus('location', 'granted');
    const { services } = await restartApp(app, { link: '/desk' });
    expect(services.weatherSource.requestedPositions).toEqual([]);
  });

  test('opens the system settings after a denial', async () => {
    const app = await renderApp({ link: '/settings' });
    const openSettings = jest.spyOn(app.services.permissions, 'openSettings');
    app.services.permissions.setPromptAnswer('denied');
    await pressControl('switch', 'Weather');
    await pressButton(/Location access is off/);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['Shown on the desk display', TOKYO],
    ['Hidden while you are outside Japan', PARIS],
    ['Could not find your location. Check that it is turned on', undefined],
  ])('reports "%s"', async (expectedText, position) => {
    await renderWithPosition(position, '/settings');
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
