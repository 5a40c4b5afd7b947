import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { filterBookmarks } from '../../domain/web/bookmarks';
import { parseWebUrl } from '../../domain/web/url';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { Bookmark } from '../../types/web';
import { NoResultsView, SearchBar, TopBar } from '../common';
import { OpenAddressRow } from './OpenAddressRow';

export type BookmarkListProps = {
  bookmarks: Bookmark[];
  renderCard: (bookmark: Bookmark, dragHandle?: ReactElement) => ReactElement;
};

/** The search bar also accepts an address, which opens without being saved. */
export function BookmarkList({
  bookmarks,
  renderCard,
}: BookmarkListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle({ hasAddButton: true });
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const matches = filterBookmarks(bookmarks, query);
  const address = parseWebUrl(query);
  return (
    <>
      <TopBar>
        <SearchBar label={t('web.search')} onChangeQuery={setTypedQuery} />
      </TopBar>
      {matches.length === 0 && !address.isValid ? (
        <NoResultsView query={query} />
      ) : (
        <FlatList
          data={matches}
          windowSize={5}
          renderItem={({ item }) => renderCard(item)}
          ListHeaderComponent={
            address.isValid ? <OpenAddressRow url={address.url} /> : null
          }
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
        />
      )}
    </>
  );
}
