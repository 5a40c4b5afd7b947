import { createOpenMeteoClient } from '../api/openMeteo';
import type { WeatherSource } from '../services/weatherSource';
import NativeBuildSettings from './specs/NativeBuildSettings';

export function createNativeWeatherSource(): WeatherSource {
  return createOpenMeteoClient(
    NativeBuildSettings.getOpenMeteoApiKey() ?? undefined,
  );
}
