import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { COMPACT_FONT_SCALE, spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import type { Playback } from '../../../hooks/photo/usePlayback';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { IconButton, Text } from '../../common';
import { SlideIntervalChip } from '../SlideIntervalChip';
import { OverlayPanel } from './OverlayPanel';

type PlaybackControlsProps = {
  playback: Playback;
  photoNumber: number;
  photoCount: number;
  onTouchStart: () => void;
  onEditInterval: () => void;
};

export function PlaybackControls({
  playback: { isPlaying, togglePlaying, stepSlide },
  photoNumber,
  photoCount,
  onTouchStart,
  onEditInterval,
}: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const { options } = useStores().photo;
  const { hasClock, isCropped } = useStore(options);
  const isLandscape = useIsLandscape();
  return (
    <OverlayPanel
      onTouchStart={onTouchStart}
      style={[styles.panel, isLandscape && styles.row]}
    >
      <View style={styles.row}>
        <Text
          weight="semibold"
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.counter}
        >
          {`${photoNumber} / ${photoCount}`}
        </Text>
        <SlideIntervalChip onPress={onEditInterval} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon="time-outline"
          label={t('photo.clock')}
          isChecked={hasClock}
          onPress={() => options.updateState({ hasClock: !hasClock })}
        />
        <IconButton
          icon="play-skip-back"
          label={t('photo.previous')}
          isDisabled={photoCount === 1}
          onPress={() => stepSlide(-1)}
        />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="primary"
          size={56}
          label={t(isPlaying ? 'photo.pause' : 'photo.play')}
          onPress={togglePlaying}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('photo.next')}
          isDisabled={photoCount === 1}
          onPress={() => stepSlide(1)}
        />
        <IconButton
          icon="expand-outline"
          label={t('photo.fillScreen')}
          isChecked={isCropped}
          onPress={() => options.updateState({ isCropped: !isCropped })}
        />
      </View>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  counter: { paddingHorizontal: spacing.md },
});
