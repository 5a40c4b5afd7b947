import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Card } from '../common';

type ScanPanesProps = {
  imagePath: string;
  bottomBar?: ReactNode;
  children: ReactNode;
};

/** The image and a card for `children`: stacked in portrait, side by side in landscape. */
export function ScanPanes({
  imagePath,
  bottomBar,
  children,
}: ScanPanesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const uri = useMemo(() => files.getFileUri(imagePath), [files, imagePath]);
  return (
    <>
      <View
        style={[
          styles.panes,
          isLandscape && styles.sideBySide,
          !bottomBar && { marginBottom: bottom },
        ]}
      >
        <View style={styles.imagePane}>
          <Image
            alt={t('ocr.image')}
            source={{ uri }}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
        <Card variant="flush" style={styles.contentPane}>
          {children}
        </Card>
      </View>
      {bottomBar}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: {
    flex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  sideBySide: { flexDirection: 'row' },
  imagePane: {
    flex: 2,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.border,
  },
  image: { flex: 1 },
  contentPane: { flex: 3 },
}));
