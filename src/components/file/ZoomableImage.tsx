import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { MAX_IMAGE_SCALE } from '../../domain/imageZoom';
import { useImageZoom } from '../../hooks/useImageZoom';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';
import { BottomBar, Text } from '../common';
import { ZoomButtons } from './ZoomButtons';

type ZoomableImageProps = {
  name: string;
  uri: string;
  imageSize: Size;
  onError: () => void;
};

const ZOOM_STEP_FACTOR = 2;

/** Android decodes at twice the view's size. A full-size photo can exhaust memory. */
const RESIZE_PROPS = { resizeMethod: 'resize', resizeMultiplier: 2 } as const;

export function ZoomableImage({
  name,
  uri,
  imageSize,
  onError,
}: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const [viewSize = imageSize, handleLayout] = useLayoutSize();
  const layout = useMemo(
    () => ({ viewSize, imageSize }),
    [viewSize, imageSize],
  );
  const { scale, zoomToScale, gesture, imageStyle } = useImageZoom(layout);
  const scaleText = `${Math.round(scale * 100)}%`;
  const zoomIn = (): void => zoomToScale(scale * ZOOM_STEP_FACTOR);
  const zoomOut = (): void => zoomToScale(scale / ZOOM_STEP_FACTOR);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={`${name}, ${scaleText}`}
          accessibilityActions={[
            { name: 'zoomIn', label: t('file.zoomIn') },
            { name: 'zoomOut', label: t('file.zoomOut') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'zoomIn' ? zoomIn() : zoomOut()
          }
          onLayout={handleLayout}
          style={styles.viewport}
        >
          <Animated.View style={[styles.fill, imageStyle]}>
            <Image
              source={{ uri }}
              resizeMode="contain"
              {...RESIZE_PROPS}
              onError={onError}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <BottomBar>
        <View style={styles.fill}>
          <Text isTabular variant="label" weight="semibold">
            {scaleText}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('file.imageSize', imageSize)}
          </Text>
        </View>
        <ZoomButtons
          canZoomOut={scale > 1}
          canZoomIn={scale < MAX_IMAGE_SCALE}
          onZoomOut={zoomOut}
          onZoomIn={zoomIn}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
