// SCAFFOLD
export function WeatherChip(): null {
  return null;
}
