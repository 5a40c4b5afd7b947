import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../common';
import { SyncBanner } from '../sync/SyncBanner';
import { SyncSettingsRows } from '../sync/SyncSettingsRows';
import { EditMenuRow } from './EditMenuRow';
import { HeroLayout } from './HeroLayout';

/** Replaces the upsell after a purchase, with the controls that it unlocked. */
export function PremiumFeatures(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SyncBanner />
      <HeroLayout
        headline={t('premium.ownedHeadline')}
        tagline={t('premium.ownedTagline')}
      >
        <RowGroup>
          <SyncSettingsRows />
          <EditMenuRow />
        </RowGroup>
      </HeroLayout>
    </>
  );
}
