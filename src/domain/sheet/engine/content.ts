import {
  formatCellRef,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { parseFormula } from '../../formula/parser';
import { MAX_CELL_LENGTH } from '../limits';
import { CellError, type ErrorCause } from '../values/cellError';
import type { CellValue } from '../values/cellValue';
import { isFormula, parseTypedInput } from '../values/input';
import {
  applyResizes,
  createTemplate,
  matchTemplate,
  type Template,
} from './template';

/** `ranges` has the cells of each reference in the template. */
export type Formula = { template: Template; ranges: CellRange[] };

/** `constant` is the value of a cell that has no formula to evaluate. */
export type CellContent = { formula: Formula | undefined; constant: CellValue };

type ContentParser = (input: string, position: CellPosition) => CellContent;

function createFormulaContent(
  template: Template,
  ranges: CellRange[],
): CellContent {
  applyResizes(template, ranges);
  return { formula: { template, ranges }, constant: null };
}

function createErrorContent(
  cause: ErrorCause,
  position: CellPosition,
): CellContent {
  return {
    formula: undefined,
    constant: new CellError(cause, { cellRef: formatCellRef(position) }),
  };
}

/** The parser remembers the latest template of each column, and reuses it where it matches. */
export function createContentParser(): ContentParser {
  const templatesByColumn = new Map<number, Template>();

  return (input, position) => {
    if (!isFormula(input)) {
      return { formula: undefined, constant: parseTypedInput(input) };
    }
    if (input.length > MAX_CELL_LENGTH) {
      return createErrorContent('tooLong', position);
    }
    const latestTemplate = templatesByColumn.get(position.columnIndex);
    const matchedRanges =
      latestTemplate && matchTemplate(latestTemplate, input);
    if (matchedRanges) {
      return createFormulaContent(latestTemplate, matchedRanges);
    }
    const parsed = parseFormula(input);
    if (parsed.failure) {
      return createErrorContent(parsed.failure, position);
    }
    const template = createTemplate(input, parsed);
    templatesByColumn.set(position.columnIndex, template);
    return createFormulaContent(
      template,
      parsed.references.map(({ range }) => range),
    );
  };
}
