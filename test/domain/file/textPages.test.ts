import {
  splitIntoBlocks,
  splitIntoPages,
} from '../../../src/domain/file/textPages';

test('splitIntoPages ends a page at a line break', () => {
  const pages = splitIntoPages('abcdef\n'.repeat(10_000));
  expect(pages.map(page => page.length)).toEqual([49_994, 20_006]);
});

test('splitIntoPages loses no character', () => {
  const text = 'pen ノート😀\r\n'.repeat(20_000);
  expect(splitIntoPages(text).join('')).toBe(text);
});

test('splitIntoPages divides a 10 MB line', () => {
  expect(splitIntoPages('x'.repeat(10_000_000))).toHaveLength(200);
});

test('splitIntoBlocks normalizes CRLF and CR', () => {
  expect(splitIntoBlocks('a\r\nb\rc\n\nd')).toEqual(['a\nb\nc\n\nd']);
});

test.each([
  ['after 30 lines', `${'a\n'.repeat(30)}b`, [59, 1]],
  ['a long line after a space', 'abcdef '.repeat(300), [1498, 602]],
  ['before a surrogate pair', `a${'😀'.repeat(800)}`, [1499, 102]],
  ['nothing at exactly the limit', 'a'.repeat(1500), [1500]],
])('splitIntoBlocks splits %s', (_, page, expectedLengths) => {
  expect(splitIntoBlocks(page).map(block => block.length)).toEqual(
    expectedLengths,
  );
});
