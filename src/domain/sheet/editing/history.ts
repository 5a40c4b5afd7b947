import type { CellRange } from '../../formula/grid';
import type { SheetContent } from './content';

/** The content to return to, and the selection that the edit was made in. */
type HistoryStep = { content: SheetContent; selection: CellRange };

/** In both stacks the next step is first. */
export type History = {
  content: SheetContent;
  undo: HistoryStep[];
  redo: HistoryStep[];
};

export type HistoryDirection = 'undo' | 'redo';

const MAX_STEP_COUNT = 100;

export function createHistory(content: SheetContent): History {
  return { content, undo: [], redo: [] };
}

export function recordEdit(
  history: History,
  content: SheetContent,
  selection: CellRange,
): History {
  return {
    content,
    undo: [{ content: history.content, selection }, ...history.undo].slice(
      0,
      MAX_STEP_COUNT,
    ),
    redo: [],
  };
}

export function applyHistoryStep(
  history: History,
  direction: HistoryDirection,
): History {
  const [step, ...remainingSteps] = history[direction];
  if (!step) {
    return history;
  }
  const inverse = { content: history.content, selection: step.selection };
  return direction === 'undo'
    ? {
        content: step.content,
        undo: remainingSteps,
        redo: [inverse, ...history.redo],
      }
    : {
        content: step.content,
        undo: [inverse, ...history.undo],
        redo: remainingSteps,
      };
}
