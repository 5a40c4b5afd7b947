import {
  getColumnOffsets,
  getRevealingScroll,
  getTargetAt,
} from '../../../../src/domain/sheet/editing/gridGeometry';
import { parseRange } from '../../../../src/domain/sheet/editing/ranges';

const LAYOUT = {
  columnOffsets: getColumnOffsets({}, 1),
  frozenRowCount: 1,
  width: 300,
  height: 200,
};
const SCROLL = { x: 86, y: 380 };

test.each([
  ['a scrolled cell', { x: 50, y: 80 }, { rowIndex: 11, columnIndex: 1 }],
  ['the frozen row', { x: 50, y: 40 }, { rowIndex: 0, columnIndex: 1 }],
  ['a column header', { x: 50, y: 10 }, { rowIndex: -1, columnIndex: 1 }],
  ['a row header', { x: 10, y: 80 }, { rowIndex: 11, columnIndex: -1 }],
])('getTargetAt finds %s', (_title, point, expected) => {
  expect(getTargetAt(LAYOUT, SCROLL, point)).toEqual(expected);
});

test.each([
  ['B13', { x: 86, y: 380 }],
  ['B1', { x: 86, y: 380 }],
  ['B:B', { x: 86, y: 380 }],
  ['A2', { x: 0, y: 0 }],
  ['E16', { x: 172, y: 418 }],
  ['Z100', { x: 1978, y: 3610 }],
])('revealing %s scrolls to %j', (range, expected) => {
  expect(getRevealingScroll(LAYOUT, SCROLL, parseRange(range))).toEqual(
    expected,
  );
});

test('revealing a wholly visible cell keeps an unaligned scroll offset', () => {
  expect(
    getRevealingScroll(LAYOUT, { x: 44, y: 28 }, parseRange('D6')),
  ).toEqual({ x: 44, y: 28 });
});
