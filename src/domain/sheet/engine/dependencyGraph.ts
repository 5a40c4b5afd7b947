import { partition, range } from 'es-toolkit';
import type { CellRef } from '../../../types/sheet';
import {
  COLUMN_COUNT,
  formatCellRef,
  isSingleCell,
  ROW_COUNT,
  type CellPosition,
} from '../../formula/grid';
import type { CellValue } from '../values/cellValue';
import type { CellContent, Formula } from './content';

export type Cell = CellPosition &
  CellContent & {
    cellRef: CellRef;
    value: CellValue;
    /**
     * A `stale` cell awaits recalculation, and a `waiting` one awaits its
     * precedents. A `circular` cell is in a cycle or depends on one.
     */
    status: 'resolved' | 'stale' | 'waiting' | 'circular';
    /** The formulas that name this cell. Those that read it through a range are in its column. */
    dependents: Cell[];
  };

type Column = {
  cells: (Cell | undefined)[];
  /** A range is one entry per column, whatever its height. */
  rangeDependents: { top: number; bottom: number; cell: Cell }[];
  unresolvedCount: number;
};

export type DependencyGraph = Column[];

const CELL_REFS = range(COLUMN_COUNT).map(columnIndex =>
  range(ROW_COUNT).map(rowIndex => formatCellRef({ rowIndex, columnIndex })),
);

export function createDependencyGraph(): DependencyGraph {
  return range(COLUMN_COUNT).map(() => ({
    cells: new Array<Cell | undefined>(ROW_COUNT).fill(undefined),
    rangeDependents: [],
    unresolvedCount: 0,
  }));
}

export function getOrCreateCell(
  graph: DependencyGraph,
  rowIndex: number,
  columnIndex: number,
): Cell {
  return (graph[columnIndex].cells[rowIndex] ??= {
    rowIndex,
    columnIndex,
    cellRef: CELL_REFS[columnIndex][rowIndex],
    formula: undefined,
    constant: null,
    value: null,
    status: 'resolved',
    dependents: [],
  });
}

export function listCells(graph: DependencyGraph): Cell[] {
  return graph.flatMap(({ cells }) => cells.filter(cell => cell !== undefined));
}

export function markStale(graph: DependencyGraph, cell: Cell): void {
  if (cell.status === 'resolved') {
    graph[cell.columnIndex].unresolvedCount += 1;
  }
  cell.status = 'stale';
}

export function markResolved(graph: DependencyGraph, cell: Cell): void {
  graph[cell.columnIndex].unresolvedCount -= 1;
  cell.status = 'resolved';
}

function addEdges(
  graph: DependencyGraph,
  cell: Cell,
  { ranges }: Formula,
): void {
  for (let index = 0; index < ranges.length; index += 1) {
    const { top, left, bottom, right } = ranges[index];
    if (isSingleCell(ranges[index])) {
      getOrCreateCell(graph, top, left).dependents.push(cell);
    } else {
      const entry = { top, bottom, cell };
      for (let columnIndex = left; columnIndex <= right; columnIndex += 1) {
        graph[columnIndex].rangeDependents.push(entry);
      }
    }
  }
}

function removeEdges(
  graph: DependencyGraph,
  cell: Cell,
  { ranges }: Formula,
): void {
  const [singleCells, largerRanges] = partition(ranges, isSingleCell);
  for (const { top, left } of singleCells) {
    const { dependents } = getOrCreateCell(graph, top, left);
    dependents.splice(dependents.indexOf(cell), 1);
  }
  const columns = new Set(
    largerRanges.flatMap(({ left, right }) => graph.slice(left, right + 1)),
  );
  for (const column of columns) {
    column.rangeDependents = column.rangeDependents.filter(
      entry => entry.cell !== cell,
    );
  }
}

export function setContent(
  graph: DependencyGraph,
  cell: Cell,
  { formula, constant }: CellContent,
): void {
  if (cell.formula) {
    removeEdges(graph, cell, cell.formula);
  }
  cell.formula = formula;
  cell.constant = constant;
  if (formula) {
    addEdges(graph, cell, formula);
  }
}

/** `roots` and every cell that depends on one of them, directly or not. */
export function collectDependents(
  graph: DependencyGraph,
  roots: Cell[],
): Cell[] {
  const cells: Cell[] = [];
  // On Hermes, flags are faster than a Set.
  const collectedFlags = new Uint8Array(COLUMN_COUNT * ROW_COUNT);
  // A range is dropped once it matches, so that the other cells of its column skip it.
  const unmatchedRanges = graph.map(column => column.rangeDependents);

  function addCell(cell: Cell): void {
    const flagIndex = cell.columnIndex * ROW_COUNT + cell.rowIndex;
    if (!collectedFlags[flagIndex]) {
      collectedFlags[flagIndex] = 1;
      cells.push(cell);
    }
  }

  function addRangeDependents({ rowIndex, columnIndex }: Cell): void {
    const [matched, unmatched] = partition(
      unmatchedRanges[columnIndex],
      ({ top, bottom }) => top <= rowIndex && rowIndex <= bottom,
    );
    matched.forEach(({ cell }) => addCell(cell));
    unmatchedRanges[columnIndex] = unmatched;
  }

  roots.forEach(addCell);
  // The loop also visits the cells that it appends.
  for (const cell of cells) {
    for (const dependent of cell.dependents) {
      addCell(dependent);
    }
    if (unmatchedRanges[cell.columnIndex].length > 0) {
      addRangeDependents(cell);
    }
  }
  return cells;
}

/** The first precedent of `formula` whose status is not `resolved`. */
export function findUnresolvedPrecedent(
  graph: DependencyGraph,
  { ranges }: Formula,
): Cell | undefined {
  for (let index = 0; index < ranges.length; index += 1) {
    const { top, left, bottom, right } = ranges[index];
    for (let columnIndex = left; columnIndex <= right; columnIndex += 1) {
      const { cells, unresolvedCount } = graph[columnIndex];
      if (unresolvedCount === 0) {
        continue;
      }
      for (let rowIndex = top; rowIndex <= bottom; rowIndex += 1) {
        const cell = cells[rowIndex];
        if (cell && cell.status !== 'resolved') {
          return cell;
        }
      }
    }
  }
  return undefined;
}
