import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate, Screen, SearchBar, TopBar } from '../../components/common';
import { SearchResults } from '../../components/search/SearchResults';
import { SearchStart } from '../../components/search/SearchStart';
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
        {query === '' ? <SearchStart /> : <SearchResults query={query} />}
      </LoadGate>
    </Screen>
  );
}
