import { parseCellRef } from '../../../../src/domain/formula/grid';
import { fitCellText } from '../../../../src/domain/sheet/editing/cellText';
import {
  fitColumns,
  getTextWidth,
} from '../../../../src/domain/sheet/editing/columnWidths';
import { parseRange } from '../../../../src/domain/sheet/editing/ranges';
import { buildContent, createValueGetter } from '../../../support/sheetContent';

test.each([
  ['1200', '1200', 14],
  ['=2/3', '0.666667', 14],
  ['=1/3000000', '0.00000033', 12],
  ['1234567890', '1234567890', 11],
  ['2027/12/28', '2027/12/28', 12],
  ['123456789012', '###', 14],
  ['0.000000000123', '###', 14],
])(
  'in a column of 86 points, %s is shown as %s at size %d',
  (input, text, fontSize) => {
    const value = createValueGetter({ cells: { A1: input } })('A1');
    expect(fitCellText(value, undefined, 86)).toEqual({ text, fontSize });
  },
);

test.each([
  ['runs on over empty cells', { A1: 'Expenses for January' }, 172],
  ['stops at a filled cell', { A1: 'Expenses for January', B1: '1' }, 86],
])('long text %s', (_title, cells, expected) => {
  const content = buildContent(cells);
  expect(
    getTextWidth(content, parseCellRef('A1'), createValueGetter(content)),
  ).toBe(expected);
});

test('fitted column widths stay within their limits', () => {
  const content = buildContent({ A1: '1', B1: 'long '.repeat(100) });
  expect(
    fitColumns(content, parseRange('A:C'), createValueGetter(content))
      .columnWidths,
  ).toEqual({ A: 44, B: 280 });
});
