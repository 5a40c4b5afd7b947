/** Holds files that are needed only until the app exits. It is emptied at launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * The app's private files. A path is `directory/name` in ASCII, and is relative
 * because the iOS container moves on each update.
 */
export interface Files {
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic: write a new path, then point the record at it. */
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** A missing file is not an error. */
  removeFile(path: string): Promise<void>;
  hasFile(path: string): Promise<boolean>;
  /** The paths in `directory`, which need not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** A URI for an image or a native view. Never store it. */
  getFileUri(path: string): string;
}
