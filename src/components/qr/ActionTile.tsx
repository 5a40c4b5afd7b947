import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { Card, Icon, Text, type MenuAction } from '../common';

/** An action in a wrapping row, two to a line. */
export function ActionTile({
  icon,
  label,
  isDestructive,
  onPress,
}: MenuAction): ReactElement {
  return (
    <Card variant="inset" onPress={onPress} style={styles.tile}>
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
  label: { flexShrink: 1 },
});
