import type { CellRef } from '../../../types/sheet';
import { CellError } from '../values/cellError';
import { areValuesIdentical, type CellValue } from '../values/cellValue';
import type { EvaluationContext } from './context';
import {
  listUnresolvedPrecedents,
  setStatus,
  type Cell,
  type DependencyGraph,
} from './dependencyGraph';
import { evaluateFormula } from './evaluator';

/** For each cell that cannot be evaluated, its first precedent that cannot be either. */
type Blockers = Map<Cell, Cell>;

type AssignValue = (
  cell: Cell,
  value: CellValue,
  status: Cell['status'],
) => void;

export function createCycleError(
  cellRef: CellRef,
  precedentRef: CellRef,
): CellError {
  return new CellError(cellRef === precedentRef ? 'selfReference' : 'cycle', {
    cellRef,
    subject: precedentRef,
  });
}

/** Names the same cells of `cycle` wherever the search entered it. */
function describeCycle(cycle: Cell[]): CellError {
  const cellRefs = cycle.map(cell => cell.cellRef);
  const firstRef = cellRefs.reduce((left, right) =>
    right < left ? right : left,
  );
  return createCycleError(
    firstRef,
    cellRefs[(cellRefs.indexOf(firstRef) + 1) % cellRefs.length],
  );
}

/** Follows each chain of blockers to its cycle, and gives the whole chain that cycle's error. */
function assignCycleErrors(blockers: Blockers, assignValue: AssignValue): void {
  for (const start of blockers.keys()) {
    const visited = new Set<Cell>();
    let last = start;
    while (last.status === 'waiting' && !visited.has(last)) {
      visited.add(last);
      last = blockers.get(last) ?? last;
    }
    const chain = [...visited];
    const error = visited.has(last)
      ? describeCycle(chain.slice(chain.indexOf(last)))
      : last.value;
    chain.forEach(cell => assignValue(cell, error, 'circular'));
  }
}

/**
 * Evaluates the stale cells, precedents first, and returns those whose value
 * changed. The depth-first search has its own stack, because a chain of
 * references can be 2,600 cells long.
 */
export function evaluateStaleCells(
  graph: DependencyGraph,
  context: EvaluationContext,
): CellRef[] {
  const changedRefs: CellRef[] = [];
  const blockers: Blockers = new Map();
  const stack: { cell: Cell; precedents: Cell[]; nextIndex: number }[] = [];

  const assignValue: AssignValue = (cell, value, status) => {
    setStatus(graph, cell, status);
    if (!areValuesIdentical(cell.value, value)) {
      cell.value = value;
      changedRefs.push(cell.cellRef);
    }
  };

  function evaluateCell(cell: Cell): void {
    const { formula, constant } = cell.content;
    assignValue(
      cell,
      formula ? evaluateFormula(formula.ast, cell, context) : constant,
      'resolved',
    );
  }

  function visitCell(cell: Cell | undefined): void {
    if (cell?.status !== 'stale') {
      return;
    }
    const { formula } = cell.content;
    const precedents = formula ? listUnresolvedPrecedents(graph, formula) : [];
    if (precedents.length === 0) {
      evaluateCell(cell);
    } else {
      setStatus(graph, cell, 'waiting');
      stack.push({ cell, precedents, nextIndex: 0 });
    }
  }

  function resolveCell(root: Cell | undefined): void {
    visitCell(root);
    while (stack.length > 0) {
      const frame = stack[stack.length - 1];
      const precedent: Cell | undefined = frame.precedents[frame.nextIndex];
      if (!precedent) {
        stack.pop();
        evaluateCell(frame.cell);
      } else if (precedent.status === 'stale') {
        visitCell(precedent);
      } else if (precedent.status === 'resolved') {
        frame.nextIndex += 1;
      } else {
        stack.pop();
        blockers.set(frame.cell, precedent);
      }
    }
  }

  for (const column of graph) {
    if (column.unresolvedCount > 0) {
      column.cells.forEach(resolveCell);
    }
  }
  assignCycleErrors(blockers, assignValue);
  return changedRefs;
}
