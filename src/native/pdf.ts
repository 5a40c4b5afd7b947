import type { Pdf } from '../services/pdf';
import { createLazyComponent } from '../utils/createLazyComponent';

// Metro does not defer a default import, so react-native-pdf would load at launch.
const PdfView = createLazyComponent(
  async () => (await import('./PdfView')).PdfView,
);

export function createNativePdf(): Pdf {
  return { PdfView };
}
