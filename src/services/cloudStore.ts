export type CloudFailure = 'signedOut' | 'full' | 'unreachable' | 'slow';

export class CloudError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure, cause: unknown = 'no further detail') {
    super(`Cloud call failed with "${failure}": ${String(cause)}`);
    this.failure = failure;
  }
}

/** A flat directory of text files in the user's own cloud. Methods reject with `CloudError`. */
export interface CloudFiles {
  /** Changes with the signed-in account. */
  getAccountId(): Promise<string>;
  /** The result can omit files, and can repeat a name. */
  list(): Promise<string[]>;
  /** Resolves to undefined when the file is gone or has not reached this device yet. */
  read(name: string): Promise<string | undefined>;
  write(name: string, json: string): Promise<void>;
  /** A missing file is not an error. */
  remove(name: string): Promise<void>;
}

export interface CloudStore extends CloudFiles {
  provider: 'iCloud' | 'googleDrive';
  /** Opens the provider's sign-in, so call it only for a tap. Dismissing it is not an error. */
  signIn(): Promise<void>;
}
