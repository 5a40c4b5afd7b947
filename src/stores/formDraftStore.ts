import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { startLoading } from '../storage/loader';
import { createStoredValue } from '../storage/storedValue';
import type { StoreContext } from './context';

/** The fields of a form that the user has changed. */
export type FormDraft = Record<string, unknown>;

/**
 * The limit for the JSON of all drafts. It exceeds any valid input, and at 3 bytes
 * a code unit stays under the 2 MB that Android can read back from one key.
 */
const MAX_JSON_LENGTH = 600_000;

const draftsSchema = z.record(
  z.string(),
  z.record(z.string(), z.unknown()).optional(),
);

export interface FormDraftStore {
  getDraft(draftKey: string): FormDraft;
  /** An empty `draft` removes the stored one. One past the size limit leaves it unchanged. */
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
      drafts.getLoadStatus() !== 'ready' ||
      isEqual(draft, getDraft(draftKey))
    ) {
      return;
    }
    const nextDrafts = {
      ...drafts.getState(),
      [draftKey]: isEqual(draft, {}) ? undefined : draft,
    };
    if (JSON.stringify(nextDrafts).length <= MAX_JSON_LENGTH) {
      drafts.updateState(nextDrafts);
    }
  }

  return { getDraft, setDraft };
}
