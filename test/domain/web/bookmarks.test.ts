import {
  createBookmarkContent,
  getIconLetter,
} from '../../../src/domain/web/bookmarks';
import { JOURNAL, NEWS } from '../../fixtures/web';

const UNTITLED = { title: '', url: 'https://www.example.com/a' };

test('createBookmarkContent sorts a new bookmark last', () => {
  expect(createBookmarkContent([NEWS, JOURNAL], UNTITLED).order).toBe(3);
});

test('createBookmarkContent names an untitled bookmark after its host', () => {
  expect(createBookmarkContent([], UNTITLED).title).toBe('example.com');
});

test.each([
  ['news', 'N'],
  ['【公式】文具店', '公'],
  ['ﾃﾞｽｸ', 'デ'],
  ['📰 daily', 'D'],
  ['📰', 'E'],
])('getIconLetter of %s is %s', (title, expectedLetter) => {
  expect(getIconLetter(title, 'example.com')).toBe(expectedLetter);
});
