import type { PageFailure } from '../../types/web';

/** Android's `WebViewClient` codes are -1..-16, and iOS's `NSURLError` codes start at -998. */
const FAILURES_BY_CODE = new Map<number, PageFailure>([
  [-8, 'timeout'],
  [-11, 'insecure'],
  [-1001, 'timeout'],
  [-1009, 'offline'],
  [-1020, 'offline'],
  [-1200, 'insecure'],
  [-1201, 'insecure'],
  [-1202, 'insecure'],
  [-1203, 'insecure'],
  [-1204, 'insecure'],
]);

export function getPageFailure(code: number, description: string): PageFailure {
  // Android identifies these two only in the description.
  if (description === 'net::ERR_INTERNET_DISCONNECTED') {
    return 'offline';
  }
  if (description.startsWith('SSL error')) {
    return 'insecure';
  }
  return FAILURES_BY_CODE.get(code) ?? 'unreachable';
}
