import { range } from 'es-toolkit';
import {
  COLUMN_COUNT,
  formatCellRef,
  ROW_COUNT,
  type CellPosition,
} from '../../formula/grid';
import type { CellRef } from '../../../types/sheet';
import type { CellValue } from '../values/cellValue';
import type { CellContent, Formula } from './content';

export type Cell = CellPosition & {
  cellRef: CellRef;
  content: CellContent;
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

const BLANK_CONTENT: CellContent = { formula: undefined, constant: null };

export function createDependencyGraph(): DependencyGraph {
  return range(COLUMN_COUNT).map(() => ({
    cells: new Array<Cell | undefined>(ROW_COUNT).fill(undefined),
    rangeDependents: [],
    unresolvedCount: 0,
  }));
}

export function getOrCreateCell(
  graph: DependencyGraph,
  position: CellPosition,
): Cell {
  const { rowIndex, columnIndex } = position;
  return (graph[columnIndex].cells[rowIndex] ??= {
    rowIndex,
    columnIndex,
    cellRef: formatCellRef(position),
    content: BLANK_CONTENT,
    value: null,
    status: 'resolved',
    dependents: [],
  });
}

export function listCells(graph: DependencyGraph): Cell[] {
  return graph.flatMap(({ cells }) => cells.filter(cell => cell !== undefined));
}

export function setStatus(
  graph: DependencyGraph,
  cell: Cell,
  status: Cell['status'],
): void {
  const column = graph[cell.columnIndex];
  if (cell.status === 'resolved') {
    column.unresolvedCount += 1;
  }
  if (status === 'resolved') {
    column.unresolvedCount -= 1;
  }
  cell.status = status;
}

function addEdges(graph: DependencyGraph, cell: Cell, formula: Formula): void {
  formula.positions.forEach(position =>
    getOrCreateCell(graph, position).dependents.push(cell),
  );
  formula.ranges.forEach(({ top, left, bottom, right }) => {
    const entry = { top, bottom, cell };
    for (let columnIndex = left; columnIndex <= right; columnIndex += 1) {
      graph[columnIndex].rangeDependents.push(entry);
    }
  });
}

function removeEdges(
  graph: DependencyGraph,
  cell: Cell,
  formula: Formula,
): void {
  for (const position of formula.positions) {
    const { dependents } = getOrCreateCell(graph, position);
    dependents.splice(dependents.indexOf(cell), 1);
  }
  const columns = new Set(
    formula.ranges.flatMap(({ left, right }) => graph.slice(left, right + 1)),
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
  content: CellContent,
): void {
  if (cell.content.formula) {
    removeEdges(graph, cell, cell.content.formula);
  }
  cell.content = content;
  if (content.formula) {
    addEdges(graph, cell, content.formula);
  }
}

/** `roots` and every cell that depends on one of them, directly or not. */
export function collectDependents(
  graph: DependencyGraph,
  roots: Cell[],
): Set<Cell> {
  const found = new Set(roots);
  const addCell = (cell: Cell): unknown => found.add(cell);
  // An entry is dropped once it matches, so that the other cells of its column skip it.
  const unmatched = graph.map(column => column.rangeDependents);
  // Set.forEach also visits the cells that are added meanwhile.
  found.forEach(({ rowIndex, columnIndex, dependents }) => {
    dependents.forEach(addCell);
    if (unmatched[columnIndex].length > 0) {
      unmatched[columnIndex] = unmatched[columnIndex].filter(
        ({ top, bottom, cell }) => {
          const isMatch = top <= rowIndex && rowIndex <= bottom;
          if (isMatch) {
            addCell(cell);
          }
          return !isMatch;
        },
      );
    }
  });
  return found;
}

/** The precedents of `formula` whose status is not `resolved`, in a fixed order. */
export function listUnresolvedPrecedents(
  graph: DependencyGraph,
  { positions, ranges }: Formula,
): Cell[] {
  const precedents: Cell[] = [];
  const addIfUnresolved = (cell: Cell | undefined): void => {
    if (cell && cell.status !== 'resolved') {
      precedents.push(cell);
    }
  };
  positions.forEach(({ rowIndex, columnIndex }) =>
    addIfUnresolved(graph[columnIndex].cells[rowIndex]),
  );
  ranges.forEach(({ top, left, bottom, right }) => {
    for (let columnIndex = left; columnIndex <= right; columnIndex += 1) {
      const { cells, unresolvedCount } = graph[columnIndex];
      if (unresolvedCount > 0) {
        cells.slice(top, bottom + 1).forEach(addIfUnresolved);
      }
    }
  });
  return precedents;
}
