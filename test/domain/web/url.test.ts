import { URL as PolyfillUrl } from 'react-native-url-polyfill';
import { getHostName, parseWebUrl } from '../../../src/domain/web/url';
import { SCRIPT_URL } from '../../fixtures/web';

describe.each([
  ['the standard URL', URL],
  ['the phone’s URL polyfill', PolyfillUrl],
])('with %s', (_name, urlClass) => {
  beforeAll(() => {
    globalThis.URL = urlClass;
  });

  test.each([
    ['example.com', 'https://example.com/'],
    ['example.com:8080', 'https://example.com:8080/'],
    ['localhost:3000/a', 'https://localhost:3000/a'],
    ['192.0.2.1:8080', 'https://192.0.2.1:8080/'],
    [' HTTP://Example.com/Path\n', 'http://example.com/Path'],
    ['http://intranet', 'http://intranet/'],
    [
      'example.com/?next=http://example.org',
      'https://example.com/?next=http://example.org',
    ],
    ['example.com/a b', 'https://example.com/a%20b'],
    ['ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ。ｃｏｍ／ａ', 'https://example.com/a'],
    ['https://example.com/Ａ', 'https://example.com/%EF%BC%A1'],
    ['日本語.example', 'https://xn--wgv71a119e.example/'],
    [
      'https://日本語。ＥＸＡＭＰＬＥ/あ',
      'https://xn--wgv71a119e.example/%E3%81%82',
    ],
  ])('parseWebUrl reads %j as %s', (input, url) => {
    expect(parseWebUrl(input)).toEqual({ isValid: true, url });
  });

  test.each([
    ['　', 'empty'],
    [SCRIPT_URL, 'unsupportedScheme'],
    [` ${SCRIPT_URL.toUpperCase()}`, 'unsupportedScheme'],
    ['file:///notes.txt', 'unsupportedScheme'],
    ['data:text/html,hello', 'unsupportedScheme'],
    ['tel:110', 'unsupportedScheme'],
    ['com.example.app://open', 'unsupportedScheme'],
    ['\u0001file:///notes.txt', 'malformed'],
    ['fi\nle:///notes.txt', 'malformed'],
    ['not a url', 'malformed'],
    ['see example.com', 'malformed'],
    ['https://', 'malformed'],
    ['example.com:99999', 'malformed'],
    ['https://example.com\nhttps://example.org', 'malformed'],
    ['https://example.com@example.org', 'hasCredentials'],
    ['name@example.com', 'hasCredentials'],
  ])('parseWebUrl refuses %j as %s', (input, error) => {
    expect(parseWebUrl(input)).toEqual({ isValid: false, error });
  });

  test('parseWebUrl refuses a URL that passes the limit once encoded', () => {
    expect(parseWebUrl(`example.com/${'あ'.repeat(900)}`).error).toBe(
      'tooLong',
    );
  });

  test.each([
    ['https://www.example.com:8080/a', 'example.com'],
    ['https://a.example/@b', 'a.example'],
    ['https://xn--wgv71a119e.example/', '日本語.example'],
    ['https://ex\u0430mple.test/', 'xn--exmple-4nf.test'],
    ['about:blank', ''],
    ['not a url', ''],
  ])('getHostName shows %s as %j', (url, expectedHostName) => {
    expect(getHostName(url)).toBe(expectedHostName);
  });
});
