import type { PhotoLibrary } from '../../src/services/photoLibrary';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** The `data:` URI of each saved image, oldest first. */
  savedImageUris: string[];
}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  const savedImageUris: string[] = [];
  return {
    savedImageUris,
    async saveImage(fileUri) {
      savedImageUris.push(fileUri);
    },
  };
}
