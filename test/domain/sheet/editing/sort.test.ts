import {
  formatRange,
  parseRange,
} from '../../../../src/domain/sheet/editing/ranges';
import {
  detectHeader,
  getSortRange,
  sortRows,
} from '../../../../src/domain/sheet/editing/sort';
import { buildContent, createValueGetter } from '../../../support/sheetContent';

const TABLE = {
  A1: 'Item',
  B1: 'Price',
  A2: 'Pen',
  B2: '300',
  A3: 'Ink',
  B3: '20',
  A4: 'Total',
  B4: '=SUM(B2:B3)',
};

function sortCells(cells, range, options = {}) {
  const content = buildContent(cells);
  return sortRows(
    content,
    parseRange(range),
    { columnIndex: 0, ...options },
    createValueGetter(content),
  ).cells;
}

test('numbers sort by value and before text', () => {
  expect(sortCells({ A1: 'pen', A2: '10', A3: '9' }, 'A1:A3')).toEqual({
    A1: '9',
    A2: '10',
    A3: 'pen',
  });
});

test.each([
  ['Éclair', 'Fig'],
  ['アイス', 'りんご'],
])('%s sorts before %s', (earlier, later) => {
  expect(sortCells({ A1: later, A2: earlier }, 'A1:A2').A1).toBe(earlier);
});

test('blanks stay last in descending order', () => {
  expect(
    sortCells({ A2: '1', A3: '2' }, 'A1:A3', { isDescending: true }),
  ).toEqual({ A1: '2', A2: '1' });
});

test('a formula follows its row', () => {
  expect(
    sortCells({ A1: '2', B1: '=A1*10', A2: '1', B2: '=A2*20' }, 'A1:B2'),
  ).toEqual({
    A1: '1',
    B1: '=A1*20',
    A2: '2',
    B2: '=A2*10',
  });
});

test('a header stays on top', () => {
  expect(sortCells(TABLE, 'A1:B3', { hasHeader: true })).toMatchObject({
    A1: 'Item',
    A2: 'Ink',
    A3: 'Pen',
  });
});

test.each([
  ['B2', 'A1:B3'],
  ['C2', 'A1:B3'],
  ['B:B', 'A1:B3'],
  ['B2:B3', 'A2:B3'],
  ['A2:C9', 'A2:B4'],
])('selecting %s in a table with totals sorts %s', (selection, expected) => {
  expect(formatRange(getSortRange(TABLE, parseRange(selection)))).toBe(
    expected,
  );
});

test.each([
  ['A1:B3', true],
  ['A2:B3', false],
])('detectHeader for %s returns %s', (range, expected) => {
  const content = buildContent(TABLE);
  expect(
    detectHeader(content, parseRange(range), createValueGetter(content)),
  ).toBe(expected);
});
