import type { CellRef } from '../../../types/sheet';
import { CellError } from '../values/cellError';
import { areValuesIdentical, type CellValue } from '../values/cellValue';
import type { EvaluationContext } from './context';
import {
  findUnresolvedPrecedent,
  markResolved,
  type Cell,
  type DependencyGraph,
} from './dependencyGraph';
import { evaluateFormula } from './evaluator';

/** For each cell that cannot be evaluated, its first precedent that cannot be either. */
type Blockers = Map<Cell, Cell>;

type AssignValue = (cell: Cell, value: CellValue) => void;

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
    for (const cell of chain) {
      cell.status = 'circular';
      assignValue(cell, error);
    }
  }
}

/**
 * Evaluates the stale cells, precedents first, and returns those whose value
 * changed. The depth-first search has its own stack, because a chain of
 * references can be 2,600 cells long.
 */
export function evaluateStaleCells(
  staleCells: Cell[],
  graph: DependencyGraph,
  context: EvaluationContext,
): CellRef[] {
  const changedRefs: CellRef[] = [];
  const blockers: Blockers = new Map();
  const stack: Cell[] = [];

  function assignValue(cell: Cell, value: CellValue): void {
    if (!areValuesIdentical(cell.value, value)) {
      cell.value = value;
      changedRefs.push(cell.cellRef);
    }
  }

  function resolveCell(root: Cell): void {
    let cell = root.status === 'stale' ? root : undefined;
    while (cell) {
      const { formula, constant } = cell;
      const precedent = formula && findUnresolvedPrecedent(graph, formula);
      if (!precedent) {
        assignValue(
          cell,
          formula ? evaluateFormula(formula, cell, context) : constant,
        );
        markResolved(graph, cell);
        cell = stack.pop();
      } else if (precedent.status === 'stale') {
        cell.status = 'waiting';
        stack.push(cell);
        cell = precedent;
      } else {
        cell.status = 'waiting';
        blockers.set(cell, precedent);
        cell = stack.pop();
      }
    }
  }

  staleCells.forEach(resolveCell);
  assignCycleErrors(blockers, assignValue);
  return changedRefs;
}
