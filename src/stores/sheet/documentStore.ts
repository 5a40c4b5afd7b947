import { createStore, type StoreApi } from 'zustand/vanilla';
import { createRange, type CellRange } from '../../domain/formula/grid';
import { widenColumns } from '../../domain/sheet/editing/columnWidths';
import {
  isSameContent,
  listChangedKeys,
  type SheetContent,
  type ValueGetter,
} from '../../domain/sheet/editing/content';
import {
  applyHistoryStep,
  createHistory,
  recordEdit,
  type History,
  type HistoryDirection,
} from '../../domain/sheet/editing/history';
import {
  EditRefusal,
  findLimitViolation,
  type RefusalReason,
} from '../../domain/sheet/editing/refusal';
import {
  createSheetEngine,
  type SheetEngine,
} from '../../domain/sheet/engine/sheetEngine';
import type { Clock } from '../../services/clock';
import { createEmitter, type Subscribe } from '../../utils/emitter';

type Edit = (
  content: SheetContent,
  selection: CellRange,
  getValue: ValueGetter,
) => SheetContent;

/** An open sheet. `history` notifies its subscribers whenever a value may have changed. */
export type DocumentStore = Pick<SheetEngine, 'getValue' | 'evaluateDraft'> & {
  history: StoreApi<History>;
  selection: StoreApi<CellRange>;
  getContent: () => SheetContent;
  /** Makes `edit` one undo step. Returns false when it is refused. */
  applyEdit: (edit: Edit) => boolean;
  stepHistory: (direction: HistoryDirection) => void;
  refreshToday: () => void;
  subscribeToRefusals: Subscribe<RefusalReason>;
};

export function createDocumentStore(
  initialContent: SheetContent,
  clock: Clock,
): DocumentStore {
  const engine = createSheetEngine(initialContent.cells, {
    getNowMs: () => clock.getWallTimeMs(),
  });
  const history = createStore(() => createHistory(initialContent));
  const selection = createStore(() =>
    createRange({ rowIndex: 0, columnIndex: 0 }),
  );
  const refusals = createEmitter<RefusalReason>();

  function getContent(): SheetContent {
    return history.getState().content;
  }

  function updateEngine({ cells }: SheetContent): void {
    const cellRefs = listChangedKeys(getContent().cells, cells);
    engine.setCells(
      Object.fromEntries(
        cellRefs.map(cellRef => [cellRef, cells[cellRef] ?? '']),
      ),
    );
  }

  function commitContent(content: SheetContent): void {
    const editedCellRefs = listChangedKeys(getContent().cells, content.cells);
    const violation = findLimitViolation(content.cells, editedCellRefs);
    if (violation) {
      throw new EditRefusal(violation);
    }
    updateEngine(content);
    const formattedCellRefs = listChangedKeys(
      getContent().cellFormats,
      content.cellFormats,
    );
    const widened = widenColumns(
      content,
      [...editedCellRefs, ...formattedCellRefs],
      engine.getValue,
    );
    history.setState(state => recordEdit(state, widened, selection.getState()));
  }

  function applyEdit(edit: Edit): boolean {
    try {
      const content = edit(getContent(), selection.getState(), engine.getValue);
      if (!isSameContent(content, getContent())) {
        commitContent(content);
      }
      return true;
    } catch (error) {
      if (!(error instanceof EditRefusal)) {
        throw error;
      }
      refusals.emit(error.reason);
      return false;
    }
  }

  function stepHistory(direction: HistoryDirection): void {
    const [step] = history.getState()[direction];
    if (step) {
      updateEngine(step.content);
      history.setState(state => applyHistoryStep(state, direction));
      selection.setState(step.selection);
    }
  }

  function refreshToday(): void {
    if (engine.refreshToday().length > 0) {
      history.setState({});
    }
  }

  return {
    history,
    selection,
    getContent,
    applyEdit,
    stepHistory,
    refreshToday,
    getValue: engine.getValue,
    evaluateDraft: engine.evaluateDraft,
    subscribeToRefusals: refusals.subscribe,
  };
}
