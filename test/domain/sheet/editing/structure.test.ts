import { parseRange } from '../../../../src/domain/sheet/editing/ranges';
import {
  deleteLines,
  insertLines,
} from '../../../../src/domain/sheet/editing/structure';
import { buildContent } from '../../../support/sheetContent';

test.each([
  ['=B2', '=B2'],
  ['=B3', '=B5'],
  ['=$B$3', '=$B$5'],
  ['=SUM(B2:B4)', '=SUM(B2:B6)'],
  ['=SUM(B3:B4)', '=SUM(B5:B6)'],
  ['=SUM(B2:B100)', '=SUM(B2:B100)'],
  ['=SUM(B:B)', '=SUM(B:B)'],
  ['=B100', '=#REF'],
  ['="B3" & b2', '="B3" & b2'],
  ['B3', 'B3'],
])('inserting rows 3:4 turns %s into %s', (input, expected) => {
  const { cells } = insertLines(
    buildContent({ A1: input }),
    parseRange('3:4'),
    'rowIndex',
  );
  expect(cells).toEqual({ A1: expected });
});

test.each([
  ['=B3', '=#REF'],
  ['=B5', '=B3'],
  ['=SUM(B2:B6)', '=SUM(B2:B4)'],
  ['=SUM(B4:B6)', '=SUM(B3:B4)'],
  ['=SUM(B1:B3)', '=SUM(B1:B2)'],
  ['=SUM(B3:B4)', '=SUM(#REF)'],
  ['=SUM(B:B)', '=SUM(B:B)'],
])('deleting rows 3:4 turns %s into %s', (input, expected) => {
  const { cells } = deleteLines(
    buildContent({ A1: input }),
    parseRange('3:4'),
    'rowIndex',
  );
  expect(cells).toEqual({ A1: expected });
});

test('deleting a column moves the later cells, formats and widths left', () => {
  const content = buildContent(
    { A1: 'deleted', B1: '2', C1: '=SUM(B:B)' },
    { cellFormats: { B1: { isBold: true } }, columnWidths: { A: 50, C: 120 } },
  );
  expect(deleteLines(content, parseRange('A1'), 'columnIndex')).toEqual({
    cells: { A1: '2', B1: '=SUM(A:A)' },
    cellFormats: { A1: { isBold: true } },
    columnWidths: { B: 120 },
    frozenRowCount: 0,
  });
});

test('an inserted row has the formats of the row that it displaces', () => {
  const content = buildContent(
    {},
    { cellFormats: { A2: { type: 'percent' } } },
  );
  expect(
    insertLines(content, parseRange('A2'), 'rowIndex').cellFormats,
  ).toEqual({
    A2: { type: 'percent' },
    A3: { type: 'percent' },
  });
});

test.each([
  ['A100', 'rowIndex'],
  ['Z1', 'columnIndex'],
])('an insert that would push %s off the grid is refused', (cellRef, axis) => {
  expect(() =>
    insertLines(buildContent({ [cellRef]: 'kept' }), parseRange('A1'), axis),
  ).toThrow('insertOutsideGrid');
});
