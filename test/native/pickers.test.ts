import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createNativeDocumentPicker } from '../../src/native/documentPicker';
import { createNativeFiles } from '../../src/native/files';
import { createNativeImagePicker } from '../../src/native/imagePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const documentPicker = createNativeDocumentPicker(createNativeFiles());
const imagePicker = createNativeImagePicker();

beforeEach(() => jest.clearAllMocks());

describe('pickDocument', () => {
  const options = { directory: 'files', maxSizeBytes: 100 };

  beforeEach(() => {
    pick.mockResolvedValue([
      {
        uri: 'content://1',
        name: '50%off.PDF',
        type: 'application/pdf',
        size: null,
      },
    ]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/a%20b/document' },
    ]);
    stat.mockResolvedValue({ size: 80 });
  });

  test('moves the copy to a generated ASCII path', async () => {
    await documentPicker.pickDocument(options);
    expect(moveFile).toHaveBeenCalledWith(
      '/cache/a b/document',
      expect.stringMatching(/^\/documents\/files\/[a-z0-9]+\.pdf$/),
    );
  });

  test('refuses a file of a known excessive size without copying it', async () => {
    pick.mockResolvedValue([
      { uri: 'content://1', name: 'large.pdf', size: 101 },
    ]);
    await documentPicker.pickDocument(options);
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses a file whose size is known only after the copy', async () => {
    stat.mockResolvedValue({ size: 101 });
    expect(await documentPicker.pickDocument(options)).toEqual({
      status: 'tooLarge',
      name: '50%off.PDF',
      sizeBytes: 101,
    });
  });

  test('reports a cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await documentPicker.pickDocument(options)).toEqual({
      status: 'cancelled',
    });
  });

  test('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    await expect(documentPicker.pickDocument(options)).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('saveDocument', () => {
  const document = { name: 'A/B.csv', mimeType: 'text/csv', text: '1,2' };

  test('saves a copy under a valid file name', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);
    await documentPicker.saveDocument(document);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: ['file:///documents/temporary/A_B.csv'],
      fileName: 'A_B.csv',
      mimeType: 'text/csv',
      copy: true,
    });
  });

  test('reports a cancellation', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await documentPicker.saveDocument(document)).toBe('cancelled');
  });

  test('rejects when the destination cannot be written', async () => {
    saveDocuments.mockResolvedValue([{ error: 'read-only' }]);
    await expect(documentPicker.saveDocument(document)).rejects.toThrow(
      'read-only',
    );
  });
});

describe('image picker', () => {
  test('returns the paths of its own copies', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///cache/1.jpg' }],
    });
    expect(
      await imagePicker.pickImages({ directory: 'photos', maxCount: 5 }),
    ).toEqual({
      status: 'picked',
      paths: [expect.stringMatching(/^photos\/[a-z0-9]+\.jpg$/)],
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'noCamera'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    launchCamera.mockResolvedValue(response);
    expect(await imagePicker.capturePhoto({ directory: 'photos' })).toEqual({
      status: expectedStatus,
    });
  });

  test('rejects on any other error', async () => {
    launchCamera.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'decode failed',
    });
    await expect(
      imagePicker.capturePhoto({ directory: 'photos' }),
    ).rejects.toThrow('decode failed');
  });
});
