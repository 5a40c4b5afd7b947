import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  /** 0..1. A number eases to each new value; a shared value is followed exactly. */
  progress: number | SharedValue<number>;
  accent: string;
  size: number;
  strokeWidth?: number;
  trackColor?: string;
  children?: ReactNode;
};

export function ProgressRing({
  progress,
  accent,
  size,
  strokeWidth = size / 10,
  trackColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset:
      typeof progress === 'number'
        ? withTiming(circumference * (1 - progress))
        : circumference * (1 - progress.get()),
  }));
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={trackColor ?? colors.surfaceMuted} />
          <AnimatedCircle
            {...circleProps}
            stroke={accent}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
