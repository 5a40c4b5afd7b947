import { isMainlyJapanese } from '../../../src/domain/extraction';
import cases from '../../fixtures/japanese-text.json';

test.each(cases)(
  'isMainlyJapanese returns $expected for $text',
  ({ text, expected }) => {
    expect(isMainlyJapanese(text)).toBe(expected);
  },
);

test.each([
  ['counts ー as Japanese', 'コーab', true],
  ['counts 々 as Japanese', '時々ab', true],
  ['counts full-width Latin letters as Latin', 'あＡＢ', false],
  ['counts a surrogate pair once', '𠮷ab', false],
  ['ignores Japanese punctuation', '「・」、。a', false],
  ['ignores a URL with no scheme', '見本 example.co.jp/about', true],
  ['keeps the words that touch a URL', 'https://example.comを確認 ok', true],
])('isMainlyJapanese %s', (_, text, expected) => {
  expect(isMainlyJapanese(text)).toBe(expected);
});
