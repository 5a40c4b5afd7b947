import type { WeatherSource } from '../../src/services/weatherSource';

// SCAFFOLD
export interface FakeWeatherSource extends WeatherSource {}

export function createFakeWeatherSource(): FakeWeatherSource {
  return {};
}
