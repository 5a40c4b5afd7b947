import { createId } from './id';

/** A unique ASCII path in `directory` that keeps the extension of `originalName`. */
export function createFilePath(
  directory: string,
  originalName: string,
): string {
  const extension = /\.[a-z0-9]{1,8}$/i.exec(originalName)?.[0] ?? '';
  return `${directory}/${createId()}${extension.toLowerCase()}`;
}

/** Replaces the characters that iOS, Android or a URI reserve in a file name. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\r\n\t]/g, '_');
}
