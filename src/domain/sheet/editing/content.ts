import { isEqual, pick } from 'es-toolkit';
import type { CellFormat, CellRef, Sheet } from '../../../types/sheet';
import { formatCellRef, type CellPosition } from '../../formula/grid';
import type { CellValue } from '../values/cellValue';
import { isFormula, parseTypedInput } from '../values/input';

const CONTENT_KEYS = [
  'cells',
  'cellFormats',
  'columnWidths',
  'frozenRowCount',
] as const;

/** The part of a sheet that editing changes and undo restores. It is immutable. */
export type SheetContent = Pick<Sheet, (typeof CONTENT_KEYS)[number]>;

type CellEntry = { input: string; format: CellFormat | undefined };

export type CellWrite = CellEntry & { position: CellPosition };

export type ValueGetter = (cellRef: CellRef) => CellValue;

export const EMPTY_CONTENT: SheetContent = {
  cells: {},
  cellFormats: {},
  columnWidths: {},
  frozenRowCount: 0,
};

export function isTextInput(input: string): boolean {
  return !isFormula(input) && typeof parseTypedInput(input) === 'string';
}

export function readCell(
  content: SheetContent,
  position: CellPosition,
): CellEntry {
  const cellRef = formatCellRef(position);
  return {
    input: content.cells[cellRef] ?? '',
    format: content.cellFormats[cellRef],
  };
}

/** An undefined value removes its key. Unchanged values, and an unchanged `record`, keep their identity. */
export function updateEntries<Value>(
  record: Record<string, Value>,
  entries: [string, Value | undefined][],
): Record<string, Value> {
  const changes = [...new Map(entries)].filter(
    ([key, value]) => !isEqual(record[key], value),
  );
  if (changes.length === 0) {
    return record;
  }
  const updated = { ...record };
  for (const [key, value] of changes) {
    if (value === undefined) {
      delete updated[key];
    } else {
      updated[key] = value;
    }
  }
  return updated;
}

/** The last write to a position wins. */
export function writeCells(
  content: SheetContent,
  writes: CellWrite[],
): SheetContent {
  return {
    ...content,
    cells: updateEntries(
      content.cells,
      writes.map(({ position, input }) => [
        formatCellRef(position),
        input || undefined,
      ]),
    ),
    cellFormats: updateEntries(
      content.cellFormats,
      writes.map(({ position, format }) => [formatCellRef(position), format]),
    ),
  };
}

/** Keeps the format of each cell. */
export function writeInput(
  content: SheetContent,
  positions: CellPosition[],
  input: string,
): SheetContent {
  return writeCells(
    content,
    positions.map(position => ({
      ...readCell(content, position),
      position,
      input,
    })),
  );
}

export function listChangedKeys<Value>(
  before: Record<string, Value>,
  after: Record<string, Value>,
): string[] {
  return before === after
    ? []
    : [
        ...Object.keys(after).filter(key => before[key] !== after[key]),
        ...Object.keys(before).filter(key => !(key in after)),
      ];
}

export function pickContent(sheet: SheetContent): SheetContent {
  return pick(sheet, CONTENT_KEYS);
}

/** Compares by identity, which editing operations preserve for what they leave unchanged. */
export function isSameContent(
  first: SheetContent,
  second: SheetContent,
): boolean {
  return CONTENT_KEYS.every(key => first[key] === second[key]);
}
