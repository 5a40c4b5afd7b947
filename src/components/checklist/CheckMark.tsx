import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { applyOpacity } from '../../utils/color';
import { Icon } from '../common';
import { ACCENT } from './accent';

type CheckMarkProps = { isChecked: boolean };

const SIZE = 26;
const BORDER_WIDTH = 2;
const TIMING = { duration: 160 };

export function CheckMark({ isChecked }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, TIMING),
    transform: [{ scale: withTiming(isChecked ? 1 : 0.4, TIMING) }],
  }));
  return (
    <View style={[styles.outline, isChecked && styles.checkedOutline]}>
      <Animated.View style={[styles.fill, fillStyle]}>
        <Icon name="checkmark" size={18} color="surface" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.round,
    borderColor: applyOpacity(colors.textMuted, 0.75),
  },
  checkedOutline: { borderColor: ACCENT },
  fill: {
    width: SIZE,
    height: SIZE,
    margin: -BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: ACCENT,
  },
}));
