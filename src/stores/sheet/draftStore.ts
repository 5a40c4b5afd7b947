import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createRange,
  formatCellRef,
  isInGrid,
  type CellPosition,
  type CellRange,
} from '../../domain/formula/grid';
import {
  isTextInput,
  readCell,
  writeInput,
  type SheetContent,
} from '../../domain/sheet/editing/content';
import { completeDate } from '../../domain/sheet/editing/dateCompletion';
import {
  closeParentheses,
  createDraft,
  type Draft,
} from '../../domain/sheet/editing/draft';
import {
  findActiveReference,
  isOperandExpected,
} from '../../domain/sheet/editing/draftReferences';
import { getTopLeft } from '../../domain/sheet/editing/ranges';
import { findLimitViolation } from '../../domain/sheet/editing/refusal';
import type { Services } from '../../services';
import type { DocumentStore } from './documentStore';

type InputMode = 'keypad' | 'keyboard';

type DraftState = {
  /** The uncommitted input of the selected cell, while the editor is open. */
  draft: Draft | undefined;
  /** Whether the user has typed or moved the caret in this draft. */
  isTouched: boolean;
  inputMode: InputMode;
};

export type DraftStore = {
  draftState: StoreApi<DraftState>;
  openEditor: () => void;
  /** Commits the draft. Returns false, and stays open, when the draft is refused. */
  closeEditor: () => boolean;
  discardDraft: () => void;
  updateDraft: (update: (draft: Draft) => Draft) => void;
  /** For a change that is not typed. The keyboard's input is uncontrolled, so the keypad takes over. */
  editWithKeypad: (update: (draft: Draft) => Draft) => void;
  setInputMode: (inputMode: InputMode) => void;
  /** Commits the draft and edits `position`, with its input selected so that typing replaces it. */
  moveEditor: (position: CellPosition) => void;
  moveToNextColumn: () => void;
  /** Returns to the column in which a run of `moveToNextColumn` began. */
  moveToNextRow: () => void;
  getContentWithDraft: () => SheetContent;
};

/** Whether a tap on the grid sets a reference. A formula that was only opened is not altered by one. */
export function isPickingReference({ draft, isTouched }: DraftState): boolean {
  return (
    draft !== undefined &&
    isTouched &&
    (isOperandExpected(draft) || findActiveReference(draft) !== undefined)
  );
}

/** The range that has handles: the selection, or while editing, the reference being picked. */
export function getResizableRange(
  { draft, isTouched }: DraftState,
  selection: CellRange,
): CellRange | undefined {
  if (!draft) {
    return selection;
  }
  return isTouched ? findActiveReference(draft)?.range : undefined;
}

function getInputMode(input: string): InputMode {
  return isTextInput(input) ? 'keyboard' : 'keypad';
}

export function createDraftStore(
  { selection, getContent, applyEdit }: DocumentStore,
  { clock, device }: Pick<Services, 'clock' | 'device'>,
): DraftStore {
  const draftState = createStore<DraftState>(() => ({
    draft: undefined,
    isTouched: false,
    inputMode: 'keypad',
  }));
  let firstColumnIndex = 0;

  function getPosition(): CellPosition {
    return getTopLeft(selection.getState());
  }

  function completeInput(text: string): string {
    return completeDate(closeParentheses(text), {
      region: device.getRegion(),
      currentYear: new Date(clock.getWallTimeMs()).getFullYear(),
    });
  }

  function writeDraft(content: SheetContent): SheetContent {
    const { draft, isTouched } = draftState.getState();
    const { input } = readCell(content, getPosition());
    return draft && isTouched && draft.text !== input && draft.text !== '='
      ? writeInput(content, [getPosition()], completeInput(draft.text))
      : content;
  }

  function startDraft(
    position: CellPosition,
    { isSelected }: { isSelected: boolean },
  ): void {
    const { input } = readCell(getContent(), position);
    selection.setState(createRange(position));
    draftState.setState(({ inputMode }) => ({
      draft: { ...createDraft(input), ...(isSelected && { start: 0 }) },
      isTouched: false,
      inputMode: input === '' ? inputMode : getInputMode(input),
    }));
  }

  function commitAndMove(position: CellPosition): void {
    if (applyEdit(writeDraft)) {
      startDraft(isInGrid(position) ? position : getPosition(), {
        isSelected: true,
      });
    }
  }

  function discardDraft(): void {
    draftState.setState({ draft: undefined, isTouched: false });
  }

  function updateDraft(update: (draft: Draft) => Draft): void {
    const { draft } = draftState.getState();
    const updated = draft && update(draft);
    if (!isEqual(updated, draft)) {
      draftState.setState({ draft: updated, isTouched: true });
    }
  }

  return {
    draftState,
    discardDraft,
    updateDraft,
    setInputMode: inputMode => draftState.setState({ inputMode }),

    editWithKeypad(update) {
      draftState.setState({ inputMode: 'keypad' });
      updateDraft(update);
    },

    openEditor() {
      if (!draftState.getState().draft) {
        firstColumnIndex = getPosition().columnIndex;
        startDraft(getPosition(), { isSelected: false });
      }
    },

    closeEditor() {
      const isCommitted = applyEdit(writeDraft);
      if (isCommitted) {
        discardDraft();
      }
      return isCommitted;
    },

    moveEditor(position) {
      firstColumnIndex = position.columnIndex;
      commitAndMove(position);
    },

    moveToNextColumn() {
      const { rowIndex, columnIndex } = getPosition();
      commitAndMove({ rowIndex, columnIndex: columnIndex + 1 });
    },

    moveToNextRow() {
      commitAndMove({
        rowIndex: getPosition().rowIndex + 1,
        columnIndex: firstColumnIndex,
      });
    },

    getContentWithDraft() {
      const content = writeDraft(getContent());
      return findLimitViolation(content.cells, [formatCellRef(getPosition())])
        ? getContent()
        : content;
    },
  };
}
