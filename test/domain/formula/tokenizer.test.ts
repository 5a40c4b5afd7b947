import {
  formatReference,
  parseReferencedRange,
  parseReference,
} from '../../../src/domain/formula/reference';
import { tokenizeFormula } from '../../../src/domain/formula/tokenizer';

describe('tokenizeFormula', () => {
  test('gives each token its offsets in the source', () => {
    expect(tokenizeFormula('＝sum( ａ1:$B$2')).toEqual([
      { type: 'symbol', text: '=', start: 0, end: 1 },
      { type: 'name', text: 'SUM', start: 1, end: 4 },
      { type: 'symbol', text: '(', start: 4, end: 5 },
      { type: 'reference', text: 'A1:$B$2', start: 6, end: 13 },
    ]);
  });

  test.each([
    ['1.5e-3', 'number', '1.5E-3'],
    ['a:c', 'reference', 'A:C'],
    ['2:3', 'reference', '2:3'],
    ['$2:3', 'reference', '$2:3'],
    ['LOG10(', 'name', 'LOG10'],
    ['<>', 'symbol', '<>'],
    ['#REF', 'error', '#REF'],
    ['"Ａ1 ""x"""', 'string', 'Ａ1 "x"'],
    ['“pen”', 'string', 'pen'],
    ['"a “b”"', 'string', 'a “b”'],
    ['"A1', 'invalid', '"A1'],
    ['?', 'invalid', '?'],
  ])('%s starts with the %s token %s', (source, type, text) => {
    expect(tokenizeFormula(source)[0]).toMatchObject({ type, text });
  });
});

test.each(['A1', '$A1', 'A$1', '$Z$100', 'B5:$A1', 'A:$C', '$2:3', 'AA101'])(
  'formatReference restores %s',
  text => {
    expect(formatReference(parseReference(text))).toBe(text);
  },
);

test.each([
  ['C5:B2', { top: 1, left: 1, bottom: 4, right: 2 }],
  ['B:B', { top: 0, left: 1, bottom: 99, right: 1 }],
  ['2:2', { top: 1, left: 0, bottom: 1, right: 25 }],
  ['A0', undefined],
])('parseReferencedRange reads %s as %j', (text, expected) => {
  expect(parseReferencedRange(text)).toEqual(expected);
});
