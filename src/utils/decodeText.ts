import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { clamp } from 'es-toolkit';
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

/** jschardet scans its input several times, so it gets a sample of a larger file. */
const SAMPLE_SIZE_BYTES = 1_000_000;

/** How far a sample starts before the first non-ASCII byte. */
const SAMPLE_MARGIN_BYTES = 4096;

/** Skips leading ASCII, which is the same in every encoding. The offset is even, for UTF-16. */
function getSampleOffset(bytes: Uint8Array): number {
  const offset = clamp(
    bytes.findIndex(byte => byte > 0x7f) - SAMPLE_MARGIN_BYTES,
    0,
    Math.max(bytes.length - SAMPLE_SIZE_BYTES, 0),
  );
  return offset + (offset % 2);
}

/** Detects the encoding and drops a BOM. Returns undefined when `bytes` are not text. */
export function decodeText(bytes: Uint8Array): string | undefined {
  // jschardet needs this global when it loads, and Hermes has none. Metro's
  // inline requires load it at the call below, provided the import stays a named one.
  (globalThis as { TextDecoder?: unknown }).TextDecoder ??= TextDecoder;
  const { encoding } = chardet.detect(bytes.subarray(getSampleOffset(bytes)), {
    includeEncodings: Object.keys(ENCODING_LABELS),
    maxBytes: SAMPLE_SIZE_BYTES,
  });
  return encoding === null
    ? undefined
    : legacyHookDecode(bytes, ENCODING_LABELS[encoding]);
}

/**
 * jschardet decompresses its models on first use, which blocks JavaScript. Call this while
 * the system's file picker covers the app.
 */
export function preloadDetector(): void {
  // Any non-ASCII byte needs the models.
  decodeText(Uint8Array.of(0xe9));
}
