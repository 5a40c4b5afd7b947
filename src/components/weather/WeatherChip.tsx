import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { formatTemperature, getWeatherCondition } from '../../domain/weather';
import { useWeather } from '../../hooks/weather/useWeather';
import { Text, Touchable } from '../common';
import { DeskChip } from '../desk/DeskChip';
import { WeatherHint } from './WeatherHint';
import { WeatherIcon } from './WeatherIcon';

/** The data licence requires this link next to the data. */
const CREDIT_URL = 'https://open-meteo.com/';

export function WeatherChip(): ReactElement | null {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { permissionStatus, isOn, currentWeather } = useWeather();
  const canTurnOn =
    permissionStatus === 'undetermined' || permissionStatus === 'granted';
  if (!isOn && canTurnOn) {
    return <WeatherHint />;
  }
  if (!currentWeather) {
    return null;
  }
  const condition = t(
    `weather.conditions.${getWeatherCondition(currentWeather.code)}`,
  );
  const temperature = formatTemperature(currentWeather.tempC);
  return (
    <>
      <DeskChip label={t('weather.chipLabel', { condition, temperature })}>
        <WeatherIcon weather={currentWeather} />
        <Text
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {temperature}
        </Text>
      </DeskChip>
      <Touchable
        role="link"
        aria-label={t('weather.credit')}
        onPress={() => linking.openUrl(CREDIT_URL)}
        style={styles.credit}
      >
        <Text
          color="textMuted"
          allowFontScaling={false}
          style={styles.creditText}
        >
          {t('weather.provider')}
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
  },
  creditText: { fontSize: 11 },
});
