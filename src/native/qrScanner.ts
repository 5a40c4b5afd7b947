import type { QrScanner } from '../services/qrScanner';

// SCAFFOLD
export function createNativeQrScanner(): QrScanner {
  return {};
}
