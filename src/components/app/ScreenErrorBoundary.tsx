import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../common';

type ScreenErrorBoundaryProps = { children: ReactNode };

export function ScreenErrorBoundary({
  children,
}: ScreenErrorBoundaryProps): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ErrorFallback}>{children}</ErrorBoundary>
  );
}

function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <StateView
        icon="construct"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{
          icon: 'refresh',
          label: t('common.retry'),
          onPress: resetErrorBoundary,
        }}
      />
    </Screen>
  );
}
