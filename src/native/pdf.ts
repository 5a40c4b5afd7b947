import type { Pdf } from '../services/pdf';

// SCAFFOLD
export function createNativePdf(): Pdf {
  return {};
}
