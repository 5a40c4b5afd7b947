import { formatMemoText, summarizeMemo } from '../../../src/domain/memo/text';
import { countCharacters } from '../../../src/utils/text';

test.each([
  [
    { title: 'Agenda', body: 'Budget' },
    { title: 'Agenda', body: 'Budget' },
  ],
  [
    { title: '', body: 'Gifts\nInk' },
    { title: 'Gifts', body: 'Ink' },
  ],
  [
    { title: ' ', body: '\n Gifts \r\n\r\nInk' },
    { title: 'Gifts', body: 'Ink' },
  ],
  [
    { title: '', body: '' },
    { title: '', body: '' },
  ],
])('summarizeMemo turns %j into %j', (memo, expected) => {
  expect(summarizeMemo(memo)).toEqual(expected);
});

test('a first line that is too long for a title stays in the body', () => {
  const body = 'a'.repeat(61);
  expect(summarizeMemo({ title: '', body })).toEqual({
    title: `${'a'.repeat(60)}…`,
    body,
  });
});

test('a first line of 60 emoji is the title alone', () => {
  const firstLine = '😀'.repeat(60);
  expect(summarizeMemo({ title: '', body: firstLine })).toEqual({
    title: firstLine,
    body: '',
  });
});

test('countCharacters counts a surrogate pair once', () => {
  expect(countCharacters('𠮷田😀')).toBe(3);
});

test('formatMemoText omits a missing title', () => {
  expect(formatMemoText({ title: '', body: 'Budget' })).toBe('Budget');
});
