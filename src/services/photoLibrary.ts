export interface PhotoLibrary {
  /** Copies the image at `fileUri` to the phone's photos. Needs the `photoSaving` permission. */
  saveImage(fileUri: string): Promise<void>;
}
