import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getPlaylistIndex, getSlideLayers } from '../../../domain/photo/slides';
import type { Playback } from '../../../hooks/photo/usePlayback';
import type { Photo } from '../../../types/photo';
import { Slide } from './Slide';

type SlideStackProps = {
  playlist: readonly Photo[];
  playback: Playback;
  label: string;
  isCropped: boolean;
  onPress: () => void;
};

const PAN_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

/** The mounted slides, with the tap and the swipe. */
export function SlideStack({
  playlist,
  playback,
  label,
  isCropped,
  onPress,
}: SlideStackProps): ReactElement {
  const { t } = useTranslation();
  const swipeGesture = Gesture.Pan()
    .enabled(playlist.length > 1)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        playback.stepSlide(translationX < 0 ? 1 : -1);
      }
    });

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'togglePlaying') {
      playback.togglePlaying();
    } else {
      playback.stepSlide(actionName === 'next' ? 1 : -1);
    }
  }

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint={t('photo.toggleControlsHint')}
          accessibilityIgnoresInvertColors
          accessibilityActions={[
            {
              name: 'togglePlaying',
              label: t(playback.isPlaying ? 'photo.pause' : 'photo.play'),
            },
            { name: 'next', label: t('photo.next') },
            { name: 'previous', label: t('photo.previous') },
          ]}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        >
          {getSlideLayers(playback.positions, playlist.length).map(
            ({ position, phase }) => (
              <Slide
                key={position}
                path={
                  playlist[getPlaylistIndex(position, playlist.length)].path
                }
                phase={phase}
                fadeMs={playback.fadeMs}
                isCropped={isCropped}
                onFadeEnd={playback.finishFade}
              />
            ),
          )}
        </Pressable>
      </View>
    </GestureDetector>
  );
}
