import { renderAsync, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { createNativePdf } from '../../src/native/pdf';

jest.mock('react-native-pdf', () => mockLoadLibrary());

const mockLoadLibrary = jest.fn(() => 'NativePdfView');

test('creating the adapter does not load react-native-pdf', () => {
  createNativePdf();
  expect(mockLoadLibrary).not.toHaveBeenCalled();
});

test('rendering the view loads react-native-pdf', async () => {
  const { PdfView } = createNativePdf();
  await renderAsync(
    <ErrorBoundary>
      <PdfView uri="file:///documents/a.pdf" />
    </ErrorBoundary>,
  );
  expect(screen.root.type).toBe('NativePdfView');
});
