import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../context/StoresContext';
import { useAppStoreName } from '../../hooks/premium/useAppStoreName';
import { Banner, TopBar } from '../common';

export function PendingPaymentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const appStoreName = useAppStoreName();
  const { isPaymentPending } = useStore(useStores().premium.state);
  if (!isPaymentPending) {
    return null;
  }
  return (
    <TopBar>
      <Banner
        icon="hourglass"
        title={t('premium.pendingTitle')}
        message={t('premium.pendingMessage', { store: appStoreName })}
      />
    </TopBar>
  );
}
