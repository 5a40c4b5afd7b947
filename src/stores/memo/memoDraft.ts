import { createStore, type StoreApi } from 'zustand/vanilla';
import { memoFormSchema } from '../../domain/memo/form';
import { isBlankMemo } from '../../domain/memo/text';
import { isSameVersion } from '../../domain/sync/versions';
import type { Clock } from '../../services/clock';
import type { SyncedCollection } from '../../storage/syncedCollection';
import type { Memo, MemoText } from '../../types/memo';

export type MemoDraftState = {
  /** The content of the inputs. */
  text: MemoText;
  /** A field with an error is not saved. The other field still is. */
  errors: Partial<MemoText>;
  /** The version that the inputs were filled from. Undefined for a new memo. */
  loadedVersion: Memo | undefined;
  /** The version that was last loaded or saved. */
  savedVersion: Memo | undefined;
};

/** The state of one open editor. */
type MemoDraft = {
  state: StoreApi<MemoDraftState>;
  changeField(name: keyof MemoText, value: string): void;
  /** Writes the valid changes. It also restores a memo that was deleted meanwhile. */
  saveDraft(): void;
  /** Loads a version that sync has stored, unless that would discard input. */
  reloadDraft(): void;
  /**
   * Deletes the saved memo through `moveToTrash`. A blank one gets its loaded text back
   * first, so that Undo restores that text, and is purged if it had none.
   */
  deleteMemo(moveToTrash: (memo: Memo) => void): void;
};

function createInitialState(memo: Memo | undefined): MemoDraftState {
  return {
    text: { title: memo?.title ?? '', body: memo?.body ?? '' },
    errors: {},
    loadedVersion: memo,
    savedVersion: memo,
  };
}

function isSameText(first: MemoText, second: MemoText): boolean {
  return first.title === second.title && first.body === second.body;
}

export function createMemoDraft(
  memos: SyncedCollection<Memo>,
  clock: Clock,
  initialMemo: Memo | undefined,
): MemoDraft {
  const state = createStore(() => createInitialState(initialMemo));
  // Per field, the latest input that passed validation.
  let validText = state.getState().text;

  function getStoredVersion(): Memo | undefined {
    const { savedVersion } = state.getState();
    return savedVersion && memos.getRecord(savedVersion.id);
  }

  function changeField(name: keyof MemoText, value: string): void {
    const result = memoFormSchema.shape[name].safeParse(value);
    if (result.success) {
      validText = { ...validText, [name]: result.data };
    }
    state.setState(({ text, errors }) => ({
      text: { ...text, [name]: value },
      errors: { ...errors, [name]: result.error?.issues[0].message },
    }));
  }

  function hasUnsavedChanges(): boolean {
    const { savedVersion } = state.getState();
    return savedVersion
      ? !isSameText(validText, savedVersion)
      : !isBlankMemo(validText);
  }

  function saveDraft(): void {
    const { savedVersion } = state.getState();
    const isDeleted = savedVersion && !getStoredVersion();
    if (hasUnsavedChanges() || isDeleted) {
      state.setState({
        savedVersion: savedVersion
          ? memos.saveEdit(savedVersion, validText)
          : memos.createRecord({
              ...validText,
              createdAt: clock.getWallTimeMs(),
            }),
      });
    }
  }

  function reloadDraft(): void {
    const { savedVersion, errors } = state.getState();
    const stored = getStoredVersion();
    const isOutdated =
      stored && savedVersion && !isSameVersion(stored, savedVersion);
    if (isOutdated && !hasUnsavedChanges() && !errors.title && !errors.body) {
      state.setState(createInitialState(stored));
      validText = state.getState().text;
    }
  }

  function deleteMemo(moveToTrash: (memo: Memo) => void): void {
    const { loadedVersion } = state.getState();
    const stored = getStoredVersion();
    if (!stored) {
      return;
    }
    if (!isBlankMemo(stored)) {
      moveToTrash(stored);
    } else if (loadedVersion && !isBlankMemo(loadedVersion)) {
      const { title, body } = loadedVersion;
      moveToTrash(memos.updateRecord(stored.id, { title, body }));
    } else {
      memos.purgeRecord(stored.id);
    }
  }

  return { state, changeField, saveDraft, reloadDraft, deleteMemo };
}
