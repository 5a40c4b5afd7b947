import type { PhotoLibrary } from '../services/photoLibrary';

// SCAFFOLD
export function createNativePhotoLibrary(): PhotoLibrary {
  return {};
}
