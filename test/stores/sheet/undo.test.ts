import { range as listIndexes } from 'es-toolkit';
import fc from 'fast-check';
import { createRange, formatCellRef } from '../../../src/domain/formula/grid';
import { addTotals } from '../../../src/domain/sheet/editing/autoSum';
import {
  createClip,
  moveCells,
  pasteClip,
} from '../../../src/domain/sheet/editing/clipboard';
import { fitColumns } from '../../../src/domain/sheet/editing/columnWidths';
import { writeInput } from '../../../src/domain/sheet/editing/content';
import { fillCells } from '../../../src/domain/sheet/editing/fill';
import { formatCells } from '../../../src/domain/sheet/editing/formats';
import {
  GRID_RANGE,
  listPositions,
} from '../../../src/domain/sheet/editing/ranges';
import { sortRows } from '../../../src/domain/sheet/editing/sort';
import {
  deleteLines,
  insertLines,
} from '../../../src/domain/sheet/editing/structure';
import { getDisplayText } from '../../../src/domain/sheet/values/formatting';
import { createDocumentStore } from '../../../src/stores/sheet/documentStore';
import { buildContent, createValueGetter } from '../../support/sheetContent';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };

const CELLS = {
  A1: '3',
  A2: '1',
  A3: '=SUM(A1:A2)',
  B1: '=A1*$A$2',
  B2: 'pen',
  C3: '=B1/A3',
};

const EDITS = {
  type:
    ({ input }) =>
    (content, range) =>
      writeInput(content, listPositions(range), input),
  copy:
    ({ source }) =>
    (content, range, getValue) =>
      pasteClip(content, range, createClip(content, source, getValue)),
  cut:
    ({ source }) =>
    (content, range) =>
      moveCells(content, range, source),
  fill:
    ({ axis }) =>
    (content, range) =>
      fillCells(content, range, axis),
  insert:
    ({ axis }) =>
    (content, range) =>
      insertLines(content, range, axis),
  delete:
    ({ axis }) =>
    (content, range) =>
      deleteLines(content, range, axis),
  sort: () => (content, range, getValue) =>
    sortRows(content, range, { columnIndex: range.left }, getValue),
  format: () => (content, range) =>
    formatCells(content, range, { type: 'percent' }),
  freeze: () => content => ({ ...content, frozenRowCount: 1 }),
  autoSum: () => addTotals,
  fitWidth: () => fitColumns,
};

const positionArbitrary = fc.record({
  rowIndex: fc.nat(4),
  columnIndex: fc.nat(3),
});
const rangeArbitrary = fc
  .tuple(positionArbitrary, positionArbitrary)
  .map(corners => createRange(...corners));
const stepsArbitrary = fc.array(
  fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    selection: rangeArbitrary,
    source: rangeArbitrary,
    axis: fc.constantFrom('rowIndex', 'columnIndex'),
    input: fc.constantFrom('', '7', 'ink', '2027/1/8', '=A1+B2', '=SUM(A:B)'),
  }),
  { minLength: 1, maxLength: 10 },
);

function createStore() {
  return createDocumentStore(buildContent({ ...CELLS }), {
    getWallTimeMs: () => 0,
  });
}

function applySteps(steps) {
  const store = createStore();
  for (const step of steps) {
    store.selection.setState(step.selection);
    store.applyEdit(EDITS[step.editName](step));
  }
  return store;
}

function listShownTexts(getValue) {
  return listPositions(GRID_RANGE).map(position =>
    getDisplayText(getValue(formatCellRef(position))),
  );
}

function assertForAnySteps(checkSteps) {
  fc.assert(fc.property(stepsArbitrary, checkSteps), PROPERTY_OPTIONS);
}

test('undoing any edits restores the content', () => {
  assertForAnySteps(steps => {
    const store = applySteps(steps);
    steps.forEach(() => store.stepHistory('undo'));
    expect(store.getContent()).toEqual({
      cells: CELLS,
      cellFormats: {},
      columnWidths: {},
      frozenRowCount: 0,
    });
  });
});

test('after an undo the values equal those of a fresh engine', () => {
  assertForAnySteps(steps => {
    const store = applySteps(steps);
    store.stepHistory('undo');
    expect(listShownTexts(store.getValue)).toEqual(
      listShownTexts(createValueGetter(store.getContent())),
    );
  });
});

test('redoing any undone edits restores their result', () => {
  assertForAnySteps(steps => {
    const store = applySteps(steps);
    const expected = store.getContent();
    steps.forEach(() => store.stepHistory('undo'));
    steps.forEach(() => store.stepHistory('redo'));
    expect(store.getContent()).toEqual(expected);
  });
});

test('undo goes back 100 steps', () => {
  const store = createStore();
  const numbers = listIndexes(1, 106);
  numbers.forEach(number =>
    store.applyEdit(EDITS.type({ input: String(number) })),
  );
  numbers.forEach(() => store.stepHistory('undo'));
  expect(store.getContent().cells.A1).toBe('5');
});

test('an edit that changes nothing is not an undo step', () => {
  const store = createStore();
  store.applyEdit(EDITS.type({ input: '3' }));
  expect(store.history.getState().undo).toEqual([]);
});
