import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { lightTheme, radii, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../domain/drawing/page';
import { PAGE_COLOR } from '../../../domain/drawing/tools';
import { getViewBox } from '../../../domain/drawing/viewport';
import { usePageViewport } from '../../../hooks/drawing/usePageViewport';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import type { CanvasStore } from '../../../stores/drawing/canvasStore';
import { LoadingView, Text } from '../../common';
import { FitButton } from './FitButton';

type PageViewProps = {
  label: string;
  /** Shown in the middle of the visible part of the page. */
  hint?: string;
  /** Receives one-finger input. Without it the page is read-only. */
  input?: CanvasStore;
  /** Returns `PageLayer` elements for `viewBox`. */
  renderLayers: (viewBox: string) => ReactNode;
};

/** A page that two fingers pan and zoom. Rotation fits it to the view again. */
export function PageView(props: PageViewProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  // A deferred render yields between strokes, so Back responds while a large drawing is outlined.
  const isReady = useDeferredValue(size !== undefined);
  return (
    <View testID="page-view" onLayout={handleLayout} style={styles.view}>
      {size && isReady ? (
        <MeasuredPage key={size.width} size={size} {...props} />
      ) : (
        <LoadingView />
      )}
    </View>
  );
}

type MeasuredPageProps = PageViewProps & { size: Size };

function MeasuredPage({
  label,
  size,
  hint,
  input,
  renderLayers,
}: MeasuredPageProps): ReactElement {
  const styles = useStyles();
  const { viewport, rasterViewport, setViewport, gesture } = usePageViewport(
    size,
    input,
  );
  const pageFrame = {
    left: viewport.x,
    top: viewport.y,
    width: PAGE_WIDTH * viewport.scale,
    height: PAGE_HEIGHT * viewport.scale,
  };
  // Layers have the size of the view, because Android allocates a bitmap for each.
  const layerScale = viewport.scale / rasterViewport.scale;
  const transform = [
    { translateX: -rasterViewport.x * layerScale },
    { translateY: -rasterViewport.y * layerScale },
    { scale: layerScale },
  ];
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={styles.view}
        >
          <View style={[styles.page, pageFrame]}>
            {hint && (
              <View style={[styles.hint, { maxHeight: size.height }]}>
                <Text align="center" style={styles.hintText}>
                  {hint}
                </Text>
              </View>
            )}
            <View style={[styles.layers, size, { transform }]}>
              {renderLayers(getViewBox(rasterViewport, size))}
            </View>
          </View>
        </View>
      </GestureDetector>
      <FitButton size={size} scale={viewport.scale} onChange={setViewport} />
    </>
  );
}

const useStyles = createStylesHook(({ cardShadow }) => ({
  view: { flex: 1, overflow: 'hidden' },
  page: {
    position: 'absolute',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.control,
    backgroundColor: PAGE_COLOR,
    boxShadow: cardShadow,
  },
  layers: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
  },
  hint: { flex: 1, justifyContent: 'center', padding: spacing.lg },
  hintText: { color: lightTheme.colors.textMuted, lineHeight: 25 },
}));
