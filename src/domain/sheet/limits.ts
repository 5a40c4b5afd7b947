import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Cells } from '../../types/sheet';
import { parseFormula } from '../formula/parser';
import { isFormula } from './values/input';

/** In UTF-16 code units. It applies to input and to text results. */
export const MAX_CELL_LENGTH = 5000;

export const MAX_SHEET_SIZE_BYTES = 1_000_000;

export type InputViolation = 'tooLong' | 'tooDeep';

/** The limit that the raw `input` of one cell exceeds, if any. */
export function getInputViolation(input: string): InputViolation | undefined {
  if (input.length > MAX_CELL_LENGTH) {
    return 'tooLong';
  }
  return isFormula(input) && parseFormula(input).failure === 'tooDeep'
    ? 'tooDeep'
    : undefined;
}

/** The UTF-8 size of all raw input. */
export function getSheetSizeBytes(cells: Cells): number {
  return utf8fromStringLoose(Object.values(cells).join('')).length;
}
