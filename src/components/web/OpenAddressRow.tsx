import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { getHostName } from '../../domain/web/url';
import { Card, IconBadge, ListRow } from '../common';

type OpenAddressRowProps = { url: string };

export function OpenAddressRow({ url }: OpenAddressRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="flush" style={styles.card}>
      <ListRow
        title={t('web.openAddress', { hostName: getHostName(url) })}
        leading={<IconBadge icon={TOOLS.web.icon} accent={TOOLS.web.accent} />}
        onPress={() => navigation.navigate('Browser', { url })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.lg } });
