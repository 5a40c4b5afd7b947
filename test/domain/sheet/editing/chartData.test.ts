import {
  getChartData,
  listSlices,
} from '../../../../src/domain/sheet/editing/chartData';
import { parseRange } from '../../../../src/domain/sheet/editing/ranges';
import { buildContent, createValueGetter } from '../../../support/sheetContent';

function buildChart(cells, range) {
  return getChartData(
    buildContent(cells),
    parseRange(range),
    createValueGetter({ cells }),
  );
}

test('one cell charts its table without the row of totals', () => {
  const cells = {
    A1: 'Item',
    B1: 'Price',
    A2: 'Pen',
    B2: '3',
    A3: 'Ink',
    B3: '2',
    B4: '=SUM(B2:B3)',
  };
  expect(buildChart(cells, 'A1')).toMatchObject({
    labels: ['Pen', 'Ink'],
    series: [{ name: 'Price', points: [{ number: 3 }, { number: 2 }] }],
  });
});

test('an empty cell to the left of a table charts it with its labels', () => {
  expect(
    buildChart({ B1: 'Pen', C1: '3', B2: 'Ink', C2: '2' }, 'A1').labels,
  ).toEqual(['Pen', 'Ink']);
});

test('one row of numbers is one series', () => {
  expect(
    buildChart(
      { B1: 'Jan', C1: 'Feb', A2: 'Sales', B2: '3', C2: '4' },
      'A1:C2',
    ),
  ).toMatchObject({
    labels: ['Jan', 'Feb'],
    series: [{ name: 'Sales', points: [{ number: 3 }, { number: 4 }] }],
  });
});

test('dates label the points', () => {
  const { labels } = buildChart(
    { A1: '2027/1/4', B1: '3', A2: '2027/1/5', B2: '4' },
    'A:B',
  );
  expect(labels).toEqual(['2027/1/4', '2027/1/5']);
});

test('row numbers label the points of bare numbers', () => {
  expect(buildChart({ B4: '3', B5: '4' }, 'B4:B5').labels).toEqual(['4', '5']);
});

test('text alone has no chart', () => {
  expect(buildChart({ A1: 'Pen' }, 'A1:B2')).toBeUndefined();
});

test.each([
  [
    [3, 0, 1],
    [0.75, 0.25],
  ],
  [[3, -1], []],
  [[0, 0], []],
])('the pie of %j has the fractions %j', (numbers, expected) => {
  const slices = listSlices(
    [],
    numbers.map(number => ({ number })),
  );
  expect(slices.map(slice => slice.fraction)).toEqual(expected);
});
