import { parseCellRef } from '../../../../src/domain/formula/grid';
import {
  addTotals,
  suggestSumRange,
} from '../../../../src/domain/sheet/editing/autoSum';
import {
  formatRange,
  parseRange,
} from '../../../../src/domain/sheet/editing/ranges';
import { summarizeRange } from '../../../../src/domain/sheet/editing/summary';
import { buildContent, createValueGetter } from '../../../support/sheetContent';

const content = buildContent({
  A1: 'Pen',
  B1: '1',
  C1: '2',
  A2: 'Ink',
  B2: '3',
  C2: '4',
});
const getValue = createValueGetter(content);

test.each([
  ['B3', 'B1:B2'],
  ['B5', 'B1:B2'],
  ['D1', 'B1:C1'],
])('AutoSum in %s suggests %s', (cellRef, expected) => {
  expect(formatRange(suggestSumRange(parseCellRef(cellRef), getValue))).toBe(
    expected,
  );
});

test.each([
  ['A1:C2', { B3: '=SUM(B1:B2)', C3: '=SUM(C1:C2)' }],
  ['B1:C1', { D1: '=SUM(B1:C1)' }],
])('AutoSum of %s adds %j', (range, expected) => {
  expect(addTotals(content, parseRange(range), getValue).cells).toEqual({
    ...content.cells,
    ...expected,
  });
});

test('AutoSum refuses to overwrite a cell', () => {
  expect(() => addTotals(content, parseRange('A1:B1'), getValue)).toThrow(
    'nothingToSum',
  );
});

test.each([
  [
    { A1: '0.1', A2: '0.2' },
    { sum: '0.3', average: '0.15', count: '2' },
  ],
  [
    { A1: '1', A2: '1', A3: '2' },
    { sum: '4', average: '1.33', count: '3' },
  ],
  [
    { A1: 'Price', A2: '¥1,520', A3: '¥1,980' },
    { sum: '¥3,500', average: '¥1,750', count: '3' },
  ],
  [
    { A1: '20:00', A2: '10:30' },
    { sum: '30:30', average: '15:15', count: '2' },
  ],
  [
    { A1: '1', A2: '=1/0' },
    { sum: '#DIV/0', average: '#DIV/0', count: '2' },
  ],
  [{ A1: 'Pen' }, { count: '1' }],
])('the summary of %j is %j', (cells, expected) => {
  expect(
    summarizeRange(parseRange('A:A'), {}, createValueGetter({ cells })),
  ).toEqual(expected);
});
