import { isEqual } from 'es-toolkit';
import { isSingleCell, type CellRange } from '../../domain/formula/grid';
import { addTotals, suggestSumRange } from '../../domain/sheet/editing/autoSum';
import type { SheetContent } from '../../domain/sheet/editing/content';
import { createDraft } from '../../domain/sheet/editing/draft';
import { insertFunction } from '../../domain/sheet/editing/draftFunctions';
import { insertReference } from '../../domain/sheet/editing/draftReferences';
import type { HistoryDirection } from '../../domain/sheet/editing/history';
import { formatRange, getTopLeft } from '../../domain/sheet/editing/ranges';
import type { FunctionName } from '../../domain/sheet/functions';
import type { Services } from '../../services';
import { createClipboardStore, type ClipboardStore } from './clipboardStore';
import type { ClipStore } from './clipStore';
import { createDocumentStore, type DocumentStore } from './documentStore';
import {
  createDraftStore,
  isPickingReference,
  type DraftStore,
} from './draftStore';

/** The state of the editor screen. It is several stores, so that typing notifies no cell. */
export type SheetEditor = DocumentStore &
  DraftStore &
  ClipboardStore & {
    /** Selects `range`, or makes it a reference of the formula being typed. */
    pickRange: (range: CellRange) => void;
    /** Like `pickRange`, but a tap on a cell can also open or move the editor. */
    tapRange: (range: CellRange) => void;
    chooseFunction: (name: FunctionName) => void;
    startAutoSum: () => void;
  };

export function createSheetEditor(
  content: SheetContent,
  clipStore: ClipStore,
  {
    clock,
    clipboard,
    device,
  }: Pick<Services, 'clock' | 'clipboard' | 'device'>,
): SheetEditor {
  const documentStore = createDocumentStore(content, clock);
  const draftStore = createDraftStore(documentStore, { clock, device });
  const { selection } = documentStore;
  const { draftState } = draftStore;

  function pickRange(range: CellRange): void {
    if (isPickingReference(draftState.getState())) {
      draftStore.editWithKeypad(draft => insertReference(draft, range));
    } else if (draftStore.closeEditor()) {
      selection.setState(range);
    }
  }

  function tapRange(range: CellRange): void {
    const state = draftState.getState();
    if (isSingleCell(range) && isEqual(range, selection.getState())) {
      draftStore.openEditor();
    } else if (
      isSingleCell(range) &&
      state.draft &&
      !isPickingReference(state)
    ) {
      draftStore.moveEditor(getTopLeft(range));
    } else {
      pickRange(range);
    }
  }

  function proposeSum(): void {
    const range = suggestSumRange(
      getTopLeft(selection.getState()),
      documentStore.getValue,
    );
    draftStore.editWithKeypad(() =>
      createDraft(`=SUM(${range ? formatRange(range) : ''}`),
    );
  }

  function chooseFunction(name: FunctionName): void {
    if (name === 'SUM' && draftState.getState().draft?.text === '') {
      proposeSum();
    } else {
      draftStore.editWithKeypad(draft => insertFunction(draft, name));
    }
  }

  function startAutoSum(): void {
    if (isSingleCell(selection.getState())) {
      draftStore.openEditor();
      proposeSum();
    } else {
      documentStore.applyEdit(addTotals);
    }
  }

  /** An open draft is committed first, so undo reverts it and redo brings it back. A refused one is dropped. */
  function stepHistory(direction: HistoryDirection): void {
    if (draftStore.closeEditor()) {
      documentStore.stepHistory(direction);
    } else {
      draftStore.discardDraft();
    }
  }

  return {
    ...documentStore,
    ...draftStore,
    ...createClipboardStore(documentStore, clipStore, clipboard),
    pickRange,
    tapRange,
    chooseFunction,
    startAutoSum,
    stepHistory,
  };
}
