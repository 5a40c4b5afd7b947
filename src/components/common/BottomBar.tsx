import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';

type BottomBarProps = { children: ReactNode };

/** A row of controls at the bottom of a `Screen`. Its surface extends into the safe area. */
export function BottomBar({ children }: BottomBarProps): ReactElement {
  const styles = useStyles();
  const { right, bottom, left } = useSafeAreaInsets();
  const insetStyle = {
    marginLeft: -left,
    marginRight: -right,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: bottom,
  };
  return (
    <View style={[styles.bar, insetStyle]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));
