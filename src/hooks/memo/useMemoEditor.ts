import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { isBlankMemo } from '../../domain/memo/text';
import {
  createMemoDraft,
  type MemoDraftState,
} from '../../stores/memo/memoDraft';
import type { Memo, MemoText } from '../../types/memo';
import { useAutosave } from '../useAutosave';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useRecord } from '../useRecords';

export type MemoEditorController = MemoDraftState & {
  hasInputFocus: boolean;
  hasInvalidInput: boolean;
  isDeletedRemotely: boolean;
  changeField: (name: keyof MemoText, value: string) => void;
  handleInputFocus: () => void;
  handleInputBlur: () => void;
  restoreMemo: () => void;
  /** Also closes the editor. */
  deleteMemo: () => void;
};

/** `initialMemo` is undefined for a new memo, which is created by its first save. */
export function useMemoEditor(
  initialMemo: Memo | undefined,
): MemoEditorController {
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const { clock } = useServices();
  const { memos } = useStores().collections;
  const [draft] = useState(() => createMemoDraft(memos, clock, initialMemo));
  const [hasInputFocus, setHasInputFocus] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const state = useStore(draft.state);
  const storedVersion = useRecord(memos, state.savedVersion?.id);
  const { scheduleSave, flushSave } = useAutosave(draft.saveDraft);
  const deleteWithUndo = useDeleteWithUndo(memos);

  useEffect(() => {
    // Replacing the text of a focused input would interrupt IME composition.
    if (!hasInputFocus) {
      draft.reloadDraft();
    }
  }, [draft, hasInputFocus, storedVersion]);

  const hasInvalidInput =
    !isClosing && Boolean(state.errors.title ?? state.errors.body);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        flushSave();
        if (isBlankMemo(draft.state.getState().text)) {
          draft.deleteMemo(deleteWithUndo);
        }
      }),
    [navigation, draft, flushSave, deleteWithUndo],
  );

  // Navigates after the render that has cleared hasInvalidInput, so that no dialog asks.
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [navigation, isClosing]);

  return {
    ...state,
    hasInputFocus,
    hasInvalidInput,
    isDeletedRemotely:
      isScreenFocused &&
      !isClosing &&
      state.savedVersion !== undefined &&
      storedVersion === undefined,
    changeField(name, value) {
      draft.changeField(name, value);
      scheduleSave();
    },
    handleInputFocus: () => setHasInputFocus(true),
    handleInputBlur() {
      flushSave();
      setHasInputFocus(false);
    },
    restoreMemo: draft.saveDraft,
    deleteMemo() {
      flushSave();
      draft.deleteMemo(deleteWithUndo);
      setIsClosing(true);
    },
  };
}
