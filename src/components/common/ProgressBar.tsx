import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { radii } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';

type ProgressBarProps = {
  /** 0..1. */
  progress: number;
  accent: string;
  label: string;
};

export function ProgressBar({
  progress,
  accent,
  label,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${progress * 100}%`),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.track}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: accent }, fillStyle]}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  fill: { height: 6, borderRadius: radii.round },
}));
