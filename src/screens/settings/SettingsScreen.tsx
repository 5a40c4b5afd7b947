import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackupSettingsRow } from '../../components/backup/BackupSettingsRow';
import {
  IconBadge,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../components/common';
import { SlideIntervalRow } from '../../components/photo/SlideIntervalRow';
import { PremiumSettingsRows } from '../../components/premium/PremiumSettingsRows';
import { RefundBanner } from '../../components/premium/RefundBanner';
import { AppearanceRow } from '../../components/settings/AppearanceRow';
import { ShowSecondsRow } from '../../components/settings/ShowSecondsRow';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { SyncSettingsRows } from '../../components/sync/SyncSettingsRows';
import { TrashSettingsRow } from '../../components/trash/TrashSettingsRow';
import { WeatherSettingsRow } from '../../components/weather/WeatherSettingsRow';
import { accents } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../types/navigation';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Screen title={t('settings.title')}>
      <SyncBanner />
      <RefundBanner />
      <ScrollContent>
        <SectionTitle title={t('desk.title')} />
        <RowGroup>
          <ShowSecondsRow />
          <WeatherSettingsRow />
          <SlideIntervalRow />
        </RowGroup>
        <SectionTitle title={t('settings.premium')} />
        <RowGroup>
          <SyncSettingsRows />
          <PremiumSettingsRows />
        </RowGroup>
        <SectionTitle title={t('settings.general')} />
        <RowGroup>
          <AppearanceRow />
          <BackupSettingsRow />
          <TrashSettingsRow />
        </RowGroup>
        <SectionTitle title={t('settings.about')} />
        <RowGroup>
          <ListRow
            leading={
              <IconBadge icon="shield-checkmark" accent={accents.emerald} />
            }
            title={t('settings.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            leading={<IconBadge icon="code-slash" accent={accents.sky} />}
            title={t('settings.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <ListRow
            leading={
              <IconBadge icon="information-circle" accent={accents.slate} />
            }
            title={t('settings.version')}
            value={device.appVersion}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
