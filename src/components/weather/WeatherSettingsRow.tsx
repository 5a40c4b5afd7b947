import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { useWeather } from '../../hooks/weather/useWeather';
import { IconBadge, ListRow, SwitchRow } from '../common';

export function WeatherSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { weather } = useStores();
  const { permissionStatus, isOn, refreshStatus } = useWeather();
  const rowProps = {
    leading: <IconBadge icon="partly-sunny" accent={accents.amber} />,
    title: t('weather.title'),
  };

  switch (permissionStatus) {
    case undefined:
      return <ListRow {...rowProps} />;
    case 'unavailable':
      return <ListRow {...rowProps} subtitle={t('weather.unavailableHint')} />;
    case 'denied':
      return (
        <ListRow
          {...rowProps}
          subtitle={t('weather.deniedHint')}
          onPress={permissions.openSettings}
        />
      );
    default:
      return (
        <SwitchRow
          {...rowProps}
          subtitle={t(
            isOn ? `weather.statuses.${refreshStatus}` : 'weather.offHint',
          )}
          isOn={isOn}
          onChange={isOn ? weather.disableWeather : weather.enableWeather}
        />
      );
  }
}
