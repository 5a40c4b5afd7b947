import type { RecordContent } from '../../types/record';
import type { Bookmark, BookmarkFields } from '../../types/web';
import { getNextOrder } from '../ordering';
import { createRecordFilter } from '../search/matcher';
import { getHostName } from './url';

/** Latin, Greek and Cyrillic letters, digits, kana, kanji and Hangul. */
const LETTER_PATTERN = /[\dA-Za-zÀ-ÖØ-öø-ɏΑ-ӿぁ-ゖァ-ヺ一-鿿가-힣]/;

export const filterBookmarks = createRecordFilter<Bookmark>(
  ({ title, url }) => `${title}\n${url}`,
);

export function findBookmark(
  bookmarks: readonly Bookmark[],
  url: string,
): Bookmark | undefined {
  return bookmarks.find(bookmark => bookmark.url === url);
}

export function getBookmarkTitle({ title, url }: BookmarkFields): string {
  return title || getHostName(url) || url;
}

/** The content of a new bookmark that sorts after `bookmarks`. */
export function createBookmarkContent(
  bookmarks: readonly Bookmark[],
  fields: BookmarkFields,
): RecordContent<Bookmark> {
  return {
    title: getBookmarkTitle(fields),
    url: fields.url,
    order: getNextOrder(bookmarks),
  };
}

/** The first letter or digit of the title, or else of the host name. */
export function getIconLetter(title: string, hostName: string): string {
  const text = (title + hostName).normalize('NFKC').toUpperCase();
  return LETTER_PATTERN.exec(text)?.[0] ?? '#';
}
