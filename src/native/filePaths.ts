import {
  DocumentDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';

export function getAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/${path}`;
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getPathFromUri(fileUri: string): string {
  return decodeURIComponent(new URL(fileUri).pathname);
}

/** Creates the directory of `path` and returns the absolute path. */
export async function preparePath(path: string): Promise<string> {
  await mkdir(getAbsolutePath(getParentPath(path)));
  return getAbsolutePath(path);
}

/** Moves a picker's temporary file into the app's own files. */
export async function importFile(fileUri: string, path: string): Promise<void> {
  await moveFile(getPathFromUri(fileUri), await preparePath(path));
}
