import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, spacing } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { DigitBounds } from './Digits';

type LandscapePanesProps = {
  renderDisplay: (bounds: DigitBounds) => ReactNode;
  sideWidth: number;
  /** The content of the side pane. */
  children: ReactNode;
};

const INITIAL_SIZE = { width: 280, height: 200 };

/** The height of the lines of text above and below the digits. */
const CAPTIONS_HEIGHT = 56;
const LINE_HEIGHT_EM = 1.2;
const MIN_FONT_SIZE = 32;

/** Lets the panes of a tablet, which has the height for larger digits, exceed `MAX_CONTENT_WIDTH`. */
const MAX_ASPECT_RATIO = 1.5;

/** Digits that read across a desk, beside a pane of controls. */
export function LandscapePanes({
  renderDisplay,
  sideWidth,
  children,
}: LandscapePanesProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const maxWidth = Math.max(
    MAX_CONTENT_WIDTH,
    useWindowDimensions().height * MAX_ASPECT_RATIO,
  );
  const [{ width, height } = INITIAL_SIZE, handleLayout] = useLayoutSize();
  const maxFontSize = Math.max(
    (height - CAPTIONS_HEIGHT) / LINE_HEIGHT_EM,
    MIN_FONT_SIZE,
  );
  return (
    <View style={[styles.panes, { maxWidth }]}>
      <View
        onLayout={handleLayout}
        style={[styles.display, { marginBottom: bottom + spacing.sm }]}
      >
        {renderDisplay({ maxWidth: width, maxFontSize })}
      </View>
      <View style={[styles.side, { width: sideWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    paddingLeft: spacing.lg,
  },
  display: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  side: { maxWidth: '58%' },
});
