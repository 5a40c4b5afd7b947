import { isEqual, omit } from 'es-toolkit';
import { z } from 'zod';
import { DAY_MS } from '../constants/time';
import { createStoredValue } from '../storage/storedValue';
import type { StoreContext } from './context';

/** The fields of a form that the user has changed. */
export type FormDraft = Record<string, unknown>;

/**
 * The limit for the JSON of all drafts. It exceeds any valid input, and at 3 bytes
 * a code unit stays under the 2 MB that Android can read back from one key.
 */
const MAX_JSON_LENGTH = 600_000;

/** A draft is removed after this long, because its form may never open again. */
const MAX_DRAFT_AGE_MS = 30 * DAY_MS;

const draftsSchema = z.record(
  z.string(),
  z.looseObject({ draftedAt: z.number().optional() }).optional(),
);

export interface FormDraftStore {
  getDraft(draftKey: string): FormDraft;
  /** An empty `draft` removes the stored one. One past the size limit leaves it unchanged. */
  setDraft(draftKey: string, draft: FormDraft): void;
}

export function createFormDraftStore({
  services: { clock },
  database,
  addStartupTask,
}: StoreContext): FormDraftStore {
  const drafts = createStoredValue(database, 'formDrafts', draftsSchema, {});

  function removeExpiredDrafts(): void {
    const cutoffMs = clock.getWallTimeMs() - MAX_DRAFT_AGE_MS;
    for (const [draftKey, draft] of Object.entries(drafts.getState())) {
      if (draft?.draftedAt !== undefined && draft.draftedAt < cutoffMs) {
        drafts.updateState({ [draftKey]: undefined });
      }
    }
  }

  function getDraft(draftKey: string): FormDraft {
    return omit(drafts.getState()[draftKey] ?? {}, ['draftedAt']);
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
      [draftKey]: isEqual(draft, {})
        ? undefined
        : { ...draft, draftedAt: clock.getWallTimeMs() },
    };
    if (JSON.stringify(nextDrafts).length <= MAX_JSON_LENGTH) {
      drafts.updateState(nextDrafts);
    }
  }

  addStartupTask(() => {
    // After a failed read, forms work without drafts until the next launch.
    drafts.ensureLoaded().then(removeExpiredDrafts, () => {});
  });

  return { getDraft, setDraft };
}
