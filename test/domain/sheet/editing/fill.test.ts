import {
  fillCells,
  getFillRange,
} from '../../../../src/domain/sheet/editing/fill';
import {
  formatRange,
  parseRange,
} from '../../../../src/domain/sheet/editing/ranges';
import { buildContent } from '../../../support/sheetContent';

test.each([
  [{ A1: '=B1*$C$1' }, '=B4*$C$1'],
  [{ A1: '=SUM(B1:B100)' }, '=SUM(B4:B103)'],
  [{ A1: '5' }, '5'],
  [{ A1: '1', A2: '2' }, '4'],
  [{ A1: '0.1', A2: '0.2' }, '0.4'],
  [{ A1: '1', A2: '1.25' }, '1.75'],
  [{ A1: '¥500', A2: '¥1,000' }, '¥2,000'],
  [{ A1: '5%', A2: '10%' }, '20%'],
  [{ A1: '9:00', A2: '9:20' }, '10:00'],
  [{ A1: '2027/1/30' }, '2027/2/2'],
  [{ A1: '2027/1/4', A2: '2027/1/11' }, '2027/1/25'],
  [{ A1: '2027-01-15', A2: '2027-02-15' }, '2027-04-15'],
  [{ A1: '2027/2/28', A2: '2027/3/31' }, '2027/5/31'],
  [{ A1: '1', A2: '2', A3: '9' }, '1'],
  [{ A1: 'on', A2: 'off' }, 'off'],
  [{ A1: '=B1', A2: '1', A3: '2', A4: '3' }, '=B4'],
])('filling %j down to A4 gives %s', (cells, expected) => {
  expect(
    fillCells(buildContent(cells), parseRange('A1:A4'), 'rowIndex').cells.A4,
  ).toBe(expected);
});

test('filling right shifts column references', () => {
  const { cells } = fillCells(
    buildContent({ A3: '=SUM(A1:A2)' }),
    parseRange('A3:B3'),
    'columnIndex',
  );
  expect(cells.B3).toBe('=SUM(B1:B2)');
});

test('a column that starts with an empty cell is left alone', () => {
  expect(
    fillCells(buildContent({ A2: 'kept' }), parseRange('A1:A3'), 'rowIndex')
      .cells,
  ).toEqual({ A2: 'kept' });
});

test.each([
  [
    'the end of the adjacent column',
    { A1: '1', A2: '2', A3: '3', B1: '=A1' },
    'B1:B3',
  ],
  [
    'the row before the totals',
    { A1: '1', A2: '2', A3: '=SUM(A1:A2)', B1: '=A1' },
    'B1:B2',
  ],
  [
    'the next filled cell',
    { A1: '1', A2: '2', A3: '3', B1: '=A1', B3: 'kept' },
    'B1:B2',
  ],
])('one cell fills down as far as %s', (_title, cells, expected) => {
  expect(formatRange(getFillRange(cells, parseRange('B1'), 'rowIndex'))).toBe(
    expected,
  );
});

test('one cell with no adjacent data has nothing to fill', () => {
  expect(
    getFillRange({ B1: '1' }, parseRange('B1'), 'rowIndex'),
  ).toBeUndefined();
});
