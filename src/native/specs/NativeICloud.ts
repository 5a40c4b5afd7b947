import { TurboModuleRegistry, type TurboModule } from 'react-native';

type ICloudFile = {
  name: string;
  /** When false, `listFiles` has requested the download and `readFile` rejects with `notDownloaded`. */
  isDownloaded: boolean;
  /** The outcome of an earlier `writeFile`, which iCloud uploads in the background. */
  uploadError: 'full' | 'unreachable' | 'failed' | null;
};

/**
 * UTF-8 files in one directory of the app's iCloud container. A `name` has no `/`.
 *
 * Rejection codes: `signedOut` (no account, or iCloud Drive is off for the
 * app), `notFound`, `notDownloaded`, `full`, `unreachable`, `failed`.
 */
export interface Spec extends TurboModule {
  /** Resolves with an opaque value that changes with the iCloud account, or null when signed out. */
  getAccountId(): Promise<string | null>;
  /** A file can be missing from the result for a few seconds after `writeFile`. */
  listFiles(): Promise<ICloudFile[]>;
  readFile(name: string): Promise<string>;
  /** Resolves once the local copy is written. */
  writeFile(name: string, text: string): Promise<void>;
  /** Also resolves when the file does not exist. */
  removeFile(name: string): Promise<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('FudebakoICloud');
