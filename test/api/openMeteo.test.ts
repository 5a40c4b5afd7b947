import { createOpenMeteoClient } from '../../src/api/openMeteo';
import { installFakeTimers } from '../support/time';

const FORECAST = {
  current: { time: '2025-01-10T09:00', temperature_2m: 6.4, weather_code: 3 },
};

function mockResponse(body, status = 200) {
  globalThis.fetch = jest.fn(
    async () => new Response(JSON.stringify(body), { status }),
  );
}

function fetchWeather(apiKey) {
  return createOpenMeteoClient(apiKey).fetchWeather({
    latitude: 35.68,
    longitude: 139.77,
  });
}

beforeEach(() => mockResponse(FORECAST));
afterEach(() => jest.useRealTimers());

test('returns the current temperature and weather code', async () => {
  await expect(fetchWeather()).resolves.toEqual({ tempC: 6.4, code: 3 });
});

test('uses the free host without an API key', async () => {
  await fetchWeather();
  expect(fetch.mock.calls[0][0]).toBe(
    'https://api.open-meteo.com/v1/forecast?latitude=35.68&longitude=139.77&current=temperature_2m,weather_code',
  );
});

test('sends an encoded API key to the customer host', async () => {
  await fetchWeather('a&b');
  expect(fetch.mock.calls[0][0]).toBe(
    'https://customer-api.open-meteo.com/v1/forecast?latitude=35.68&longitude=139.77&current=temperature_2m,weather_code&apikey=a%26b',
  );
});

test.each([400, 429, 503])('rejects HTTP status %i', async status => {
  mockResponse({ error: true, reason: 'Refused' }, status);
  await expect(fetchWeather()).rejects.toThrow(`HTTP status ${status}`);
});

test.each(['temperature_2m', 'weather_code'])(
  'rejects a null %s',
  async field => {
    mockResponse({ current: { ...FORECAST.current, [field]: null } });
    await expect(fetchWeather()).rejects.toThrow(field);
  },
);

test('rejects when offline', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await expect(fetchWeather()).rejects.toThrow('Network request failed');
});

test.each([
  [9999, false],
  [10_000, true],
])('after %i ms with no response, aborted is %s', (elapsedMs, expected) => {
  installFakeTimers();
  fetch.mockReturnValue(new Promise(() => {}));
  void fetchWeather();
  jest.advanceTimersByTime(elapsedMs);
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(expected);
});
