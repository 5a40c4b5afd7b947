import { useCallback, useEffect } from 'react';
import { useStores } from '../../context/StoresContext';
import type { DrawingDraft } from '../../stores/drawing/saveQueue';
import type { Drawing, StrokeData } from '../../types/drawing';
import { useAutosave } from '../useAutosave';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useGoBack } from '../useGoBack';
import { useRecord } from '../useRecords';

type DrawingEditorController = {
  /** Undefined before the first save, and after a deletion. */
  record: Drawing | undefined;
  isDeleted: boolean;
  handleChange: (strokeData: StrokeData) => void;
  flushSave: () => void;
  restoreDrawing: () => void;
  /** Also closes the editor. */
  deleteDrawing: (record: Drawing) => void;
};

/** Calls `onOutdated` when sync has stored other strokes and `draft` has no unsaved change. */
export function useDrawingEditor(
  draft: DrawingDraft,
  onOutdated: () => void,
): DrawingEditorController {
  const goBack = useGoBack();
  const { collections, drawing: store } = useStores();
  const record = useRecord(collections.drawings, draft.id);
  const deleteWithUndo = useDeleteWithUndo(collections.drawings);
  const { scheduleSave, flushSave } = useAutosave(() => store.saveDraft(draft));

  useEffect(() => {
    // Read again: a save can finish between the render and this effect.
    const stored = collections.drawings.getRecord(draft.id);
    if (!stored) {
      return;
    }
    if (stored.strokePath === draft.baseVersion?.strokePath) {
      store.rebaseDraft(draft, stored);
    } else if (!draft.isDirty) {
      onOutdated();
    }
  }, [collections, store, draft, record, onOutdated]);

  const handleChange = useCallback(
    (strokeData: StrokeData) => {
      store.changeDraft(draft, strokeData);
      scheduleSave();
    },
    [store, draft, scheduleSave],
  );

  return {
    record,
    isDeleted: draft.baseVersion !== undefined && record === undefined,
    handleChange,
    flushSave,
    restoreDrawing() {
      collections.drawings.restoreRecord(draft.id);
      // A purged record has no file left.
      if (!collections.drawings.getRecord(draft.id)) {
        store.saveDraft(draft);
      }
    },
    deleteDrawing(deletedRecord) {
      flushSave();
      deleteWithUndo(deletedRecord);
      goBack();
    },
  };
}
