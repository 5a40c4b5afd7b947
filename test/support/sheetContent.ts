import { EMPTY_CONTENT } from '../../src/domain/sheet/editing/content';
import { createSheetEngine } from '../../src/domain/sheet/engine/sheetEngine';

export function buildContent(cells = {}, overrides = {}) {
  return { ...EMPTY_CONTENT, cells, ...overrides };
}

export function createValueGetter({ cells }) {
  return createSheetEngine(cells, { getNowMs: () => 0 }).getValue;
}
