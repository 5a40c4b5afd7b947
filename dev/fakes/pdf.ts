import type { Pdf } from '../../src/services/pdf';
import { createLazyComponent } from '../../src/utils/createLazyComponent';

export type FakePdf = Pdf;

// pdf-lib is large, so it loads with the first document.
const PdfView = createLazyComponent(
  async () => (await import('./FakePdfView')).FakePdfView,
);

export function createFakePdf(): FakePdf {
  return { PdfView };
}
