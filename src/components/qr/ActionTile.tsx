import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { Card, Icon, Text, type MenuAction } from '../common';

/** An action in a wrapping row, two to a line, or one with large text. */
export function ActionTile({
  icon,
  label,
  isDestructive,
  onPress,
}: MenuAction): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  return (
    <Card
      variant="inset"
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.fullWidth]}
    >
      <Icon
        name={icon}
        size={20}
        color={isDestructive ? 'danger' : 'primary'}
      />
      <Text
        variant="label"
        weight="semibold"
        color={isDestructive ? 'danger' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  fullWidth: { flexBasis: '100%' },
  label: { flexShrink: 1 },
});
