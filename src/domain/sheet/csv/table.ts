import { dropRightWhile } from 'es-toolkit';

/** Drops the empty fields that end each row, and the empty rows that end the table. */
export function trimTable(rows: string[][]): string[][] {
  return dropRightWhile(
    rows.map(fields => dropRightWhile(fields, field => field.trim() === '')),
    fields => fields.length === 0,
  );
}

export function getColumnCount(rows: string[][]): number {
  return rows.reduce((count, fields) => Math.max(count, fields.length), 0);
}
