import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from './Text';

type SectionTitleProps = { title: string };

export function SectionTitle({ title }: SectionTitleProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      color="textMuted"
      style={styles.title}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingTop: 14,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
