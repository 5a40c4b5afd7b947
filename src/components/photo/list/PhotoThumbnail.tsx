import { memo, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { radii } from '../../../constants/theme';
import { useServices } from '../../../context/ServicesContext';
import { createStylesHook } from '../../../context/ThemeContext';
import { Icon } from '../../common';

type PhotoThumbnailProps = { path: string };

/** A decorative square as wide as its parent. */
export const PhotoThumbnail = memo(function PhotoThumbnailView({
  path,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const { files } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <View style={styles.frame}>
      {hasFailed ? (
        <Icon name="alert-circle-outline" size={28} color="textMuted" />
      ) : (
        <Image
          source={{ uri: files.getFileUri(path) }}
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.border,
  },
}));
