import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useSetting } from '../../hooks/useSetting';
import { IconBadge, SwitchRow } from '../common';

export function ShowSecondsRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  return (
    <SwitchRow
      leading={<IconBadge icon="time" accent={accents.indigo} />}
      title={t('settings.showSeconds')}
      subtitle={t('settings.showSecondsHint')}
      isOn={useSetting('showSeconds')}
      onChange={showSeconds => settings.updateState({ showSeconds })}
    />
  );
}
