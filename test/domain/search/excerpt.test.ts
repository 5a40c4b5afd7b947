import fc from 'fast-check';
import { createExcerpt } from '../../../src/domain/search/excerpt';

function formatExcerpt(text, query) {
  return createExcerpt(text, query)
    .map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

test.each([
  ['明日のミーティング資料', 'ﾐｰﾃｨﾝｸﾞ', '明日の[ミーティング]資料'],
  ['ﾐｰﾃｨﾝｸﾞ資料', 'んぐ', 'ﾐｰﾃｨ[ﾝｸﾞ]資料'],
  ['ｶﾞｲﾄﾞの資料です', '資料', 'ｶﾞｲﾄﾞの[資料]です'],
  ['㈱見本商事', '見本', '㈱[見本]商事'],
  ['㈱見本商事', '株', '[㈱]見本商事'],
  ['Cafe\u0301 menu', 'café', '[Cafe\u0301] menu'],
  ['山田　太郎様', '山田太郎', '[山田 太郎]様'],
  ['Große Straße', 'strasse', 'Große [Straße]'],
  ['😀𠮷田さん', '𠮷田', '😀[𠮷田]さん'],
  ['Tea, more tea, cake', 'cake tea', '[Tea], more [tea], [cake]'],
  ['1+(2*3)', '(2*', '1+[(2*]3)'],
  ['Call 03-1234-5678 today', '031234', 'Call [03-1234]-5678 today'],
  ['Call 0312345678', '1234-5678', 'Call 03[12345678]'],
  ['One\n\nTwo', 'two', 'One [Two]'],
  ['One\n\nTwo', '', 'One Two'],
  ['One', 'three', 'One'],
])('%j searched for %j is shown as %j', (text, query, expected) => {
  expect(formatExcerpt(text, query)).toBe(expected);
});

test('an excerpt starts at a word shortly before a late match', () => {
  expect(formatExcerpt(`${'minutes '.repeat(1000)}budget`, 'budget')).toBe(
    '…minutes minutes minutes [budget]',
  );
});

test('full-width characters count double in the context before a match', () => {
  expect(formatExcerpt(`${'あ'.repeat(1000)}資料`, '資料')).toBe(
    `…${'あ'.repeat(14)}[資料]`,
  );
});

test('an excerpt ends after 240 characters', () => {
  expect(formatExcerpt(`z${'a'.repeat(1000)}`, 'z')).toBe(
    `[z]${'a'.repeat(239)}…`,
  );
});

test('a match is highlighted exactly after any text that changes length', () => {
  const prefixes = fc.string({
    unit: fc.constantFrom(
      'ｶﾞ',
      '㈱',
      '㌔',
      '😀',
      'İ',
      'e\u0301',
      'a',
      ' ',
      '\n',
    ),
    maxLength: 700,
    size: 'max',
  });
  fc.assert(
    fc.property(prefixes, prefix => {
      expect(formatExcerpt(`${prefix}ﾐｰﾃｨﾝｸﾞ資料`, 'みーてぃんぐ')).toContain(
        '[ﾐｰﾃｨﾝｸﾞ]資料',
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
