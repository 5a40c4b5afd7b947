import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, StateView } from '../../components/common';
import { BrowserView } from '../../components/web/BrowserView';
import { TOOLS } from '../../constants/tools';
import { MAX_URL_LENGTH, parseWebUrl } from '../../domain/web/url';
import type { ScreenProps } from '../../types/navigation';

/** Validates the URL before it loads, because sync and backups bypass the bookmark form. */
export function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactElement {
  const { t } = useTranslation();
  const result = parseWebUrl(route.params.url);
  if (result.isValid) {
    return <BrowserView key={result.url} initialUrl={result.url} />;
  }
  return (
    <Screen title={t('tools.web')}>
      <StateView
        icon="ban"
        accent={TOOLS.web.accent}
        title={t('web.refusedTitle')}
        message={t(`web.urlErrors.${result.error}`, {
          maxLength: MAX_URL_LENGTH,
        })}
      />
    </Screen>
  );
}
