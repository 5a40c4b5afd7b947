import type { Pdf } from '../../src/services/pdf';

// SCAFFOLD
export interface FakePdf extends Pdf {}

export function createFakePdf(): FakePdf {
  return {};
}
