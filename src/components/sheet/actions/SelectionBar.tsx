import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { isSingleCell } from '../../../domain/formula/grid';
import { formatRange } from '../../../domain/sheet/editing/ranges';
import {
  useSelection,
  useSheetContent,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { Text, Touchable } from '../../common';
import { FormulaText } from '../editor/FormulaText';
import { GoToSheet } from './GoToSheet';
import { RangeSummary } from './RangeSummary';

/** Names the selection, and shows the input of a cell or the totals of a range. */
export function SelectionBar(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openEditor } = useSheetEditor();
  const selection = useSelection();
  const [isGoToOpen, setIsGoToOpen] = useState(false);
  const range = formatRange(selection);
  const input = useSheetContent().cells[range];
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('sheet.selection.label', { range })}
        onPress={() => setIsGoToOpen(true)}
        style={styles.name}
      >
        <Text
          variant="label"
          weight="bold"
          color="primary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {range}
        </Text>
      </Touchable>
      {isSingleCell(selection) ? (
        <Touchable
          aria-label={t('sheet.selection.edit', { cellRef: range })}
          accessibilityHint={input}
          onPress={openEditor}
          style={styles.field}
        >
          <FormulaText
            input={input ?? t('sheet.editor.placeholder')}
            color={input ? 'text' : 'textMuted'}
            numberOfLines={1}
          />
        </Touchable>
      ) : (
        <RangeSummary />
      )}
      {isGoToOpen && <GoToSheet onClosed={() => setIsGoToOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    height: MIN_TOUCH_SIZE,
    paddingRight: spacing.xs,
  },
  name: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  field: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
