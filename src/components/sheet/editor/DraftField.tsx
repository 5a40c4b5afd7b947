import { useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import type { Draft } from '../../../domain/sheet/editing/draft';
import { isFormula } from '../../../domain/sheet/values/input';
import { useSheetContent } from '../../../hooks/sheet/useSheetEditor';
import type { CellRef } from '../../../types/sheet';
import { applyOpacity } from '../../../utils/color';
import { DraftInput } from './DraftInput';
import { DraftResult } from './DraftResult';
import { FormulaText } from './FormulaText';

type DraftFieldProps = {
  cellRef: CellRef;
  draft: Draft;
  usesKeyboard: boolean;
};

/** An estimate. No `lineHeight` is set, because iOS centres a Text in it but not a TextInput. */
const LINE_HEIGHT = 20;
const MAX_LINE_COUNT = 3;

/**
 * The input lies over a copy of its text, which sizes the field. For a formula the
 * copy is the visible one, because it colours the references.
 */
export function DraftField({
  cellRef,
  draft,
  usesKeyboard,
}: DraftFieldProps): ReactElement {
  const styles = useStyles();
  const { cells } = useSheetContent();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasFormula = isFormula(draft.text);
  // Empty cells share one input, so that the keyboard stays up while a column is typed in.
  const keyboardKey =
    cellRef in cells ? `${cellRef} ${cells[cellRef]}` : 'emptyCell';

  function handleContentSizeChange(): void {
    if (draft.end === draft.text.length) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.field}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="always"
        onContentSizeChange={handleContentSizeChange}
        style={styles.scroll}
      >
        <FormulaText
          aria-hidden
          input={draft.text}
          textBreakStrategy="simple"
          style={[styles.text, !hasFormula && styles.hiddenText]}
        />
        <DraftInput
          key={usesKeyboard ? keyboardKey : 'keypad'}
          draft={draft}
          usesKeyboard={usesKeyboard}
          style={[styles.text, styles.input, hasFormula && styles.hiddenText]}
        />
      </ScrollView>
      {hasFormula && <DraftResult cellRef={cellRef} formula={draft.text} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  scroll: {
    flex: 1,
    maxHeight: MIN_TOUCH_SIZE + (MAX_LINE_COUNT - 1) * LINE_HEIGHT,
  },
  text: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: (MIN_TOUCH_SIZE - LINE_HEIGHT) / 2,
  },
  input: {
    ...StyleSheet.absoluteFill,
    textAlignVertical: 'top',
  },
  // Android reads the colour "transparent" as unset.
  hiddenText: { color: applyOpacity(colors.text, 0) },
}));
