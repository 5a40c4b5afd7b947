import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { PremiumFeatures } from '../../components/premium/PremiumFeatures';
import { Upsell } from '../../components/premium/Upsell';
import { useSetting } from '../../hooks/useSetting';

export function PremiumScreen(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useSetting('premium');
  return (
    <Screen title={t('premium.title')}>
      {isPremium ? <PremiumFeatures /> : <Upsell />}
    </Screen>
  );
}
