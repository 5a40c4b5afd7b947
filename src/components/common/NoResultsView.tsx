import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { truncateText } from '../../utils/text';
import { StateView } from './StateView';

type NoResultsViewProps = { query: string };

export function NoResultsView({ query }: NoResultsViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon="search"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage', {
        query: truncateText(query.trim()),
      })}
    />
  );
}
