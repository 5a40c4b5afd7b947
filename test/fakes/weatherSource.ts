import type { WeatherSource } from '../../src/services/weatherSource';
import type { Position, Weather } from '../../src/types/weather';

export interface FakeWeatherSource extends WeatherSource {
  requestedPositions: Position[];
  /** Undefined makes each request fail, as when offline. */
  setWeather(weather: Weather | undefined): void;
}

export function createFakeWeatherSource(): FakeWeatherSource {
  const requestedPositions: Position[] = [];
  let weather: Weather | undefined = { tempC: 6.4, code: 2 };
  return {
    requestedPositions,
    setWeather(nextWeather) {
      weather = nextWeather;
    },
    async fetchWeather(position) {
      requestedPositions.push(position);
      if (!weather) {
        throw new TypeError('Network request failed');
      }
      return weather;
    },
  };
}
