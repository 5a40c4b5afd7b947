import type { RecentFile } from '../../types/file';
import { MAX_TEXT_SIZE_BYTES } from './limits';

export type FileKind = 'pdf' | 'image' | 'text' | 'unsupported';

export type FileRefusal = 'unsupported' | 'textTooLarge' | 'tooLarge';

type FileFormat = { kind: FileKind; namePattern: RegExp; mimePattern: RegExp };

const FORMATS: FileFormat[] = [
  { kind: 'pdf', namePattern: /\.pdf$/i, mimePattern: /^application\/pdf/i },
  {
    kind: 'image',
    namePattern: /\.(jpe?g|png|gif|webp|bmp|hei[cf])$/i,
    mimePattern: /^image\/(jpeg|png|gif|webp|bmp|hei[cf])/i,
  },
  {
    kind: 'text',
    namePattern: /\.(txt|md|csv|tsv|log|json|xml|ya?ml|toml|ini|sql|sh|srt)$/i,
    mimePattern: /^text\/|^application\/(.+\+)?(json|xml|javascript)\b/i,
  },
];

const UNKNOWN_MIME_TYPES = ['', 'application/octet-stream'];

/**
 * The extension takes precedence, because providers report generic or wrong MIME types.
 * A file of unknown type counts as text until decoding shows that it is binary.
 */
export function getFileKind({
  name,
  mime,
}: Pick<RecentFile, 'name' | 'mime'>): FileKind {
  const format =
    FORMATS.find(({ namePattern }) => namePattern.test(name)) ??
    FORMATS.find(({ mimePattern }) => mimePattern.test(mime));
  return (
    format?.kind ?? (UNKNOWN_MIME_TYPES.includes(mime) ? 'text' : 'unsupported')
  );
}

/** The reason not to keep a copied file. The picker has already applied `MAX_FILE_SIZE_BYTES`. */
export function findRefusal(
  file: Pick<RecentFile, 'name' | 'mime' | 'sizeBytes'>,
): FileRefusal | undefined {
  const kind = getFileKind(file);
  if (kind === 'unsupported') {
    return 'unsupported';
  }
  return kind === 'text' && file.sizeBytes > MAX_TEXT_SIZE_BYTES
    ? 'textTooLarge'
    : undefined;
}
