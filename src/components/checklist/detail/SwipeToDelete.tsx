import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { Icon } from '../../common';

type SwipeToDeleteProps = {
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
};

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
      renderRightActions={() => (
        <View style={styles.underlay}>
          <Icon name="trash" color="onPrimary" />
        </View>
      )}
    >
      {children}
    </Swipeable>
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
