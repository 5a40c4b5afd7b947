import { useCallback, useEffect, useState } from 'react';
import { useStores } from '../../context/StoresContext';
import type { OpenFailure } from '../../stores/drawing/drawingStore';
import type { DrawingDraft } from '../../stores/drawing/saveQueue';

type DraftResult = DrawingDraft | OpenFailure | 'loading';

type DraftLoader = {
  result: DraftResult;
  reloadDraft: () => void;
  reportUnreadable: () => void;
};

/** Opens the drawing of the first render's `drawingId`, or a new one when that is undefined. */
export function useDrawingDraft(drawingId: string | undefined): DraftLoader {
  const { createDraft, openDraft } = useStores().drawing;
  const [newDraft] = useState(createDraft);
  const [result, setResult] = useState<DraftResult>(
    drawingId ? 'loading' : newDraft,
  );
  const id = drawingId ?? newDraft.id;

  useEffect(() => {
    if (result === 'loading') {
      void openDraft(id).then(setResult);
    }
  }, [openDraft, id, result]);

  return {
    result,
    reloadDraft: useCallback(() => setResult('loading'), []),
    reportUnreadable: () => setResult('unreadable'),
  };
}
