import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useSetting } from '../../hooks/useSetting';
import { Banner, TopBar } from '../common';

/** Reports that premium was revoked, until the user closes it or has premium again. */
export function RefundBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { premium } = useStores();
  const hasRefundNotice = useSetting('hasRefundNotice');
  if (!hasRefundNotice) {
    return null;
  }
  return (
    <TopBar>
      <Banner
        icon="information-circle"
        title={t('premium.refundTitle')}
        message={t('premium.refundMessage')}
        action={{
          label: t('common.close'),
          onPress: premium.dismissRefundNotice,
        }}
      />
    </TopBar>
  );
}
