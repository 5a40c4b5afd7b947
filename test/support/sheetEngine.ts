import {
  createSheetEngine,
  formatCellRef,
  formatCellValue,
} from '../../src/domain/sheet';

const NOW_MS = new Date(2027, 0, 8, 9, 30).getTime();

/** An engine whose clock reads Friday 8 January 2027. */
export function buildEngine(cells) {
  return createSheetEngine(cells, { getNowMs: () => NOW_MS });
}

/** The value of `input` in H1. */
export function evaluateInput(input, cells = {}) {
  return buildEngine({ ...cells, H1: input }).getValue('H1');
}

/** The value of `input` in H1, with no format. */
export function evaluateToText(input, cells = {}) {
  return formatCellValue(evaluateInput(input, cells));
}

/** Cells from A1 onwards, from a list of rows. */
export function buildCells(rows) {
  return Object.fromEntries(
    rows
      .flatMap((inputs, rowIndex) =>
        inputs.map((input, columnIndex) => [
          formatCellRef({ rowIndex, columnIndex }),
          input,
        ]),
      )
      .filter(([, input]) => input !== ''),
  );
}
