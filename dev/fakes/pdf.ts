import { lazy } from 'react';
import type { Pdf } from '../../src/services/pdf';

export type FakePdf = Pdf;

// pdf-lib is large, so it loads with the first document.
const PdfView = lazy(async () => ({
  default: (await import('./FakePdfView')).FakePdfView,
}));

export function createFakePdf(): FakePdf {
  return { PdfView };
}
