import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createStylesHook } from '../../../context/ThemeContext';
import { useGridGesture } from '../../../hooks/sheet/useGridGesture';
import type { GridViewport } from '../../../hooks/sheet/useGridViewport';
import { useRangeDrag } from '../../../hooks/sheet/useRangeDrag';
import { useSelectionReveal } from '../../../hooks/sheet/useSelectionReveal';

type GridSurfaceProps = { viewport: GridViewport; children: ReactNode };

/** Receives every touch on the grid. It renders when the selection changes, and `children` do not. */
export function GridSurface({
  viewport,
  children,
}: GridSurfaceProps): ReactElement {
  const styles = useStyles();
  const drag = useRangeDrag(viewport);
  const gesture = useGridGesture(viewport, drag);
  useSelectionReveal(viewport, drag);
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="sheet-grid"
        onLayout={viewport.handleLayout}
        style={styles.surface}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));
