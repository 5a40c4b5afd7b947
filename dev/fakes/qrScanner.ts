import type { QrScanner } from '../../src/services/qrScanner';
import type { FakePhotoLibrary } from './photoLibrary';

// SCAFFOLD
export interface FakeQrScanner extends QrScanner {}

export function createFakeQrScanner(
  _photoLibrary: FakePhotoLibrary,
): FakeQrScanner {
  return {};
}
