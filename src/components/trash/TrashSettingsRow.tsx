import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { RETENTION_DAYS } from '../../domain/trash/retention';
import { useFocusedSnapshot } from '../../hooks/useFocusedSnapshot';
import { IconBadge, ListRow } from '../common';

export function TrashSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trash } = useStores();
  const count = useFocusedSnapshot(trash.subscribe, trash.countEntries);
  return (
    <ListRow
      leading={<IconBadge icon="trash" accent={accents.rose} />}
      title={t('trash.title')}
      subtitle={
        count === undefined
          ? t('trash.keptFor', { dayCount: RETENTION_DAYS })
          : t('trash.itemCount', { count })
      }
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
