import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../constants/theme';

const ADD_BUTTON_CLEARANCE = 88;

/** The `contentContainerStyle` of a screen's list: margins, width limit and bottom safe area. */
export function useContentStyle({ hasAddButton = false } = {}): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({
      flexGrow: 1,
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom:
        bottom + (hasAddButton ? ADD_BUTTON_CLEARANCE : spacing.lg),
    }),
    [bottom, hasAddButton],
  );
}
