import type { Position, Weather } from '../types/weather';

export interface WeatherSource {
  /** Rejects when offline, on a timeout, and on an error or incomplete response. */
  fetchWeather(position: Position): Promise<Weather>;
}
