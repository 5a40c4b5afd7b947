import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../../constants/theme';
import {
  deleteBackward,
  insertOperator,
  insertText,
  type Draft,
} from '../../../domain/sheet/editing/draft';
import { toggleAbsoluteReference } from '../../../domain/sheet/editing/draftReferences';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import { Keypad, type KeypadKey } from '../../common';
import { FunctionSuggestions } from './FunctionSuggestions';

type Key = KeypadKey<string>;

/** The keys that do more than type their own character. */
const DRAFT_EDITS: Record<string, (draft: Draft) => Draft> = {
  '÷': draft => insertOperator(draft, '/'),
  '×': draft => insertOperator(draft, '*'),
  '+': draft => insertOperator(draft, '+'),
  '−': draft => insertText(draft, '-'),
  $: toggleAbsoluteReference,
  backspace: deleteBackward,
};

const TALL_WINDOW_HEIGHT = 750;
const TALL_KEY_HEIGHT = 46;

function createKeys(characters: string, variant: Key['variant']): Key[] {
  return Array.from(characters, value => ({ value, variant }));
}

export function FormulaKeypad(): ReactElement {
  const { t } = useTranslation();
  const editor = useSheetEditor();
  const keyHeight =
    useWindowDimensions().height < TALL_WINDOW_HEIGHT
      ? MIN_TOUCH_SIZE
      : TALL_KEY_HEIGHT;
  const rows: Key[][] = [
    [
      ...createKeys('%/"<>&', 'muted'),
      { value: '$', variant: 'muted', label: t('sheet.editor.toggleAbsolute') },
    ],
    [
      ...createKeys('=(', 'tinted'),
      ...createKeys('789', 'surface'),
      {
        value: 'backspace',
        variant: 'muted',
        icon: 'backspace-outline',
        label: t('sheet.editor.backspace'),
      },
    ],
    [
      ...createKeys('÷)', 'tinted'),
      ...createKeys('456', 'surface'),
      { value: 'Abc', variant: 'muted', label: t('sheet.editor.showKeyboard') },
    ],
    [
      ...createKeys('×:', 'tinted'),
      ...createKeys('123', 'surface'),
      {
        value: 'nextColumn',
        variant: 'muted',
        icon: 'arrow-forward',
        label: t('sheet.editor.nextColumn'),
      },
    ],
    [
      ...createKeys('−+', 'tinted'),
      ...createKeys(',0.', 'surface'),
      {
        value: 'nextRow',
        variant: 'primary',
        icon: 'return-down-back',
        label: t('sheet.editor.enter'),
      },
    ],
  ];

  function handlePressKey(value: string): void {
    switch (value) {
      case 'Abc':
        return editor.setInputMode('keyboard');
      case 'nextColumn':
        return editor.moveToNextColumn();
      case 'nextRow':
        return editor.moveToNextRow();
      default:
        return editor.updateDraft(
          DRAFT_EDITS[value] ?? (draft => insertText(draft, value)),
        );
    }
  }

  return (
    <View style={styles.panel}>
      <FunctionSuggestions />
      <Keypad
        size="compact"
        rows={rows}
        onPressKey={handlePressKey}
        style={[styles.keypad, { height: rows.length * keyHeight }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: 6,
  },
  keypad: { flexGrow: 1, maxHeight: 320 },
});
