import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useStores } from '../context/StoresContext';
import type { FormDraft } from '../stores/formDraftStore';

/**
 * Stores unsaved input under `draftKey`, so that it survives a kill. `restoredDraft` is
 * what was stored when the component mounted. An unmount removes the draft.
 */
export function useDraft(
  draftKey: string,
): [restoredDraft: FormDraft, storeDraft: (draft: FormDraft) => void] {
  const { lifecycle } = useServices();
  const { getDraft, setDraft } = useStores().formDraft;
  const [restoredDraft] = useState(() => getDraft(draftKey));
  const storeDraft = useCallback(
    (draft: FormDraft) => setDraft(draftKey, draft),
    [draftKey, setDraft],
  );

  useEffect(
    () => () => {
      // An unmount in the background is Android destroying the activity.
      if (lifecycle.getState() !== 'background') {
        storeDraft({});
      }
    },
    [lifecycle, storeDraft],
  );

  return [restoredDraft, storeDraft];
}
