import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type PanGesture,
} from 'react-native-gesture-handler';
import { lightTheme, radii, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../domain/drawing/page';
import { PAGE_COLOR } from '../../../domain/drawing/tools';
import {
  getPagePoint,
  getViewBox,
  type Viewport,
} from '../../../domain/drawing/viewport';
import { usePageViewport } from '../../../hooks/drawing/usePageViewport';
import { useLayoutSize, type Size } from '../../../hooks/useLayoutSize';
import type { CanvasStore } from '../../../stores/drawing/canvasStore';
import { Text } from '../../common';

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
export function PageView({ label, ...pageProps }: PageViewProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={styles.view}
    >
      {size && <MeasuredPage key={size.width} size={size} {...pageProps} />}
    </View>
  );
}

/** A second finger cancels the input, so that a pinch leaves no mark. */
function createInputGesture(
  input: CanvasStore,
  viewport: Viewport,
): PanGesture {
  return Gesture.Pan()
    .withTestId('canvas-input')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(event => input.beginInput(getPagePoint(viewport, event)))
    .onUpdate(event => input.extendInput(getPagePoint(viewport, event)))
    .onFinalize(({ numberOfPointers }) =>
      numberOfPointers > 1 ? input.cancelInput() : input.finishInput(),
    );
}

type MeasuredPageProps = Omit<PageViewProps, 'label'> & { size: Size };

function MeasuredPage({
  size,
  hint,
  input,
  renderLayers,
}: MeasuredPageProps): ReactElement {
  const styles = useStyles();
  const { viewport, rasterViewport, viewportGesture } = usePageViewport(size);
  const gesture = input
    ? Gesture.Simultaneous(createInputGesture(input, viewport), viewportGesture)
    : viewportGesture;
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
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.view}>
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
