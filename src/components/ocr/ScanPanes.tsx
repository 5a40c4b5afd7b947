import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Card } from '../common';
import { ScanImage } from './ScanImage';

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
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <>
      <View
        style={[
          styles.panes,
          isLandscape && styles.sideBySide,
          !bottomBar && { marginBottom: bottom },
        ]}
      >
        <View style={isLandscape ? styles.largePane : styles.smallPane}>
          <ScanImage imagePath={imagePath} />
        </View>
        <Card variant="flush" style={styles.largePane}>
          {children}
        </Card>
      </View>
      {bottomBar}
    </>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  sideBySide: { flexDirection: 'row' },
  smallPane: { flex: 2 },
  largePane: { flex: 3 },
});
