import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { darkTheme, radii, spacing } from '../../constants/theme';
import { ThemeContext } from '../../context/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Text } from '../common';
import { ScanFrame } from './ScanFrame';

type ScanOverlayProps = { torchButton: ReactNode };

const MAX_FRAME_SIZE = 340;

/** The hint, frame and torch over the camera. Other touches reach it, to focus and zoom. */
export function ScanOverlay({ torchButton }: ScanOverlayProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const [size, handleLayout] = useLayoutSize();
  return (
    <ThemeContext value={darkTheme}>
      <View
        onLayout={handleLayout}
        style={[styles.overlay, isLandscape && styles.row]}
      >
        <View style={styles.side}>
          <View style={styles.hint}>
            <Text variant="label" weight="medium" align="center">
              {t('qr.scan.hint')}
            </Text>
          </View>
        </View>
        <View style={styles.frame}>
          {size && (
            <ScanFrame
              size={Math.min(
                MAX_FRAME_SIZE,
                size.width * 0.7,
                size.height * 0.75,
              )}
            />
          )}
        </View>
        <View style={styles.side}>{torchButton}</View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  row: { flexDirection: 'row' },
  side: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  frame: { pointerEvents: 'none' },
  hint: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: darkTheme.colors.surface,
  },
});
