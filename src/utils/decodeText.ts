import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'jschardet';

const ENCODINGS = [
  'utf-8',
  'UTF-16',
  'CP932',
  'EUC-JP',
  'Windows-1252',
  'ascii',
];

/** Detects the encoding and drops a BOM. Returns undefined when `bytes` are not text. */
export function decodeText(bytes: Uint8Array): string | undefined {
  // jschardet needs this global when it loads, and Hermes has none. Metro's
  // inline requires load it at the call below, provided the import stays a named one.
  (globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  return encoding === null
    ? undefined
    : legacyHookDecode(bytes, encoding === 'CP932' ? 'shift_jis' : encoding);
}
