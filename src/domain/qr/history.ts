import type { QrEntry } from '../../types/qr';

export function findCreatedEntry(
  entries: readonly QrEntry[],
  content: string,
): QrEntry | undefined {
  return entries.find(
    entry => entry.kind === 'created' && entry.content === content,
  );
}
