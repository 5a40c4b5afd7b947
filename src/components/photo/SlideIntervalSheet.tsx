import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useModal } from '../../hooks/useModal';
import { useSetting } from '../../hooks/useSetting';
import {
  MAX_SLIDE_INTERVAL_SECONDS,
  MIN_SLIDE_INTERVAL_SECONDS,
} from '../../types/settings';
import { BottomSheet, IconButton, SegmentedControl, Text } from '../common';

type SlideIntervalSheetProps = { onClosed: () => void };

const PRESET_SECONDS = [5, 10, 20, 30, 45, 60];

/** Each change is saved at once. */
export function SlideIntervalSheet({
  onClosed,
}: SlideIntervalSheetProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const modal = useModal(onClosed);
  const intervalSeconds = useSetting('slideInterval');

  function saveInterval(slideInterval: number): void {
    settings.updateState({ slideInterval });
  }

  return (
    <BottomSheet modal={modal} title={t('photo.interval.title')}>
      <Text variant="label" color="textMuted">
        {t('photo.interval.hint', {
          min: MIN_SLIDE_INTERVAL_SECONDS,
          max: MAX_SLIDE_INTERVAL_SECONDS,
        })}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tinted"
          size={52}
          label={t('photo.interval.decrease')}
          isDisabled={intervalSeconds <= MIN_SLIDE_INTERVAL_SECONDS}
          onPress={() => saveInterval(intervalSeconds - 1)}
        />
        <Text
          aria-live="polite"
          variant="display"
          weight="bold"
          align="center"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {t('photo.interval.seconds', { count: intervalSeconds })}
        </Text>
        <IconButton
          icon="add"
          variant="tinted"
          size={52}
          label={t('photo.interval.increase')}
          isDisabled={intervalSeconds >= MAX_SLIDE_INTERVAL_SECONDS}
          onPress={() => saveInterval(intervalSeconds + 1)}
        />
      </View>
      <SegmentedControl
        options={PRESET_SECONDS.map(value => ({
          value,
          label: t('photo.interval.shortSeconds', { count: value }),
        }))}
        value={intervalSeconds}
        onChange={saveInterval}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
