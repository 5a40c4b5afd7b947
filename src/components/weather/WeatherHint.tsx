import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useLocale } from '../../hooks/useLocale';
import { ConfirmDialog, Icon, Text } from '../common';
import { DeskChip } from '../desk/DeskChip';

/** Offers the weather in the region `JP`, until the user has answered once. */
export function WeatherHint(): ReactElement | null {
  const { t } = useTranslation();
  const { weather } = useStores();
  const { region } = useLocale();
  const { isHintDismissed } = useStore(weather.state);
  const [isConfirming, setIsConfirming] = useState(false);
  if (region !== 'JP' || isHintDismissed) {
    return null;
  }
  return (
    <>
      <DeskChip
        label={t('weather.hint.label')}
        onPress={() => setIsConfirming(true)}
      >
        <Icon name="partly-sunny-outline" color="primary" />
        <Text weight="semibold" color="primary" allowFontScaling={false}>
          {t('weather.hint.label')}
        </Text>
      </DeskChip>
      {isConfirming && (
        <ConfirmDialog
          title={t('weather.hint.title')}
          message={t('weather.hint.message')}
          confirmLabel={t('common.continue')}
          cancelLabel={t('weather.hint.decline')}
          onConfirm={weather.enableWeather}
          onClosed={weather.dismissHint}
        />
      )}
    </>
  );
}
