/** `paths` are the app's own copies, as `Files` paths. The caller removes them. */
export type ImagePickResult =
  | { status: 'picked'; paths: string[] }
  | { status: 'cancelled' | 'denied' | 'noCamera' };

/** Both methods reject when an image cannot be read or copied. */
export interface ImagePicker {
  /** Uses the system photo picker, which needs no permission. */
  pickImages(options: {
    directory: string;
    maxCount: number;
  }): Promise<ImagePickResult>;
  /** Needs the camera permission first. */
  capturePhoto(options: { directory: string }): Promise<ImagePickResult>;
}
