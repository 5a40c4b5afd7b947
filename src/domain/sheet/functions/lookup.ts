import { CellError } from '../values/cellError';
import type { CellValue } from '../values/cellValue';
import { ZERO_VALUE, type ValidValue } from '../values/coercion';
import { compareValues } from '../values/comparison';
import {
  createMatrix,
  listValues,
  type Matrix,
  type Operand,
} from '../values/matrix';
import { isComparable } from './criteria';
import { defineFunction } from './definition';
import {
  BOOLEAN,
  INTEGER,
  makeOptional,
  RANGE,
  RANGE_OR_VALUE,
  VALID_VALUE,
} from './parameters';
import { createWildcardMatcher } from './wildcards';

const NOT_FOUND = -1;
const WILDCARD_MATCH_MODE = 2;

function getRow(matrix: Matrix, rowIndex: number): Matrix {
  return createMatrix(1, matrix.columnCount, (_, columnIndex) =>
    matrix.getValue(rowIndex, columnIndex),
  );
}

function getColumn(matrix: Matrix, columnIndex: number): Matrix {
  return createMatrix(matrix.rowCount, 1, rowIndex =>
    matrix.getValue(rowIndex, columnIndex),
  );
}

function isVector({ rowCount, columnCount }: Matrix): boolean {
  return rowCount === 1 || columnCount === 1;
}

/** The first equal value. A text `target` may have wildcards. */
function findMatchIndex(values: CellValue[], target: ValidValue): number {
  if (typeof target === 'string') {
    const matchesText = createWildcardMatcher(target);
    return values.findIndex(
      value => typeof value === 'string' && matchesText(value),
    );
  }
  return target === null ? NOT_FOUND : findNearestIndex(values, target, 0);
}

/** The first equal value, or else the nearest one below (`side` -1) or above (`side` 1). */
function findNearestIndex(
  values: CellValue[],
  target: ValidValue,
  side: number,
): number {
  if (target === null && side === 0) {
    return values.indexOf(null);
  }
  let nearest: { index: number; value: ValidValue } | undefined;
  for (let index = 0; index < values.length; index += 1) {
    const value = values[index];
    if (isComparable(value, target ?? ZERO_VALUE)) {
      const order = compareValues(value, target);
      if (order === 0) {
        return index;
      }
      if (
        order * side > 0 &&
        (!nearest || compareValues(value, nearest.value) * side < 0)
      ) {
        nearest = { index, value };
      }
    }
  }
  return nearest?.index ?? NOT_FOUND;
}

/** The last value that is not past `target`, in an ascending (`direction` 1) or descending (-1) list. */
function findSortedIndex(
  values: CellValue[],
  target: ValidValue,
  direction: number,
): number {
  const candidates = values.flatMap((value, index) =>
    isComparable(value, target ?? ZERO_VALUE) ? { value, index } : [],
  );
  // A binary search, so that an unsorted list gives the result that Excel gives.
  let foundIndex = NOT_FOUND;
  let low = 0;
  let high = candidates.length - 1;
  let isEqualFound = false;
  while (low <= high) {
    // After an equal value, only its adjacent duplicates are considered.
    const middle: number = isEqualFound ? low : Math.floor((low + high) / 2);
    const order: number =
      compareValues(candidates[middle].value, target) * direction;
    if (order > 0 || (isEqualFound && order < 0)) {
      high = middle - 1;
    } else {
      foundIndex = candidates[middle].index;
      isEqualFound = order === 0;
      low = middle + 1;
    }
  }
  return foundIndex;
}

/** `matchType` is that of MATCH: 0 for exact, positive for ascending, negative for descending. */
function requireIndex(
  vector: Matrix,
  target: ValidValue,
  matchType: number,
): number {
  const values = isVector(vector) ? listValues(vector) : [];
  const index =
    matchType === 0
      ? findMatchIndex(values, target)
      : findSortedIndex(values, target, Math.sign(matchType));
  if (index === NOT_FOUND) {
    throw new CellError('noMatch');
  }
  return index;
}

function assertPosition(
  position: number,
  minimum: number,
  maximum: number,
): void {
  if (position < minimum || position > maximum) {
    throw new CellError(
      position < minimum ? 'invalidArgument' : 'outsideRange',
    );
  }
}

function lookUpInTable(
  target: ValidValue,
  table: Matrix,
  columnNumber: number,
  isSorted: boolean,
): CellValue {
  const rowIndex = requireIndex(getColumn(table, 0), target, isSorted ? 1 : 0);
  assertPosition(columnNumber, 1, table.columnCount);
  return table.getValue(rowIndex, columnNumber - 1);
}

function lookUpInVector(
  target: ValidValue,
  keys: Matrix,
  results: Matrix,
  fallback: Operand,
  matchMode: number,
  searchMode: number,
): Operand {
  const isVertical =
    keys.columnCount === 1 && keys.rowCount === results.rowCount;
  const isHorizontal =
    keys.rowCount === 1 && keys.columnCount === results.columnCount;
  if (!isVertical && !isHorizontal) {
    throw new CellError('sizeMismatch');
  }
  if (
    matchMode < -1 ||
    matchMode > WILDCARD_MATCH_MODE ||
    Math.abs(searchMode) > 2
  ) {
    throw new CellError('invalidArgument');
  }
  const isReversed = searchMode === -1;
  const values = isReversed ? listValues(keys).reverse() : listValues(keys);
  const foundIndex =
    matchMode === WILDCARD_MATCH_MODE
      ? findMatchIndex(values, target)
      : findNearestIndex(values, target, matchMode);
  if (foundIndex === NOT_FOUND) {
    return fallback ?? new CellError('noMatch');
  }
  const index = isReversed ? values.length - 1 - foundIndex : foundIndex;
  return isVertical ? getRow(results, index) : getColumn(results, index);
}

/** A `rowNumber` or `columnNumber` of 0 selects every row or column. */
function selectByPosition(
  matrix: Matrix,
  rowNumber: number,
  columnNumber: number,
): Matrix {
  assertPosition(rowNumber, 0, matrix.rowCount);
  assertPosition(columnNumber, 0, matrix.columnCount);
  const rows = rowNumber === 0 ? matrix : getRow(matrix, rowNumber - 1);
  return columnNumber === 0 ? rows : getColumn(rows, columnNumber - 1);
}

export const LOOKUP_FUNCTIONS = {
  VLOOKUP: defineFunction(
    [VALID_VALUE, RANGE, INTEGER, makeOptional(BOOLEAN, true)],
    lookUpInTable,
  ),
  XLOOKUP: defineFunction(
    [
      VALID_VALUE,
      RANGE,
      RANGE,
      makeOptional(RANGE_OR_VALUE, null),
      makeOptional(INTEGER, 0),
      makeOptional(INTEGER, 1),
    ],
    lookUpInVector,
  ),
  INDEX: defineFunction(
    [RANGE, INTEGER, makeOptional(INTEGER, undefined)],
    (matrix, position, columnNumber) =>
      columnNumber === undefined && matrix.rowCount === 1
        ? selectByPosition(matrix, 1, position)
        : selectByPosition(matrix, position, columnNumber ?? 0),
  ),
  MATCH: defineFunction(
    [VALID_VALUE, RANGE, makeOptional(INTEGER, 1)],
    (target, vector, matchType) => requireIndex(vector, target, matchType) + 1,
  ),
};
