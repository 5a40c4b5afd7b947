import moment from 'moment';

/** Inclusive ranges of WMO weather interpretation codes. */
const CODE_RANGES = [
  { minCode: 0, maxCode: 1, condition: 'clear' },
  { minCode: 2, maxCode: 2, condition: 'partlyCloudy' },
  { minCode: 3, maxCode: 3, condition: 'cloudy' },
  { minCode: 45, maxCode: 48, condition: 'fog' },
  { minCode: 51, maxCode: 57, condition: 'drizzle' },
  { minCode: 61, maxCode: 67, condition: 'rain' },
  { minCode: 71, maxCode: 77, condition: 'snow' },
  { minCode: 80, maxCode: 82, condition: 'showers' },
  { minCode: 85, maxCode: 86, condition: 'snow' },
  { minCode: 95, maxCode: 99, condition: 'thunder' },
] as const;

export type WeatherCondition =
  (typeof CODE_RANGES)[number]['condition'] | 'unknown';

export function getWeatherCondition(code: number): WeatherCondition {
  const range = CODE_RANGES.find(
    ({ minCode, maxCode }) => code >= minCode && code <= maxCode,
  );
  return range?.condition ?? 'unknown';
}

/** From 18:00 to 06:00 local time. */
export function isNight(timeMs: number): boolean {
  const hour = moment(timeMs).hour();
  return hour < 6 || hour >= 18;
}

export function formatTemperature(tempC: number): string {
  return `${Math.round(tempC)}°C`.replace('-', '−');
}
