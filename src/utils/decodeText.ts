import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

/** The WHATWG label of each encoding that the detector may choose. */
const ENCODING_LABELS: Record<string, string> = {
  ascii: 'utf-8',
  'utf-8': 'utf-8',
  'UTF-16': 'utf-16',
  'utf-16-le': 'utf-16le',
  'utf-16-be': 'utf-16be',
  CP932: 'shift_jis',
  'EUC-JP': 'euc-jp',
  'Windows-1252': 'windows-1252',
};

/** Detects the encoding and drops a BOM. Returns undefined when `bytes` are not text. */
export function decodeText(bytes: Uint8Array): string | undefined {
  // jschardet needs this global when it loads, and Hermes has none. Metro's
  // inline requires load it at the call below, provided the import stays a named one.
  (globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: Object.keys(ENCODING_LABELS),
    // The default is 200,000, and the first non-ASCII byte can come later.
    maxBytes: Number.MAX_SAFE_INTEGER,
  });
  return encoding === null
    ? undefined
    : legacyHookDecode(bytes, ENCODING_LABELS[encoding]);
}
