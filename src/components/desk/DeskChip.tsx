import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { Touchable } from '../common';

type DeskChipProps = {
  label: string;
  onPress?: () => void;
  children: ReactNode;
};

export function DeskChip({
  label,
  onPress,
  children,
}: DeskChipProps): ReactElement {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      onPress={onPress}
      style={styles.chip}
    >
      {children}
    </Container>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
