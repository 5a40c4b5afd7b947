import { noop } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { radii } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useImageZoom } from '../../hooks/useImageZoom';
import { useLayoutSize, type Size } from '../../hooks/useLayoutSize';

type ScanImageProps = { imagePath: string };

const UNKNOWN_SIZE: Size = { width: 1, height: 1 };

/** Zooms with a pinch or a double tap, for proofreading. */
export function ScanImage({ imagePath }: ScanImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const uri = useMemo(() => files.getFileUri(imagePath), [files, imagePath]);
  const [imageSize, setImageSize] = useState(UNKNOWN_SIZE);
  const [viewSize = UNKNOWN_SIZE, handleLayout] = useLayoutSize();
  const { gesture, imageStyle } = useImageZoom(
    useMemo(() => ({ viewSize, imageSize }), [viewSize, imageSize]),
  );

  useEffect(() => {
    // The recognizer reports an unreadable image.
    Image.getSize(
      uri,
      (width, height) => setImageSize({ width, height }),
      noop,
    );
  }, [uri]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('ocr.image')}
        onLayout={handleLayout}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, imageStyle]}>
          {/* Android would otherwise decode at the frame's size, which is too coarse to zoom. */}
          <Image
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
  fill: { flex: 1 },
}));
