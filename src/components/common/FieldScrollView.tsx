import { useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, type View, type ScrollViewProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { FocusedFieldContext } from '../../context/FocusedFieldContext';

export type FieldScrollViewProps = Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll' | 'onContentSizeChange'
>;

/** React Native's declarations omit `getInnerViewRef`. */
type ScrollViewHandle = ScrollView & { getInnerViewRef: () => View };

/**
 * Keeps the focused `TextField` in view as the keyboard opens and the field grows, which
 * iOS does only for a single-line input. `KeyboardAwareScrollView` would inset by the
 * keyboard's height a second time, and ignores a bottom sheet's footer.
 */
export function FieldScrollView(props: FieldScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewHandle>(null);
  const fieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback(() => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) {
      return;
    }
    fieldRef.current?.measureLayout(
      scrollView.getInnerViewRef(),
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const minOffset = Math.min(
          top,
          top + height + spacing.lg - viewport.height,
        );
        if (viewport.height > 0 && viewport.offset < minOffset) {
          scrollView.scrollTo({ y: minOffset, animated: false });
        }
      },
    );
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      revealField();
    },
    [revealField],
  );

  return (
    <FocusedFieldContext value={setFocusedField}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        {...props}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
        onLayout={({ nativeEvent }) => {
          viewportRef.current.height = nativeEvent.layout.height;
          revealField();
        }}
        onContentSizeChange={revealField}
      />
    </FocusedFieldContext>
  );
}
