import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  joinLines,
  validateItemText,
  type ItemError,
} from '../../domain/checklist';
import type { FormDraft } from '../formDraftStore';
import type { ItemCommands } from './itemCommands';

const draftSchema = z.object({ itemId: z.string(), text: z.string() });

/** `itemId` is absent while no field is open, and `text` until the user edits it. */
type RenameState = Partial<z.infer<typeof draftSchema>>;

/**
 * The rename field of one screen. Closing it saves its text, or keeps the stored text
 * when it is blank. It does not close while its text is too long.
 */
export interface RenameStore {
  state: StoreApi<RenameState>;
  /** Returns false when the field of another item cannot close. */
  openField(itemId: string): boolean;
  /** With `itemId`, leaves the field of another item open. */
  closeField(itemId?: string): void;
  changeText(text: string): void;
  saveText(): void;
}

export function getRenameError({ text }: RenameState): ItemError | undefined {
  return text === undefined ? undefined : validateItemText(joinLines(text));
}

export function createRenameStore(
  renameItem: ItemCommands['renameItem'],
  restoredDraft: FormDraft,
): RenameStore {
  const state = createStore<RenameState>(
    () => draftSchema.safeParse(restoredDraft).data ?? {},
  );

  function saveText(): ItemError | undefined {
    const { itemId, text } = state.getState();
    return itemId && text !== undefined ? renameItem(itemId, text) : undefined;
  }

  function replaceField(nextState: RenameState): boolean {
    const canClose = saveText() !== 'tooLong';
    if (canClose) {
      state.setState(nextState, true);
    }
    return canClose;
  }

  return {
    state,
    saveText,
    changeText: text => state.setState({ text }),
    openField: itemId => replaceField({ itemId }),
    closeField(itemId) {
      if (itemId === undefined || itemId === state.getState().itemId) {
        replaceField({});
      }
    },
  };
}
