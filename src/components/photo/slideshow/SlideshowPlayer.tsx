import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { blackTheme, spacing } from '../../../constants/theme';
import { useStores } from '../../../context/StoresContext';
import { createPlaylist } from '../../../domain/photo/playlist';
import { getPlaylistIndex } from '../../../domain/photo/slides';
import { useAutoHide } from '../../../hooks/photo/useAutoHide';
import { usePlayback } from '../../../hooks/photo/usePlayback';
import type { Photo } from '../../../types/photo';
import { IconButton } from '../../common';
import { SlideIntervalSheet } from '../SlideIntervalSheet';
import { OverlayPanel } from './OverlayPanel';
import { PlaybackControls } from './PlaybackControls';
import { SlideshowClock } from './SlideshowClock';
import { SlideStack } from './SlideStack';

type SlideshowPlayerProps = {
  /** At least one. */
  photos: readonly Photo[];
  firstPhotoId?: string;
  onClose: () => void;
};

export function SlideshowPlayer({
  photos,
  firstPhotoId,
  onClose,
}: SlideshowPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { options } = useStores().photo;
  const { hasClock, isCropped, isShuffled } = useStore(options);
  const playlist = useMemo(
    () => createPlaylist(photos, { firstPhotoId, isShuffled }),
    [photos, firstPhotoId, isShuffled],
  );
  const photoCount = photos.length;
  const playback = usePlayback(photoCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [areControlsVisible, setControlsVisible] = useAutoHide(
    playback.isPlaying && !isSheetOpen,
  );

  const playlistIndex = getPlaylistIndex(playback.positions.target, photoCount);
  const photoNumber = photos.indexOf(playlist[playlistIndex]) + 1;
  const safeAreaPadding = {
    paddingTop: Math.max(top, spacing.lg),
    paddingBottom: Math.max(bottom, spacing.lg),
    paddingHorizontal: Math.max(left, right, spacing.lg),
  };

  return (
    <View onAccessibilityEscape={onClose} style={styles.player}>
      <SlideStack
        playlist={playlist}
        playback={playback}
        label={t('photo.position', { number: photoNumber, total: photoCount })}
        isCropped={isCropped}
        onPress={() => setControlsVisible(!areControlsVisible)}
      />
      <View style={[styles.overlay, safeAreaPadding]}>
        <View style={styles.topRow}>
          {hasClock && <SlideshowClock />}
          {areControlsVisible && (
            <OverlayPanel style={styles.closeButton}>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </OverlayPanel>
          )}
        </View>
        {areControlsVisible && (
          <PlaybackControls
            playback={playback}
            photoNumber={photoNumber}
            photoCount={photoCount}
            onTouchStart={() => setControlsVisible(true)}
            onEditInterval={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      {isSheetOpen && (
        <SlideIntervalSheet onClosed={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, backgroundColor: blackTheme.colors.background },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  closeButton: { marginLeft: 'auto' },
});
