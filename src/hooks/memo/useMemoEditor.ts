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
import { useGoBack } from '../useGoBack';
import { useRecord } from '../useRecords';

export type MemoEditorController = MemoDraftState & {
  hasInputFocus: boolean;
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
  const goBack = useGoBack();
  const isScreenFocused = useIsFocused();
  const { clock } = useServices();
  const { memos } = useStores().collections;
  const [draft] = useState(() => createMemoDraft(memos, clock, initialMemo));
  // An input that remounts loses its focus with no blur event.
  const [focusedRevision, setFocusedRevision] = useState<number>();
  const state = useStore(draft.state);
  const { revision } = state.inputDefaults;
  const hasInputFocus = focusedRevision === revision;
  const storedVersion = useRecord(memos, state.savedVersion?.id);
  const { scheduleSave, flushSave } = useAutosave(draft.saveDraft);
  const deleteWithUndo = useDeleteWithUndo(memos);

  useEffect(() => {
    // Replacing the text of a focused input would interrupt IME composition.
    if (!hasInputFocus) {
      draft.reloadDraft();
    }
  }, [draft, hasInputFocus, storedVersion]);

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

  return {
    ...state,
    hasInputFocus,
    isDeletedRemotely:
      isScreenFocused &&
      state.savedVersion !== undefined &&
      storedVersion === undefined,
    changeField(name, value) {
      draft.changeField(name, value);
      scheduleSave();
    },
    handleInputFocus: () => setFocusedRevision(revision),
    handleInputBlur() {
      flushSave();
      setFocusedRevision(undefined);
    },
    restoreMemo: draft.saveDraft,
    deleteMemo() {
      flushSave();
      draft.deleteMemo(deleteWithUndo);
      goBack();
    },
  };
}
