import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

type GridPaneProps = {
  /** Without it, the pane is as wide as its content. */
  scrollX?: SharedValue<number>;
  scrollY?: SharedValue<number>;
  contentFrame: Pick<ViewStyle, 'top' | 'width' | 'height'>;
  children: ReactNode;
};

export function GridPane({
  scrollX,
  scrollY,
  contentFrame,
  children,
}: GridPaneProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -(scrollX?.get() ?? 0) },
      { translateY: -(scrollY?.get() ?? 0) },
    ],
  }));
  return (
    <View
      style={[
        styles.pane,
        scrollX ? styles.flexiblePane : { width: contentFrame.width },
      ]}
    >
      <Animated.View style={[styles.content, contentFrame, scrollStyle]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
  flexiblePane: { flex: 1 },
  content: { position: 'absolute' },
});
