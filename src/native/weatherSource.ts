import type { WeatherSource } from '../services/weatherSource';

// SCAFFOLD
export function createNativeWeatherSource(): WeatherSource {
  return {};
}
