import { stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type {
  DocumentPicker,
  DocumentPickResult,
  DocumentToSave,
} from '../services/documentPicker';
import { TEMPORARY_DIRECTORY, type Files } from '../services/files';
import { createFilePath, sanitizeFileName } from '../utils/filePath';
import {
  getAbsolutePath,
  getParentPath,
  getPathFromUri,
  importFile,
} from './filePaths';

function createCancelHandler<const Result>(
  result: Result,
): (error: unknown) => Result {
  return error => {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return result;
    }
    throw error;
  };
}

async function copyDocument(uri: string, path: string): Promise<void> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  await importFile(copy.localUri, path);
  // keepLocalCopy creates a directory for each call.
  await unlink(getParentPath(getPathFromUri(copy.localUri)));
}

async function pickDocument(
  files: Files,
  directory: string,
  maxSizeBytes: number,
): Promise<DocumentPickResult> {
  const [picked] = await pick();
  const name = picked.name ?? '';
  if (picked.size !== null && picked.size > maxSizeBytes) {
    return { status: 'tooLarge', name, sizeBytes: picked.size };
  }
  const path = createFilePath(directory, name);
  await copyDocument(picked.uri, path);
  // Some Android providers report no size before the copy.
  const { size: sizeBytes } = await stat(getAbsolutePath(path));
  if (sizeBytes > maxSizeBytes) {
    await files.removeFile(path);
    return { status: 'tooLarge', name, sizeBytes };
  }
  return {
    status: 'picked',
    document: { path, name, sizeBytes, mimeType: picked.type ?? undefined },
  };
}

async function saveDocument(
  files: Files,
  { name, mimeType, text }: DocumentToSave,
): Promise<'saved'> {
  // iOS names the saved file after its source.
  const fileName = sanitizeFileName(name);
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  try {
    await files.writeText(path, text);
    const [saved] = await saveDocuments({
      sourceUris: [files.getFileUri(path)],
      fileName,
      mimeType,
      copy: true,
    });
    if (saved.error) {
      throw new Error(`saveDocuments failed: ${saved.error}`);
    }
    return 'saved';
  } finally {
    await files.removeFile(path);
  }
}

export function createNativeDocumentPicker(files: Files): DocumentPicker {
  return {
    pickDocument: ({ directory, maxSizeBytes }) =>
      pickDocument(files, directory, maxSizeBytes).catch(
        createCancelHandler({ status: 'cancelled' }),
      ),
    saveDocument: document =>
      saveDocument(files, document).catch(createCancelHandler('cancelled')),
  };
}
