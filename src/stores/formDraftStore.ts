import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { startLoading } from '../storage/loader';
import { createStoredValue } from '../storage/storedValue';
import type { StoreContext } from './context';

/** The fields of a form that the user has changed. */
type FormDraft = Record<string, unknown>;

const draftsSchema = z.record(
  z.string(),
  z.record(z.string(), z.unknown()).optional(),
);

export interface FormDraftStore {
  getDraft(draftKey: string): FormDraft;
  /** An empty `draft` removes the stored one. */
  setDraft(draftKey: string, draft: FormDraft): void;
}

export function createFormDraftStore({
  database,
  addStartupTask,
}: StoreContext): FormDraftStore {
  const drafts = createStoredValue(database, 'formDrafts', draftsSchema, {});
  addStartupTask(() => startLoading([drafts]));

  function getDraft(draftKey: string): FormDraft {
    return drafts.getState()[draftKey] ?? {};
  }

  function setDraft(draftKey: string, draft: FormDraft): void {
    if (
      drafts.getLoadStatus() === 'ready' &&
      !isEqual(draft, getDraft(draftKey))
    ) {
      drafts.updateState({
        [draftKey]: isEqual(draft, {}) ? undefined : draft,
      });
    }
  }

  return { getDraft, setDraft };
}
