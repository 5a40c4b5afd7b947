import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { blackTheme, spacing } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import type { SlidePhase } from '../../../domain/photo/slides';
import { Icon, Text } from '../../common';

type SlideProps = {
  path: string;
  phase: SlidePhase;
  fadeMs: number;
  isCropped: boolean;
  onFadeEnd: () => void;
};

type ImageStatus = 'loading' | 'loaded' | 'failed';

/** An opaque layer with one photo. Its fade starts once the image has loaded or failed. */
export const Slide = memo(function SlideView({
  path,
  phase,
  fadeMs,
  isCropped,
  onFadeEnd,
}: SlideProps): ReactElement {
  const { t } = useTranslation();
  const source = { uri: useServices().files.getFileUri(path) };
  const [imageStatus, setImageStatus] = useState<ImageStatus>('loading');
  const opacity = useSharedValue(phase === 'shown' ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (phase !== 'fadingIn' || imageStatus === 'loading') {
      opacity.set(phase === 'shown' ? 1 : 0);
      return undefined;
    }
    opacity.set(withTiming(1, { duration: fadeMs }));
    const timeout = setTimeout(onFadeEnd, fadeMs);
    return () => clearTimeout(timeout);
  }, [fadeMs, imageStatus, onFadeEnd, opacity, phase]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.slide, fadeStyle]}>
      {imageStatus === 'failed' ? (
        <>
          <Icon name="alert-circle-outline" size={44} color="textMuted" />
          <Text color="textMuted" align="center" style={styles.message}>
            {t('photo.unreadable')}
          </Text>
        </>
      ) : (
        <>
          {!isCropped && (
            <Image
              source={source}
              resizeMethod="resize"
              blurRadius={4}
              style={styles.backdrop}
            />
          )}
          <Image
            testID="slide-image"
            source={source}
            resizeMode={isCropped ? 'cover' : 'contain'}
            fadeDuration={0}
            onLoad={() => setImageStatus('loaded')}
            onError={() => setImageStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  slide: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: blackTheme.colors.background,
  },
  // Laid out small and scaled up, so that the bitmap to decode and blur is small.
  backdrop: {
    width: '10%',
    height: '10%',
    opacity: 0.5,
    transform: [{ scale: 14 }],
  },
  message: { maxWidth: 280, marginTop: spacing.md },
});
