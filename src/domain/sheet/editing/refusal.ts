import type { CellRef, Cells } from '../../../types/sheet';
import {
  getInputViolation,
  getSheetSizeBytes,
  MAX_SHEET_SIZE_BYTES,
  type InputViolation,
} from '../limits';

export type RefusalReason =
  | InputViolation
  | 'sheetTooLarge'
  | 'insertOutsideGrid'
  | 'pasteOutsideGrid'
  | 'nothingToPaste'
  | 'nothingToSum';

/** Thrown by an editing operation that cannot be applied in full. */
export class EditRefusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`Edit refused with reason "${reason}"`);
    this.reason = reason;
  }
}

export function findLimitViolation(
  cells: Cells,
  editedCellRefs: CellRef[],
): RefusalReason | undefined {
  const inputs = editedCellRefs.flatMap(cellRef => cells[cellRef] ?? []);
  // Clearing is always allowed, so that an oversized sheet can be reduced.
  if (inputs.length === 0) {
    return undefined;
  }
  return getSheetSizeBytes(cells) > MAX_SHEET_SIZE_BYTES
    ? 'sheetTooLarge'
    : inputs.map(getInputViolation).find(Boolean);
}
