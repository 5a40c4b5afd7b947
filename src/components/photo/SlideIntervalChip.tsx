import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/useSetting';
import { Chip } from '../common';

type SlideIntervalChipProps = { onPress: () => void };

export function SlideIntervalChip({
  onPress,
}: SlideIntervalChipProps): ReactElement {
  const { t } = useTranslation();
  const intervalSeconds = useSetting('slideInterval');
  return (
    <Chip
      icon="timer-outline"
      label={t('photo.interval.shortSeconds', { count: intervalSeconds })}
      aria-label={t('photo.interval.label', { count: intervalSeconds })}
      onPress={onPress}
    />
  );
}
