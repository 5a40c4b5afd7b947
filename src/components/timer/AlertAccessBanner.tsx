import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlertWarning } from '../../hooks/timer/useAlertWarning';
import { Banner, TopBar } from '../common';

export function AlertAccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const warning = useAlertWarning();
  if (!warning) {
    return null;
  }
  return (
    <TopBar>
      <Banner
        icon="notifications-off"
        title={t('timer.access.title')}
        {...warning}
      />
    </TopBar>
  );
}
