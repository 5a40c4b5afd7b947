import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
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
        <View style={styles.imagePane}>
          <ScanImage imagePath={imagePath} />
        </View>
        <Card variant="flush" style={styles.contentPane}>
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
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  sideBySide: { flexDirection: 'row' },
  imagePane: { flex: 2 },
  contentPane: { flex: 3 },
});
