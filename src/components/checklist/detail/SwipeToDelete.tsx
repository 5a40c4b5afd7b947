import type { ReactElement, ReactNode } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { Icon } from '../../common';

type SwipeToDeleteProps = {
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
};

type UnderlayProps = { translation: SharedValue<number> };

const DELETE_DISTANCE = 110;
const ACTIVATION_DISTANCE = 20;

/** A row that a swipe to the left deletes. A swipe to the right is left to the back gesture. */
export function SwipeToDelete({
  isEnabled,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  return (
    <Swipeable
      enabled={isEnabled}
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromRightEdge={ACTIVATION_DISTANCE}
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      overshootRight={false}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={styles.row}
      renderRightActions={renderUnderlay}
    >
      {children}
    </Swipeable>
  );
}

function renderUnderlay(
  _progress: SharedValue<number>,
  translation: SharedValue<number>,
): ReactElement {
  return <Underlay translation={translation} />;
}

function Underlay({ translation }: UnderlayProps): ReactElement {
  const styles = useStyles();
  // At rest, its colour would show through the anti-aliased corners of the card.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: translation.get() < 0 ? 1 : 0,
  }));
  return (
    <Animated.View style={[styles.underlay, visibilityStyle]}>
      <Icon name="trash" color="onPrimary" />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
  },
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    backgroundColor: colors.danger,
  },
}));
