import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { RETENTION_DAYS } from '../../domain/trash/retention';
import { useLoadStatus } from '../../hooks/useLoadStatus';
import { useRecords } from '../../hooks/useRecords';
import { IconBadge, ListRow } from '../common';

export function TrashSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trash } = useStores();
  const isLoaded = useLoadStatus(trash.sources) === 'ready';
  const count = useRecords(trash).length;

  useEffect(() => {
    if (isLoaded) {
      trash.purgeExpiredEntries();
    }
  }, [trash, isLoaded]);

  return (
    <ListRow
      leading={<IconBadge icon="trash" accent={accents.rose} />}
      title={t('trash.title')}
      subtitle={
        isLoaded
          ? t('trash.itemCount', { count })
          : t('trash.keptFor', { dayCount: RETENTION_DAYS })
      }
      onPress={() => navigation.navigate('Trash')}
    />
  );
}
