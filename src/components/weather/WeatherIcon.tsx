import type { ComponentProps, ReactElement } from 'react';
import { accents } from '../../constants/theme';
import {
  getWeatherCondition,
  isNight,
  type WeatherCondition,
} from '../../domain/weather';
import type { WeatherCache } from '../../types/weather';
import { Icon } from '../common';

type WeatherIconProps = { weather: WeatherCache };

type ConditionIcons = Record<WeatherCondition, ComponentProps<typeof Icon>>;

const DAY_ICONS: ConditionIcons = {
  clear: { name: 'sunny', accent: accents.amber },
  partlyCloudy: { name: 'partly-sunny', accent: accents.amber },
  cloudy: { name: 'cloudy', color: 'textMuted' },
  fog: { name: 'reorder-four', color: 'textMuted' },
  drizzle: { name: 'rainy-outline', accent: accents.sky },
  rain: { name: 'rainy', accent: accents.sky },
  showers: { name: 'rainy', accent: accents.sky },
  snow: { name: 'snow', color: 'text' },
  thunder: { name: 'thunderstorm', accent: accents.violet },
  unknown: { name: 'thermometer', color: 'textMuted' },
};

const NIGHT_ICONS: ConditionIcons = {
  ...DAY_ICONS,
  clear: { name: 'moon', color: 'primary' },
  partlyCloudy: { name: 'cloudy-night', color: 'primary' },
};

export function WeatherIcon({ weather }: WeatherIconProps): ReactElement {
  const icons = isNight(weather.fetchedAt) ? NIGHT_ICONS : DAY_ICONS;
  return <Icon {...icons[getWeatherCondition(weather.code)]} />;
}
