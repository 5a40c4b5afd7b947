import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { applyOpacity } from '../../utils/color';
import { IconButton } from './IconButton';

type AddButtonProps = { label: string; onPress: () => void };

/** Floats over the list. `useContentStyle({ hasAddButton: true })` keeps the last row clear of it. */
export function AddButton({ label, onPress }: AddButtonProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { bottom: bottom + spacing.md }]}>
      <IconButton
        icon="add"
        variant="primary"
        size={58}
        label={label}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    right: 20,
    borderRadius: radii.round,
    boxShadow: isDark
      ? undefined
      : `0px 6px 16px ${applyOpacity(colors.primary, 0.35)}`,
  },
}));
