export type WriteFailure = 'storageFull' | 'writeFailed';

/** SQLite and both file systems report a full disk only in the error message. */
export function getWriteFailure(error: unknown): WriteFailure {
  return /is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space/i.test(
    String(error),
  )
    ? 'storageFull'
    : 'writeFailed';
}
