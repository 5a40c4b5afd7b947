import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { getHostName } from '../../domain/web/url';
import { IconBadge, ListRow, RowGroup } from '../common';

type OpenAddressRowProps = { url: string };

export function OpenAddressRow({ url }: OpenAddressRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <RowGroup>
        <ListRow
          title={t('web.openAddress', { hostName: getHostName(url) })}
          leading={
            <IconBadge icon={TOOLS.web.icon} accent={TOOLS.web.accent} />
          }
          onPress={() => navigation.navigate('Browser', { url })}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginBottom: spacing.lg } });
