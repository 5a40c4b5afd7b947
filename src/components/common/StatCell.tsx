import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

type StatCellProps = {
  /** Text, or a component that renders text and updates by itself. */
  value: ReactNode;
  label: string;
  accent: string;
  onPress?: () => void;
};

export function StatCell({
  value,
  label,
  accent,
  onPress,
}: StatCellProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.cell}>
      <Text
        variant="title"
        weight="bold"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      <View style={styles.labelRow}>
        <View style={[styles.dot, { backgroundColor: accent }]} />
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  // Japanese text has a taller default line than digits, which would misalign the cells.
  value: { lineHeight: 26 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 7, height: 7, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
