import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { IconBadge, ListRow } from '../common';

export function BackupSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon="archive" accent={accents.teal} />}
      title={t('backup.title')}
      subtitle={t('backup.rowHint')}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
