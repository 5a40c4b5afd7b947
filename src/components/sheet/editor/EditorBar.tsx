import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../../constants/theme';
import { formatRange } from '../../../domain/sheet/editing/ranges';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { Chip, IconButton, Text } from '../../common';
import { DraftField } from './DraftField';
import { FunctionSuggestions } from './FunctionSuggestions';
import { SignatureHint } from './SignatureHint';

/** The field of the edited cell. Above the system keyboard it also has the keypad's essentials. */
export function EditorBar(): ReactElement | null {
  const { t } = useTranslation();
  const { draftState, selection, closeEditor, setInputMode, moveToNextColumn } =
    useSheetEditor();
  const { draft, inputMode } = useStore(draftState);
  const cellRef = formatRange(useSelection());
  const isLandscape = useIsLandscape();
  if (!draft) {
    return null;
  }
  const usesKeyboard = inputMode === 'keyboard';
  const rowStyle = [styles.row, isLandscape && styles.sharedRow];

  function handleDone(): void {
    closeEditor();
    // Selecting the cell again scrolls back to it from a distant reference.
    selection.setState({});
  }

  return (
    <View style={styles.bar}>
      <SignatureHint draft={draft} />
      <View style={isLandscape && styles.row}>
        <View style={rowStyle}>
          <Text
            variant="label"
            weight="bold"
            color="primary"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.cellRef}
          >
            {cellRef}
          </Text>
          <DraftField
            cellRef={cellRef}
            draft={draft}
            usesKeyboard={usesKeyboard}
          />
          <IconButton
            icon="checkmark"
            variant="link"
            label={t('common.done')}
            onPress={handleDone}
          />
        </View>
        {usesKeyboard && (
          <View style={rowStyle}>
            <Chip
              label="123"
              aria-label={t('sheet.editor.showKeypad')}
              onPress={() => setInputMode('keypad')}
            />
            <View style={styles.sharedRow}>
              <FunctionSuggestions />
            </View>
            <IconButton
              icon="arrow-forward"
              label={t('sheet.editor.nextColumn')}
              onPress={moveToNextColumn}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 6, paddingTop: spacing.sm, paddingBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sharedRow: { flex: 1 },
  cellRef: { minWidth: MIN_TOUCH_SIZE - spacing.sm },
});
