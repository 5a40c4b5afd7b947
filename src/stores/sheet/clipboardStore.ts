import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CellRange } from '../../domain/formula/grid';
import {
  createClip,
  getMovedRange,
  moveCells,
  pasteClip,
  pasteText,
  type Clip,
} from '../../domain/sheet/editing/clipboard';
import type { Clipboard } from '../../services/clipboard';
import type { ClipStore } from './clipStore';
import type { DocumentStore } from './documentStore';

/** The outlined source of the last copy or cut. Any edit clears it, which turns a cut into a copy. */
type ClipboardState = { markedRange: CellRange | undefined; isCut: boolean };

export type ClipboardStore = {
  clipboardState: StoreApi<ClipboardState>;
  /** Cut cells stay where they are until they are pasted. */
  copySelection: (options: { isCut: boolean }) => void;
  pasteIntoSelection: () => Promise<void>;
};

const UNMARKED_STATE: ClipboardState = { markedRange: undefined, isCut: false };

export function createClipboardStore(
  { history, selection, getContent, getValue, applyEdit }: DocumentStore,
  clipStore: ClipStore,
  clipboard: Clipboard,
): ClipboardStore {
  const clipboardState = createStore(() => UNMARKED_STATE);
  history.subscribe(() => clipboardState.setState(UNMARKED_STATE));

  function pasteCells(clip: Clip): void {
    const target = selection.getState();
    if (!clipboardState.getState().isCut) {
      applyEdit(content => pasteClip(content, target, clip));
    } else if (applyEdit(content => moveCells(content, target, clip.range))) {
      // A further paste copies the cells from where they are now.
      const range = getMovedRange(target, clip.range);
      clipStore.setState({ clip: { ...clip, source: getContent(), range } });
    }
  }

  return {
    clipboardState,

    copySelection({ isCut }) {
      const clip = createClip(getContent(), selection.getState(), getValue);
      clipStore.setState({ clip });
      clipboard.setText(clip.text);
      clipboardState.setState({ markedRange: clip.range, isCut });
    },

    async pasteIntoSelection() {
      // An unreadable clipboard is reported like an empty one.
      const text = await clipboard.getText().catch(() => '');
      const { clip } = clipStore.getState();
      if (text === clip?.text) {
        pasteCells(clip);
      } else {
        applyEdit((content, range) => pasteText(content, range, text));
      }
    },
  };
}
