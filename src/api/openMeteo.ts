import { z } from 'zod';
import { SECOND_MS } from '../constants/time';
import type { WeatherSource } from '../services/weatherSource';
import type { Position } from '../types/weather';

const TIMEOUT_MS = 10 * SECOND_MS;

const forecastSchema = z.object({
  current: z.object({ temperature_2m: z.number(), weather_code: z.int() }),
});

function buildForecastUrl(
  { latitude, longitude }: Position,
  apiKey: string | undefined,
): string {
  const path = `/v1/forecast?latitude=${latitude}&longitude=${longitude}&current=temperature_2m,weather_code`;
  return apiKey
    ? `https://customer-api.open-meteo.com${path}&apikey=${encodeURIComponent(apiKey)}`
    : `https://api.open-meteo.com${path}`;
}

/** Without `apiKey` the client uses the free host, which is for non-commercial use. */
export function createOpenMeteoClient(apiKey?: string): WeatherSource {
  return {
    async fetchWeather(position) {
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(buildForecastUrl(position, apiKey), {
          signal: controller.signal,
        });
        if (!response.ok) {
          throw new Error(`Open-Meteo returned HTTP status ${response.status}`);
        }
        const { current } = forecastSchema.parse(await response.json());
        return { tempC: current.temperature_2m, code: current.weather_code };
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
