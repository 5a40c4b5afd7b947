import { z } from 'zod';

/** The text of the files that records refer to, by path. */
export const fileTextsSchema = z.record(z.string(), z.string());

export type FileTexts = z.infer<typeof fileTextsSchema>;

/** `directory/name.extension`, which cannot leave the app's files. */
const SAFE_PATH_PATTERN = /^\w+\/[\w-]+\.\w+$/;

export function canImportFiles(
  paths: readonly string[],
  texts: FileTexts,
): boolean {
  return paths.every(path => SAFE_PATH_PATTERN.test(path) && path in texts);
}
