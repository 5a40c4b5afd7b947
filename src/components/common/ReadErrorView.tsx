import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateView } from './StateView';

type ReadErrorViewProps = { onRetry: () => void };

export function ReadErrorView({ onRetry }: ReadErrorViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateView
      icon="alert-circle"
      title={t('common.storage.readFailedTitle')}
      message={t('common.storage.readFailedMessage')}
      action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
    />
  );
}
