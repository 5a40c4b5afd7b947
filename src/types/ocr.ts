export type ImageSource = 'camera' | 'library';

/** One image and the state of its recognition. `imagePath` is a `Files` path. */
export type Scan = { imagePath: string } & (
  | { status: 'recognizing' | 'noText' | 'failed' }
  | { status: 'recognized'; text: string }
);
