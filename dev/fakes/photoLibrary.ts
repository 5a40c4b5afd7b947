import type { PhotoLibrary } from '../../src/services/photoLibrary';

// SCAFFOLD
export interface FakePhotoLibrary extends PhotoLibrary {}

export function createFakePhotoLibrary(): FakePhotoLibrary {
  return {};
}
