import type { CellFormats } from '../../../types/sheet';
import { addDecimals, type Decimal } from '../../formula/decimal';
import { formatCellRef, type CellRange } from '../../formula/grid';
import { isCellError, isNumberValue } from '../values/cellValue';
import { getDisplayText, resolveFormat } from '../values/formatting';
import type { ValueGetter } from './content';
import { listPositions } from './ranges';

/** `count` is the number of cells that are not blank. A range with no numbers has only that. */
type RangeSummary = { sum?: string; average?: string; count: string };

const AVERAGE_DECIMAL_PLACES = 2;

/** As with SUM and AVERAGE, an error in the range is the result. */
export function summarizeRange(
  range: CellRange,
  cellFormats: CellFormats,
  getValue: ValueGetter,
): RangeSummary {
  const cellRefs = listPositions(range).map(formatCellRef);
  const values = cellRefs.map(getValue);
  const count = String(values.filter(value => value !== null).length);
  const error = values.find(isCellError);
  if (error) {
    return { sum: error.code, average: error.code, count };
  }
  const numbers = values.filter(isNumberValue);
  if (numbers.length === 0) {
    return { count };
  }
  const firstFormat = resolveFormat(
    numbers[0],
    cellFormats[cellRefs[values.indexOf(numbers[0])]],
  );
  // The first cell's decimal places would round the fractions of the other cells.
  const format = { ...firstFormat, decimalPlaces: undefined };
  const formatNumber = (number: Decimal): string =>
    getDisplayText({ kind: 'number', number, format });
  const sum = numbers.map(value => value.number).reduce(addDecimals);
  const average = sum
    .dividedBy(numbers.length)
    .toDecimalPlaces(sum.decimalPlaces() + AVERAGE_DECIMAL_PLACES);
  const isTime = format.type === 'time' || format.type === 'duration';
  return {
    sum: format.type === 'date' ? undefined : formatNumber(sum),
    average: formatNumber(isTime ? sum.dividedBy(numbers.length) : average),
    count,
  };
}
