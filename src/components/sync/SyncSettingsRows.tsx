import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { getLocalDate } from '../../domain/time/calendar';
import { useCloudProvider } from '../../hooks/sync/useCloudProvider';
import { useSetting } from '../../hooks/useSetting';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../utils/formatting';
import { IconBadge, ListRow, SwitchRow } from '../common';
import { SyncNowRow } from './SyncNowRow';

export function SyncSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useStores();
  const { providerName, hasInAppSignIn, signIn } = useCloudProvider();
  const isPremium = useSetting('premium');
  const isEnabled = useSetting('syncEnabled');
  const lastSyncAt = useSetting('lastSyncAt');
  const today = useToday();

  function getSubtitle(): string {
    if (!isPremium || !isEnabled) {
      return t('sync.description', { provider: providerName });
    }
    if (lastSyncAt === undefined) {
      return t('sync.neverSynced');
    }
    return getLocalDate(lastSyncAt) === today
      ? t('sync.syncedToday', { time: formatDate(lastSyncAt, 'time') })
      : t('sync.syncedOn', { dateTime: formatDate(lastSyncAt, 'dateTime') });
  }

  async function handleChange(isOn: boolean): Promise<void> {
    await sync.setSyncEnabled(isOn);
    if (
      hasInAppSignIn &&
      sync.state.getState().lastResult?.failure === 'signedOut'
    ) {
      signIn();
    }
  }

  const rowProps = {
    leading: <IconBadge icon="cloud" accent={accents.blue} />,
    title: t('sync.title'),
    subtitle: getSubtitle(),
  };
  if (!isPremium) {
    return (
      <ListRow {...rowProps} onPress={() => navigation.navigate('Premium')} />
    );
  }
  return (
    <>
      <SwitchRow {...rowProps} isOn={isEnabled} onChange={handleChange} />
      {isEnabled && <SyncNowRow />}
    </>
  );
}
