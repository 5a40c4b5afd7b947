import type { AstNode, CallNode } from '../../formula/ast';
import { COLUMN_COUNT, ROW_COUNT, type CellRange } from '../../formula/grid';
import type { ParsedFormula } from '../../formula/parser';
import { parseReferencedRange } from '../../formula/reference';
import { readReference } from '../../formula/tokenizer';

/** What formulas that differ only in their references have in common. A filled column is parsed once. */
export type Template = {
  ast: AstNode;
  /** The source before, between and after the references. */
  fragments: string[];
  readsToday: boolean;
  /** Reference indexes: Excel gives the third argument of SUMIF and AVERAGEIF the size of the first. */
  resizes: { sourceIndex: number; testedIndex: number }[];
};

/** Recurses in loops: Hermes allows few nested calls through native callbacks such as forEach. */
function collectCalls(node: AstNode, calls: CallNode[]): CallNode[] {
  if (node.type === 'operation') {
    collectCalls(node.first, calls);
    for (const { operand } of node.steps) {
      collectCalls(operand, calls);
    }
  } else if (node.type === 'call') {
    calls.push(node);
    for (const argument of node.args) {
      collectCalls(argument, calls);
    }
  } else if (node.type === 'sign' || node.type === 'percent') {
    collectCalls(node.operand, calls);
  }
  return calls;
}

export function createTemplate(
  source: string,
  { ast, references }: ParsedFormula,
): Template {
  const template: Template = {
    ast,
    fragments: [],
    readsToday: false,
    resizes: [],
  };
  let offset = 0;
  for (const { start, end } of references) {
    template.fragments.push(source.slice(offset, start));
    offset = end;
  }
  template.fragments.push(source.slice(offset));
  for (const { name, args } of collectCalls(ast, [])) {
    template.readsToday ||= name === 'TODAY';
    if (
      (name === 'SUMIF' || name === 'AVERAGEIF') &&
      args[0]?.type === 'reference' &&
      args[2]?.type === 'reference'
    ) {
      template.resizes.push({
        sourceIndex: args[2].index,
        testedIndex: args[0].index,
      });
    }
  }
  return template;
}

/** The ranges of the references in `source`, or undefined when anything else differs from `template`. */
export function matchTemplate(
  { fragments }: Template,
  source: string,
): CellRange[] | undefined {
  if (!source.startsWith(fragments[0])) {
    return undefined;
  }
  const ranges: CellRange[] = [];
  let offset = fragments[0].length;
  for (let index = 1; index < fragments.length; index += 1) {
    const text = readReference(source, offset);
    const range =
      text &&
      source.startsWith(fragments[index], offset + text.length) &&
      parseReferencedRange(text);
    if (!range) {
      return undefined;
    }
    ranges.push(range);
    offset += text.length + fragments[index].length;
  }
  return offset === source.length ? ranges : undefined;
}

/** Changes `ranges` in place, before evaluation, so that the added cells become precedents. */
export function applyResizes({ resizes }: Template, ranges: CellRange[]): void {
  for (const { sourceIndex, testedIndex } of resizes) {
    const source = ranges[sourceIndex];
    const { top, left, bottom, right } = ranges[testedIndex];
    source.bottom = Math.min(source.top + bottom - top, ROW_COUNT - 1);
    source.right = Math.min(source.left + right - left, COLUMN_COUNT - 1);
  }
}
