import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 3,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: 9,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
