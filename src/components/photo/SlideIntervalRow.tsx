import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TOOLS } from '../../constants/tools';
import { useSetting } from '../../hooks/useSetting';
import { IconBadge, ListRow } from '../common';
import { SlideIntervalSheet } from './SlideIntervalSheet';

export function SlideIntervalRow(): ReactElement {
  const { t } = useTranslation();
  const intervalSeconds = useSetting('slideInterval');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={
          <IconBadge icon={TOOLS.photo.icon} accent={TOOLS.photo.accent} />
        }
        title={t('photo.interval.title')}
        subtitle={t('photo.interval.seconds', { count: intervalSeconds })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SlideIntervalSheet onClosed={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
