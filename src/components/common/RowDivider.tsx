import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';

type RowDividerProps = { leftInset?: number };

/** A line along the top edge of its parent row. It adds no height. */
export function RowDivider({
  leftInset = spacing.lg,
}: RowDividerProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, { left: leftInset }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
