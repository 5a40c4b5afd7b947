// SCAFFOLD
export function WeatherSettingsRow(): null {
  return null;
}
