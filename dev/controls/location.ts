import type { Position, Weather } from '../../src/types/weather';
import { PARIS, TOKYO } from '../fakes/location';
import type { Preview } from '../preview';
import { runInBackground, type ControlGroup } from './controlGroup';

function setPosition(
  { services }: Preview,
  position: Position | undefined,
): void {
  runInBackground(services, () => services.location.setPosition(position));
}

function setWeather(
  { services }: Preview,
  weather: Weather | undefined,
): string {
  services.weatherSource.setWeather(weather);
  return 'Applies at the next refresh. Move the clock by an hour to see it.';
}

export const LOCATION_CONTROLS: ControlGroup[] = [
  {
    title: 'Location',
    actions: {
      Tokyo: preview => setPosition(preview, TOKYO),
      Paris: preview => setPosition(preview, PARIS),
      Unknown: preview => setPosition(preview, undefined),
    },
  },
  {
    title: 'Weather',
    actions: {
      Clear: preview => setWeather(preview, { tempC: 24.2, code: 0 }),
      Rain: preview => setWeather(preview, { tempC: 12.8, code: 63 }),
      Snow: preview => setWeather(preview, { tempC: -3.1, code: 73 }),
      Offline: preview => setWeather(preview, undefined),
    },
  },
];
