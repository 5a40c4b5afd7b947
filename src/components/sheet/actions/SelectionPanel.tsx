import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { ErrorBanner } from './ErrorBanner';
import { SelectionBar } from './SelectionBar';
import { SelectionToolbar } from './SelectionToolbar';

/** Under the grid while no cell is being edited. Its two parts share a row when there is room. */
export function SelectionPanel(): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <View
      style={[
        styles.panel,
        !isLandscape && styles.surface,
        { paddingBottom: bottom },
      ]}
    >
      <ErrorBanner />
      <View style={styles.parts}>
        <View style={styles.part}>
          <SelectionBar />
        </View>
        <View style={styles.part}>
          <SelectionToolbar />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    paddingTop: 6,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  surface: { backgroundColor: colors.surface },
  parts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  part: { flexGrow: 1, flexBasis: 310 },
}));
