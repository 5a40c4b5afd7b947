import type { CellRef } from '../../../types/sheet';
import type { AstNode, CallNode } from '../../formula/ast';
import {
  COLUMN_COUNT,
  createRange,
  ROW_COUNT,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { parseFormula } from '../../formula/parser';
import { MAX_CELL_LENGTH } from '../limits';
import { CellError } from '../values/cellError';
import type { CellValue } from '../values/cellValue';
import { isFormula, parseTypedInput } from '../values/input';

/** A parsed formula with everything that it reads. */
export type Formula = {
  ast: AstNode;
  positions: CellPosition[];
  ranges: CellRange[];
  readsToday: boolean;
};

/** `constant` is the value of a cell that has no formula to evaluate. */
export type CellContent = { formula: Formula | undefined; constant: CellValue };

function getNodeRange(node: AstNode | undefined): CellRange | undefined {
  if (node?.type === 'cell') {
    return createRange(node.position);
  }
  return node?.type === 'range' ? node.range : undefined;
}

/**
 * Excel gives the third argument of SUMIF and AVERAGEIF the size of the first.
 * It is resized before evaluation so that the added cells become precedents.
 */
function resizeSourceRange({ args }: CallNode): void {
  const tested = getNodeRange(args[0]);
  const source = args[2]?.type === 'omitted' ? tested : getNodeRange(args[2]);
  if (tested && source) {
    const bottom = Math.min(
      source.top + tested.bottom - tested.top,
      ROW_COUNT - 1,
    );
    const right = Math.min(
      source.left + tested.right - tested.left,
      COLUMN_COUNT - 1,
    );
    args[2] = { type: 'range', range: { ...source, bottom, right } };
  }
}

function collectPrecedents(node: AstNode, formula: Formula): void {
  switch (node.type) {
    case 'cell':
      formula.positions.push(node.position);
      break;
    case 'range':
      formula.ranges.push(node.range);
      break;
    case 'sign':
    case 'percent':
      collectPrecedents(node.operand, formula);
      break;
    case 'operation':
      collectPrecedents(node.first, formula);
      node.steps.forEach(step => collectPrecedents(step.operand, formula));
      break;
    case 'call':
      if (node.name === 'SUMIF' || node.name === 'AVERAGEIF') {
        resizeSourceRange(node);
      }
      formula.readsToday ||= node.name === 'TODAY';
      node.args.forEach(argument => collectPrecedents(argument, formula));
      break;
  }
}

export function parseContent(cellRef: CellRef, input: string): CellContent {
  if (!isFormula(input)) {
    return { formula: undefined, constant: parseTypedInput(input) };
  }
  if (input.length > MAX_CELL_LENGTH) {
    return {
      formula: undefined,
      constant: new CellError('tooLong', { cellRef }),
    };
  }
  const { ast, failure } = parseFormula(input);
  if (!ast) {
    return {
      formula: undefined,
      constant: new CellError(failure, { cellRef }),
    };
  }
  const formula: Formula = {
    ast,
    positions: [],
    ranges: [],
    readsToday: false,
  };
  collectPrecedents(ast, formula);
  return { formula, constant: null };
}
