import type { QrEntry } from '../../types/qr';

export const MAX_ENTRY_COUNT = 1000;

export function findCreatedEntry(
  entries: readonly QrEntry[],
  content: string,
): QrEntry | undefined {
  return entries.find(
    entry => entry.kind === 'created' && entry.content === content,
  );
}
