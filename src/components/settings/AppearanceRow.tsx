import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useSetting } from '../../hooks/useSetting';
import { APPEARANCES } from '../../types/settings';
import { IconBadge, ListRow, OptionSheet } from '../common';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const appearance = useSetting('appearance');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconBadge icon="contrast" accent={accents.slate} />}
        title={t('settings.appearance')}
        subtitle={t(`settings.appearances.${appearance}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={value => settings.updateState({ appearance: value })}
          onClosed={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
