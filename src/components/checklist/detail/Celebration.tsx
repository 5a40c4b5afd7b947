import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { accents, radii } from '../../../constants/theme';

type CelebrationProps = { isComplete: boolean };

type ParticleProps = { index: number; progress: SharedValue<number> };

const COLORS = [accents.emerald, accents.amber, accents.indigo, accents.pink];
const PARTICLE_COUNT = 12;
const TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

/** A burst of dots from the centre of the parent when `isComplete` becomes true. */
export function Celebration({ isComplete }: CelebrationProps): ReactElement {
  const progress = useSharedValue(1);
  const wasCompleteRef = useRef(isComplete);

  useEffect(() => {
    if (isComplete && !wasCompleteRef.current) {
      progress.set(0);
      progress.set(withTiming(1, TIMING));
    }
    wasCompleteRef.current = isComplete;
  }, [isComplete, progress]);

  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const distance = index % 2 === 0 ? 46 : 32;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 4 * (1 - progress.get())),
    transform: [
      { translateX: Math.cos(angle) * distance * progress.get() },
      { translateY: Math.sin(angle) * distance * progress.get() },
    ],
  }));
  const backgroundColor = COLORS[index % COLORS.length];
  return (
    <Animated.View
      style={[styles.particle, { backgroundColor }, motionStyle]}
    />
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    pointerEvents: 'none',
  },
  particle: {
    position: 'absolute',
    width: 6,
    height: 6,
    margin: -3,
    borderRadius: radii.round,
  },
});
