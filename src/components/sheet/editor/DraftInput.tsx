import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { COMPACT_FONT_SCALE } from '../../../constants/theme';
import {
  replaceText,
  type Draft,
  type TextSpan,
} from '../../../domain/sheet/editing/draft';
import { isFormula } from '../../../domain/sheet/values/input';
import { useSheetEditor } from '../../../hooks/sheet/useSheetEditor';
import {
  TextInput,
  type TextInputHandle,
  type TextInputProps,
} from '../../common';

type DraftInputProps = Pick<TextInputProps, 'style'> & {
  draft: Draft;
  /**
   * With the system keyboard the input is uncontrolled, for Japanese composition. It can
   * then only be emptied, so any other new text needs a new `key`.
   */
  usesKeyboard: boolean;
};

export function DraftInput({
  draft,
  usesKeyboard,
  style,
}: DraftInputProps): ReactElement {
  const { t } = useTranslation();
  const { draftState, updateDraft, moveToNextRow } = useSheetEditor();
  const inputRef = useRef<TextInputHandle>(null);
  const touchedTextRef = useRef<string>(undefined);
  const [initialDraft] = useState(draft);
  const { text, start, end } = draft;
  const isNewAndEmpty =
    useStore(draftState, state => !state.isTouched) && text === '';

  useEffect(() => {
    if (usesKeyboard && isNewAndEmpty) {
      inputRef.current?.clear();
    }
  }, [usesKeyboard, isNewAndEmpty]);

  // Runs after the event that changed the draft, which may have moved the focus to its control.
  useEffect(() => {
    const timeout = setTimeout(() => inputRef.current?.focus(), 0);
    return () => clearTimeout(timeout);
  }, [draft]);

  function handleSelectionChange(selection: TextSpan): void {
    // Android also reports the selections that `value` causes. One that arrives
    // after the next key press would move the caret back and transpose digits.
    const isProgrammatic =
      Platform.OS === 'android' &&
      !usesKeyboard &&
      touchedTextRef.current !== text;
    if (!isProgrammatic) {
      updateDraft(current => ({ ...current, ...selection }));
    }
  }

  const textProps = usesKeyboard
    ? {
        defaultValue: initialDraft.text,
        selection: draft === initialDraft ? { start, end } : undefined,
      }
    : { value: text, selection: { start, end } };

  return (
    <TextInput
      {...textProps}
      ref={inputRef}
      aria-label={t('sheet.editor.input')}
      autoFocus
      multiline
      scrollEnabled={false}
      autoCapitalize="none"
      autoCorrect={usesKeyboard && !isFormula(text)}
      spellCheck={false}
      showSoftInputOnFocus={usesKeyboard}
      enterKeyHint="next"
      // Return submits. Where submitBehavior is supported, it overrides the blur.
      submitBehavior="submit"
      blurOnSubmit
      textBreakStrategy="simple"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      onChangeText={newText =>
        updateDraft(current => replaceText(current, newText))
      }
      onTouchStart={() => {
        touchedTextRef.current = text;
      }}
      onSelectionChange={({ nativeEvent }) =>
        handleSelectionChange(nativeEvent.selection)
      }
      onSubmitEditing={moveToNextRow}
      style={style}
    />
  );
}
