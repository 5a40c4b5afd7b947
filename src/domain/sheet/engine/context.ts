import type { CellRange } from '../../formula/grid';
import type { Aggregate, Reducer } from '../values/aggregate';
import { CellError } from '../values/cellError';
import type { CellValue } from '../values/cellValue';

/** How many range and array elements one formula may process. It keeps any formula from hanging the app. */
const MAX_ELEMENT_COUNT = 100_000;

export type EvaluationContext = {
  getValue(rowIndex: number, columnIndex: number): CellValue;
  aggregateRange(range: CellRange, reduce: Reducer): Aggregate;
  todaySerial: number;
  /** The cells of each reference in the current formula. */
  ranges: CellRange[];
  /** The elements that the current formula has processed. */
  elementCount: number;
};

export function addElementCount(
  context: EvaluationContext,
  count: number,
): void {
  context.elementCount += count;
  if (context.elementCount > MAX_ELEMENT_COUNT) {
    throw new CellError('tooComplex');
  }
}
