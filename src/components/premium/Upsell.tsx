import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useCloudProvider } from '../../hooks/sync/useCloudProvider';
import { IconBadge, ListRow, RowGroup } from '../common';
import { HeroLayout } from './HeroLayout';
import { PendingPaymentBanner } from './PendingPaymentBanner';
import { PurchaseBar } from './PurchaseBar';

const BENEFITS = [
  { id: 'sync', icon: 'cloud', accent: accents.blue },
  { id: 'menu', icon: 'apps', accent: accents.violet },
  { id: 'privacy', icon: 'shield-checkmark', accent: accents.emerald },
] as const;

export function Upsell(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices().device;
  const { providerName } = useCloudProvider();
  return (
    <>
      <PendingPaymentBanner />
      <HeroLayout
        hasBottomBar
        headline={t('premium.headline')}
        tagline={t('premium.tagline')}
      >
        <RowGroup>
          {BENEFITS.map(({ id, icon, accent }) => (
            <ListRow
              key={id}
              leading={<IconBadge icon={icon} accent={accent} />}
              title={t(`premium.benefits.${id}.title`, {
                devices: t(`premium.deviceNames.${platform}`),
              })}
              subtitle={t(`premium.benefits.${id}.message`, {
                provider: providerName,
              })}
            />
          ))}
        </RowGroup>
      </HeroLayout>
      <PurchaseBar />
    </>
  );
}
