import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  spacing,
  type ColorName,
} from '../../constants/theme';
import { Icon } from './Icon';
import { RowDivider } from './RowDivider';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = AccessibilityProps & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
};

/** A row of a `RowGroup`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  ),
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      <RowDivider />
      {leading}
      <View style={styles.texts}>
        <Text weight="medium" color={isDisabled ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text
          color="textMuted"
          align="right"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (onPress && !isDisabled) {
    return (
      <Touchable
        {...accessibilityProps}
        onPress={() => onPress()}
        style={styles.row}
      >
        {content}
      </Touchable>
    );
  }
  // A disabled row is not faded, because its subtitle gives the reason.
  return (
    <View
      accessible={isDisabled}
      role={onPress && 'button'}
      aria-disabled={isDisabled}
      {...accessibilityProps}
      style={styles.row}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  subtitle: { lineHeight: 18 },
  value: { maxWidth: '55%' },
});
