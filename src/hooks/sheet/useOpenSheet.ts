import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { MAX_NESTING_DEPTH } from '../../domain/formula/parser';
import { isSameContent, pickContent } from '../../domain/sheet/editing/content';
import { MAX_CELL_LENGTH } from '../../domain/sheet/limits';
import {
  createSheetEditor,
  type SheetEditor,
} from '../../stores/sheet/sheetEditor';
import type { Sheet } from '../../types/sheet';
import { combineUnsubscribes } from '../../utils/emitter';
import { showErrorToast } from '../../utils/toast';
import { useAutosave } from '../useAutosave';
import { useToday } from '../useToday';

type OpenSheet = {
  editor: SheetEditor;
  name: string;
  renameSheet: (name: string) => void;
  /** Saves pending changes, including a half-typed cell, and returns the saved version. */
  saveSheet: () => Sheet;
};

/** Edits `initialSheet` and saves it. A version that sync stores meanwhile does not reach the editor. */
export function useOpenSheet(initialSheet: Sheet): OpenSheet {
  const { t } = useTranslation();
  const services = useServices();
  const { collections, sheetClip } = useStores();
  const { sheets } = collections;
  const [editor] = useState(() =>
    createSheetEditor(pickContent(initialSheet), sheetClip, services),
  );
  const [name, setName] = useState(initialSheet.name);
  const savedSheetRef = useRef(initialSheet);

  function saveSheet(): Sheet {
    const content = editor.getContentWithDraft();
    if (!isSameContent(content, savedSheetRef.current)) {
      savedSheetRef.current = sheets.saveEdit(savedSheetRef.current, content);
    }
    return savedSheetRef.current;
  }

  function renameSheet(newName: string): void {
    savedSheetRef.current = sheets.saveEdit(savedSheetRef.current, {
      name: newName,
    });
    setName(newName);
  }

  const { scheduleSave } = useAutosave(saveSheet);
  useEffect(
    () =>
      combineUnsubscribes(
        editor.history.subscribe(scheduleSave),
        editor.draftState.subscribe(scheduleSave),
        editor.subscribeToRefusals(reason =>
          showErrorToast(
            t(`sheet.refusals.${reason}`, {
              maxLength: MAX_CELL_LENGTH,
              maxDepth: MAX_NESTING_DEPTH,
            }),
          ),
        ),
      ),
    [editor, scheduleSave, t],
  );

  const today = useToday();
  useEffect(() => editor.refreshToday(), [editor, today]);

  return { editor, name, renameSheet, saveSheet };
}
