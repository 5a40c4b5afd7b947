import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { startIndexing } from '../../stores/search/indexing';
import { getSearchSources } from '../../stores/search/searchSources';
import { combineUnsubscribes } from '../../utils/emitter';
import { StateView } from '../common';

/** The state before a query. The index is built meanwhile, so the first keystroke need not wait. */
export function SearchStart(): ReactElement {
  const { t } = useTranslation();
  const sources = getSearchSources(useStores().collections);

  useEffect(
    () =>
      combineUnsubscribes(
        ...sources.map(({ collection, indexRecord }) =>
          startIndexing(collection.getRecords(), indexRecord),
        ),
      ),
    [sources],
  );

  return (
    <StateView
      icon="search"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}
