import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accents } from '../../constants/theme';
import { IconBadge, ListRow } from '../common';

export function EditMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge icon="apps" accent={accents.violet} />}
      title={t('premium.menuEditor.title')}
      subtitle={t('premium.menuEditor.description')}
      onPress={() => navigation.navigate('MenuEditor')}
    />
  );
}
