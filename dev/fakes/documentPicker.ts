import type {
  DocumentPicker,
  DocumentToSave,
} from '../../src/services/documentPicker';
import { createEmitter, type Subscribe } from '../../src/utils/emitter';
import { createFilePath } from '../../src/utils/filePath';
import type { FileChooser } from './fileChooser';
import type { FakeFiles } from './files';

export interface FakeDocumentPicker extends DocumentPicker {
  savedDocuments: DocumentToSave[];
  subscribeToSaves: Subscribe<DocumentToSave>;
  setFileChooser(chooser: FileChooser): void;
}

export function createFakeDocumentPicker(files: FakeFiles): FakeDocumentPicker {
  const savedDocuments: DocumentToSave[] = [];
  const saveEmitter = createEmitter<DocumentToSave>();
  let chooseFiles: FileChooser = async () => [];
  return {
    savedDocuments,
    subscribeToSaves: saveEmitter.subscribe,
    setFileChooser(chooser) {
      chooseFiles = chooser;
    },
    async pickDocument({ directory, maxSizeBytes }) {
      const [file] = await chooseFiles({ accept: '', isMultiple: false });
      if (!file) {
        return { status: 'cancelled' };
      }
      const { name, mimeType, bytes } = file;
      if (bytes.length > maxSizeBytes) {
        return { status: 'tooLarge', name, sizeBytes: bytes.length };
      }
      const path = createFilePath(directory, name);
      await files.writeBytes(path, bytes);
      return {
        status: 'picked',
        document: { path, name, mimeType, sizeBytes: bytes.length },
      };
    },
    async saveDocument(document) {
      savedDocuments.push(document);
      saveEmitter.emit(document);
      return 'saved';
    },
  };
}
