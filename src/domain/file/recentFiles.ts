import { orderBy } from 'es-toolkit';
import type { RecentFile } from '../../types/file';
import { MAX_RECENT_FILE_COUNT } from './limits';

export function sortByOpenedAt(files: readonly RecentFile[]): RecentFile[] {
  return orderBy(files, ['openedAt'], ['desc']);
}

/** Picker URIs are not stable, so the name and the size identify a file. */
export function findSameFile(
  files: readonly RecentFile[],
  { name, sizeBytes }: Pick<RecentFile, 'name' | 'sizeBytes'>,
): RecentFile | undefined {
  return files.find(file => file.name === name && file.sizeBytes === sizeBytes);
}

/** The least recently opened entries, whose removal leaves capacity for one more. */
export function getFilesToEvict(files: readonly RecentFile[]): RecentFile[] {
  return sortByOpenedAt(files).slice(MAX_RECENT_FILE_COUNT - 1);
}
