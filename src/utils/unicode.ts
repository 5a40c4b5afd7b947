import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

/** `encodeURIComponent` and the QR encoder throw on a lone surrogate, so each becomes U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return utf8toString(utf8fromStringLoose(text));
}
