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
  /** The inputs are uncontrolled, so they remount with `text` when `revision` changes. */
  inputDefaults: { text: MemoText; revision: number };
  /** Set while the latest change is one that exceeded its field's limit. */
  lengthError: { fieldName: keyof MemoText; message: string } | undefined;
  /** The version that editing started from. Undefined for a new memo. */
  loadedVersion: Memo | undefined;
  /** The version that was last loaded or saved. */
  savedVersion: Memo | undefined;
};

/** The state of one open editor. */
type MemoDraft = {
  state: StoreApi<MemoDraftState>;
  /** A change past the field's limit is reverted, so that `text` can always be saved. */
  changeField(name: keyof MemoText, value: string): void;
  /** Writes the changes. It also restores a memo that was deleted meanwhile. */
  saveDraft(): void;
  /** Loads a version that sync has stored, unless that would discard input. */
  reloadDraft(): void;
  /**
   * Deletes the saved memo through `moveToTrash`. A blank one gets its loaded text back
   * first, so that Undo restores that text, and is purged if it had none.
   */
  deleteMemo(moveToTrash: (memo: Memo) => void): void;
};

function createInitialState(
  memo: Memo | undefined,
  revision = 0,
): MemoDraftState {
  const text = { title: memo?.title ?? '', body: memo?.body ?? '' };
  return {
    text,
    inputDefaults: { text, revision },
    lengthError: undefined,
    loadedVersion: memo,
    savedVersion: memo,
  };
}

function isSameText(first: MemoText, second: MemoText): boolean {
  return (
    first.title.trim() === second.title.trim() && first.body === second.body
  );
}

export function createMemoDraft(
  memos: SyncedCollection<Memo>,
  clock: Clock,
  initialMemo: Memo | undefined,
): MemoDraft {
  const state = createStore(() => createInitialState(initialMemo));

  function getStoredVersion(): Memo | undefined {
    const { savedVersion } = state.getState();
    return savedVersion && memos.getRecord(savedVersion.id);
  }

  function changeField(name: keyof MemoText, value: string): void {
    const { text, inputDefaults } = state.getState();
    const { error } = memoFormSchema.shape[name].safeParse(value);
    // A memo from sync or a backup can already exceed the limit, and may be shortened.
    if (error && value.length > text[name].length) {
      state.setState({
        inputDefaults: { text, revision: inputDefaults.revision + 1 },
        lengthError: { fieldName: name, message: error.issues[0].message },
      });
    } else {
      state.setState({
        text: { ...text, [name]: value },
        lengthError: undefined,
      });
    }
  }

  function hasUnsavedChanges(): boolean {
    const { text, savedVersion } = state.getState();
    return savedVersion ? !isSameText(text, savedVersion) : !isBlankMemo(text);
  }

  function saveDraft(): void {
    const { text, savedVersion } = state.getState();
    const isDeleted = savedVersion && !getStoredVersion();
    if (hasUnsavedChanges() || isDeleted) {
      const content = { title: text.title.trim(), body: text.body };
      state.setState({
        savedVersion: savedVersion
          ? memos.saveEdit(savedVersion, content)
          : memos.createRecord({
              ...content,
              createdAt: clock.getWallTimeMs(),
            }),
      });
    }
  }

  function reloadDraft(): void {
    const { savedVersion, inputDefaults } = state.getState();
    const stored = getStoredVersion();
    const isOutdated =
      stored && savedVersion && !isSameVersion(stored, savedVersion);
    if (isOutdated && !hasUnsavedChanges()) {
      state.setState(createInitialState(stored, inputDefaults.revision + 1));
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
