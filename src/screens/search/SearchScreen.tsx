import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LoadGate,
  Screen,
  SearchBar,
  StateView,
  TopBar,
} from '../../components/common';
import { SearchResults } from '../../components/search/SearchResults';
import { useStores } from '../../context/StoresContext';
import { getSearchSources } from '../../stores/search/searchSources';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const sources = getSearchSources(useStores().collections);
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  return (
    <Screen title={t('common.search')}>
      <TopBar>
        <SearchBar
          autoFocus
          label={t('search.label')}
          onChangeQuery={setTypedQuery}
        />
      </TopBar>
      <LoadGate sources={sources.map(source => source.collection)}>
        {query === '' ? (
          <StateView
            icon="search"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        ) : (
          <SearchResults query={query} />
        )}
      </LoadGate>
    </Screen>
  );
}
