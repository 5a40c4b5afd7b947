import { createNativeWeatherSource } from '../../src/native/weatherSource';

jest.mock('../../src/native/specs/NativeBuildSettings', () => ({
  getOpenMeteoApiKey: () => 'build-key',
}));

test('sends the API key of the build', async () => {
  globalThis.fetch = jest.fn(async () =>
    Response.json({ current: { temperature_2m: 6.4, weather_code: 3 } }),
  );
  await createNativeWeatherSource().fetchWeather({
    latitude: 35,
    longitude: 139,
  });
  expect(fetch.mock.calls[0][0]).toContain('&apikey=build-key');
});
