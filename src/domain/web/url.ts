import { attempt } from 'es-toolkit';
import { toASCII, toUnicode } from 'punycode/punycode.js';

export const MAX_URL_LENGTH = 8000;

export type UrlError =
  'empty' | 'tooLong' | 'malformed' | 'unsupportedScheme' | 'hasCredentials';

type UrlResult =
  { isValid: true; url: string } | { isValid: false; error: UrlError };

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
const WEB_SCHEME_PATTERN = /^https?:/i;

/** The scheme, if any, and the authority. */
const ORIGIN_PATTERN = /^(?:[^/?#]*\/\/)?[^/?#]*/;

/** Requires a dot, so that `example.com:8080` is a host and a port while `tel:110` is not. */
const SCHEMELESS_PATTERN =
  /^(?:localhost|\[[\da-f:]+\]|[^/?#:.]+\.[^/?#:]+)(?::\d+)?(?:[/?#]|$)/i;

/** Line breaks, which `URL` drops silently, and bidirectional controls, which disguise a host. */
const FORBIDDEN_PATTERN = /[\t\r\n\u200e\u200f\u202a-\u202e\u2066-\u2069]/;

const JAPANESE_LABEL_PATTERN =
  /^[\d-]*[々ぁ-ゖァ-ヺー一-鿿][々ぁ-ゖァ-ヺー一-鿿\d-]*$/;

/**
 * Maps the full-width forms of a Japanese keyboard to ASCII, which react-native-url-polyfill
 * does not. The path is kept, because a full-width character there can be intended.
 */
function normalizeOrigin(text: string): string {
  return text.replace(ORIGIN_PATTERN, origin =>
    origin.normalize('NFKC').replace(/。/g, '.'),
  );
}

/** react-native-url-polyfill leaves a non-ASCII host as it is, while a web view reports Punycode. */
function createUrl(text: string): URL | null {
  const [, url] = attempt(() => {
    const { href, hostname } = new URL(text);
    return new URL(href.replace(hostname, host => toASCII(host.toLowerCase())));
  });
  return url;
}

/** Parses typed or pasted `input` as an http(s) URL. A missing scheme becomes `https://`. */
export function parseWebUrl(input: string): UrlResult {
  if (input.length > MAX_URL_LENGTH) {
    return { isValid: false, error: 'tooLong' };
  }
  const text = normalizeOrigin(input.trim());
  if (text === '') {
    return { isValid: false, error: 'empty' };
  }
  const absoluteText = SCHEMELESS_PATTERN.test(text) ? `https://${text}` : text;
  if (!hasWebScheme(absoluteText)) {
    const error = SCHEME_PATTERN.test(text) ? 'unsupportedScheme' : 'malformed';
    return { isValid: false, error };
  }
  const url = createUrl(absoluteText);
  if (url === null || FORBIDDEN_PATTERN.test(text)) {
    return { isValid: false, error: 'malformed' };
  }
  if (url.username !== '' || url.password !== '') {
    return { isValid: false, error: 'hasCredentials' };
  }
  // Percent-encoding can make the URL longer than `input`.
  return url.href.length > MAX_URL_LENGTH
    ? { isValid: false, error: 'tooLong' }
    : { isValid: true, url: url.href };
}

export function hasWebScheme(text: string): boolean {
  return WEB_SCHEME_PATTERN.test(text);
}

export function isSameHost(firstUrl: string, secondUrl: string): boolean {
  return createUrl(firstUrl)?.hostname === createUrl(secondUrl)?.hostname;
}

/** Any other script stays in Punycode, because its letters can imitate Latin ones. */
function decodeJapaneseLabel(label: string): string {
  const [, decodedLabel] = attempt(() => toUnicode(label));
  return decodedLabel !== null && JAPANESE_LABEL_PATTERN.test(decodedLabel)
    ? decodedLabel
    : label;
}

/** The host of an absolute URL for display, without `www.` and the port. Empty when it has none. */
export function getHostName(url: string): string {
  const hostName = createUrl(url)?.hostname ?? '';
  return hostName
    .replace(/^www\.(?=.+\.)/, '')
    .split('.')
    .map(decodeJapaneseLabel)
    .join('.');
}
