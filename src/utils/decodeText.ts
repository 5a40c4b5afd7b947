import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { attempt } from 'es-toolkit';
import { detect } from 'jschardet';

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

const MAX_ASCII_BYTE = 0x7f;

function detectEncoding(bytes: Uint8Array): string | null {
  // jschardet needs this global when it loads, and Hermes has none. Metro's
  // inline requires load it at the call below, provided the import stays a named one.
  (globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
  const { encoding } = detect(bytes, {
    detectEncodings: Object.keys(ENCODING_LABELS),
  });
  // The detector reads the first 200,000 bytes, and other characters can start after them.
  const nonAsciiIndex =
    encoding === 'ascii' ? bytes.findIndex(byte => byte > MAX_ASCII_BYTE) : -1;
  return nonAsciiIndex > 0
    ? detectEncoding(bytes.subarray(nonAsciiIndex))
    : encoding;
}

/** Detects the encoding and drops a BOM. Returns undefined when `bytes` are not text. */
export function decodeText(bytes: Uint8Array): string | undefined {
  // Valid UTF-8 skips the detector, whose first call takes seconds on Hermes.
  const [, utf8Text] = attempt(() =>
    new TextDecoder('utf-8', { fatal: true }).decode(bytes),
  );
  // A NUL indicates UTF-16 or binary data.
  if (utf8Text !== null && !utf8Text.includes('\0')) {
    return utf8Text;
  }
  const encoding = detectEncoding(bytes);
  return encoding === null
    ? undefined
    : legacyHookDecode(bytes, ENCODING_LABELS[encoding]);
}
