import type { ReactElement } from 'react';
import { useStores } from '../../context/StoresContext';
import { getBookmarkTitle } from '../../domain/web/bookmarks';
import { useContentStyle } from '../../hooks/useContentStyle';
import { moveRecord } from '../../storage/moveRecord';
import { SortableList } from '../common';
import type { BookmarkListProps } from './BookmarkList';

export function BookmarkReorderList({
  bookmarks,
  renderCard,
}: BookmarkListProps): ReactElement {
  const collection = useStores().collections.bookmarks;
  const contentStyle = useContentStyle();

  function handleMove(fromIndex: number, toIndex: number): void {
    moveRecord(collection, bookmarks, fromIndex, toIndex);
  }

  return (
    <SortableList
      data={bookmarks}
      renderRow={renderCard}
      getTitle={getBookmarkTitle}
      onMove={handleMove}
      contentContainerStyle={contentStyle}
    />
  );
}
