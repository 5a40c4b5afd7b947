import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const MAX_DECIMAL_PLACES = 10;

/** A1-style, in upper case and without `$`. */
export type CellRef = string;

/** The raw input of each cell. */
export type Cells = Record<CellRef, string>;

/** `z.record` would parse and copy each of up to 2,600 entries whenever the list loads. */
const cellsSchema = z.custom<Cells>(
  cells =>
    isPlainObject(cells) &&
    Object.keys(cells).every(cellRef => typeof cells[cellRef] === 'string'),
);

const cellFormatSchema = z.object({
  /** Without it, a number has the format that was typed or that its formula inherits. */
  type: z
    .enum(['number', 'currency', 'percent', 'date', 'time', 'duration'])
    .optional(),
  decimalPlaces: z.int().min(0).max(MAX_DECIMAL_PLACES).optional(),
  currencySymbol: z.string().optional(),
  isBold: z.boolean().optional(),
  alignment: z.enum(['left', 'center', 'right']).optional(),
});

export type CellFormat = z.infer<typeof cellFormatSchema>;

export type CellFormats = Record<CellRef, CellFormat>;

export const sheetSchema = syncedRecordSchema.extend({
  name: z.string(),
  cells: cellsSchema,
  cellFormats: z.record(z.string(), cellFormatSchema),
  /** In points, by column name. A missing column has the default width. */
  columnWidths: z.record(z.string(), z.number().positive()),
  frozenRowCount: z.int().min(0).max(1),
});

export type Sheet = z.infer<typeof sheetSchema>;
