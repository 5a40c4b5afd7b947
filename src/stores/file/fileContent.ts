import { getFileKind } from '../../domain/file/fileKind';
import { splitIntoPages } from '../../domain/file/textPages';
import type { Files } from '../../services/files';
import type { RecentFile } from '../../types/file';

export type ContentFailure = 'missing' | 'unsupported' | 'empty' | 'readFailed';

export type FileContent =
  | { kind: 'pdf' | 'image'; uri: string }
  | { kind: 'text'; pages: string[] }
  | { kind: 'failure'; failure: ContentFailure };

async function readTextContent(
  files: Files,
  path: string,
): Promise<FileContent> {
  // The encoding detector is large, so it loads with the first text file.
  const { decodeText } = await import('../../utils/decodeText');
  const text = decodeText(await files.readBytes(path));
  if (text === undefined) {
    return { kind: 'failure', failure: 'unsupported' };
  }
  return text === ''
    ? { kind: 'failure', failure: 'empty' }
    : { kind: 'text', pages: splitIntoPages(text) };
}

/** Never rejects. Only text is read here: a PDF or an image is read by its native view. */
export async function readFileContent(
  files: Files,
  file: RecentFile,
): Promise<FileContent> {
  const kind = getFileKind(file);
  if (kind === 'unsupported') {
    return { kind: 'failure', failure: 'unsupported' };
  }
  try {
    if (!(await files.hasFile(file.path))) {
      return { kind: 'failure', failure: 'missing' };
    }
    return kind === 'text'
      ? await readTextContent(files, file.path)
      : { kind, uri: files.getFileUri(file.path) };
  } catch {
    return { kind: 'failure', failure: 'readFailed' };
  }
}
