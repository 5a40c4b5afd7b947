import { sum } from 'es-toolkit';
import { Decimal } from '../../formula/decimal';
import {
  formatCellRef,
  getColumnName,
  isSingleCell,
  type CellPosition,
  type CellRange,
} from '../../formula/grid';
import { isNumberValue, type NumberFormat } from '../values/cellValue';
import { getDisplayText, resolveFormat } from '../values/formatting';
import type { SheetContent, ValueGetter } from './content';
import { getLength, getTopLeft, listColumns, listRows } from './ranges';
import { findTable, trimRange } from './regions';

/** `number` is null for a cell that cannot be plotted. */
type ChartCell = {
  position: CellPosition;
  text: string;
  number: number | null;
  format: NumberFormat;
};

export type ChartData = {
  labels: string[];
  /** Each series has one point per label. */
  series: { name: string; points: ChartCell[] }[];
};

const MAX_AXIS_DIGIT_COUNT = 12;

function hasNumber(cell: ChartCell): boolean {
  return cell.number !== null;
}

function readChartCell(
  content: SheetContent,
  position: CellPosition,
  getValue: ValueGetter,
): ChartCell {
  const cellRef = formatCellRef(position);
  const value = getValue(cellRef);
  const format = resolveFormat(value, content.cellFormats[cellRef]);
  return {
    position,
    format,
    text: getDisplayText(value, content.cellFormats[cellRef]),
    number:
      isNumberValue(value) && format.type !== 'date'
        ? value.number.toNumber()
        : null,
  };
}

/**
 * Each column of numbers is a series, unless all the numbers are in one row. Leading text
 * or dates name the series and points. A single cell stands for its table.
 */
export function getChartData(
  content: SheetContent,
  selection: CellRange,
  getValue: ValueGetter,
): ChartData | undefined {
  const range = isSingleCell(selection)
    ? findTable(content.cells, getTopLeft(selection))
    : trimRange(content.cells, selection);
  if (!range) {
    return undefined;
  }
  const readLine = (line: CellPosition[]): ChartCell[] =>
    line.map(position => readChartCell(content, position, getValue));
  const rows = listRows(range).map(readLine);
  const isByRow =
    getLength(range, 'columnIndex') > 1 &&
    rows.filter(row => row.some(hasNumber)).length === 1;
  const lines = isByRow ? rows : listColumns(range).map(readLine);
  const numberLines = lines.filter(line => line.some(hasNumber));
  if (numberLines.length === 0) {
    return undefined;
  }
  const isPlotted = (_cell: ChartCell, index: number): boolean =>
    numberLines.some(line => hasNumber(line[index]));
  const getRowName = (cell: ChartCell): string =>
    String(cell.position.rowIndex + 1);
  const getLetter = (cell: ChartCell): string =>
    getColumnName(cell.position.columnIndex);
  const [getPointName, getSeriesName] = isByRow
    ? [getLetter, getRowName]
    : [getRowName, getLetter];
  const hasLabels = lines[0] !== numberLines[0];
  return {
    labels: lines[0]
      .filter(isPlotted)
      .map(cell => (hasLabels && cell.text) || getPointName(cell)),
    series: numberLines.map(line => ({
      name: (!hasNumber(line[0]) && line[0].text) || getSeriesName(line[0]),
      points: line.filter(isPlotted),
    })),
  };
}

/** Formats an axis value like the plotted cells, when their series share a type of format. */
export function formatChartValue({ series }: ChartData, value: number): string {
  const formats = series.map(({ points }) => points.find(hasNumber)?.format);
  const format = formats.every(other => other?.type === formats[0]?.type)
    ? formats[0]
    : undefined;
  return getDisplayText({
    kind: 'number',
    number: new Decimal(value).toSignificantDigits(MAX_AXIS_DIGIT_COUNT),
    format: {
      ...format,
      type: format?.type ?? 'number',
      decimalPlaces: undefined,
    },
  });
}

/** The text that a screen reader speaks for the chart. */
export function describeChart({ labels, series }: ChartData): string {
  return series
    .map(
      ({ name, points }) =>
        `${name}: ${points.map(({ text }, index) => `${labels[index]} ${text}`).join(', ')}`,
    )
    .join('. ');
}

/** Empty when a number is negative, because the others would then not be parts of a whole. */
export function listSlices(
  labels: string[],
  points: ChartCell[],
): { label: string; text: string; fraction: number }[] {
  const numbers = points.map(point => point.number ?? 0);
  const total = sum(numbers);
  return numbers.some(number => number < 0)
    ? []
    : points
        .map(({ text }, index) => ({
          label: labels[index],
          text,
          fraction: numbers[index] / total,
        }))
        .filter(slice => slice.fraction > 0);
}
