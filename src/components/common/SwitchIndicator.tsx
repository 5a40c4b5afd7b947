import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { applyOpacity } from '../../utils/color';

type SwitchIndicatorProps = { isOn: boolean };

/** Draws a switch. The row around it is the control, which makes the target large. */
export function SwitchIndicator({ isOn }: SwitchIndicatorProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: 150 }) }],
  }));
  const backgroundColor = isOn
    ? colors.primary
    : applyOpacity(colors.textMuted, 0.45);
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: '#FFFFFF',
  },
});
