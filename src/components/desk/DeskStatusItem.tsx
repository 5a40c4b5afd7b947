import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type AccessibilityProps,
} from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Text, Touchable } from '../common';

type DeskStatusItemProps = AccessibilityProps & {
  icon: ReactNode;
  /** Text, or a component that renders text and updates by itself. */
  value: ReactNode;
  label: string;
  onPress: () => void;
};

/** In landscape the items share one row, which needs this width for their labels. */
const MIN_LABELLED_ROW_WIDTH = 640;

/** One tool's entry in the toolbar of the Desk display. */
export function DeskStatusItem({
  icon,
  value,
  label,
  ...touchableProps
}: DeskStatusItemProps): ReactElement {
  const { width } = useWindowDimensions();
  const hasLabel = !useIsLandscape() || width >= MIN_LABELLED_ROW_WIDTH;
  return (
    <Touchable
      accessibilityHint={hasLabel ? undefined : label}
      {...touchableProps}
      style={styles.item}
    >
      {icon}
      <Text
        weight="semibold"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {value}
      </Text>
      {hasLabel && (
        <Text
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: MIN_TOUCH_SIZE,
    maxWidth: 240,
    paddingHorizontal: spacing.sm,
  },
  value: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
