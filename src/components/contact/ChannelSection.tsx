import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useOpenChannel } from '../../hooks/contact/useOpenChannel';
import { useTextActions } from '../../hooks/useTextActions';
import type { ContactChannel } from '../../types/contact';
import {
  IconBadge,
  IconButton,
  ListRow,
  RowDivider,
  RowGroup,
  SectionTitle,
} from '../common';
import { CHANNEL_BADGES } from './channels';

type ChannelSectionProps = { channel: ContactChannel; values: string[] };

/** Lists a contact's phone numbers or e-mail addresses, each with a copy button. */
export function ChannelSection({
  channel,
  values,
}: ChannelSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const openChannel = useOpenChannel(channel);
  const { copyText } = useTextActions();
  if (values.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`contact.${channel}.title`)} />
      <RowGroup>
        {values.map(value => (
          <View key={value} style={styles.row}>
            {/* The divider of the ListRow ends before the copy button. */}
            <RowDivider />
            <View style={styles.value}>
              <ListRow
                title={value}
                aria-label={t(`contact.${channel}.openValue`, { value })}
                leading={<IconBadge {...CHANNEL_BADGES[channel]} size={34} />}
                trailing={null}
                onPress={() => openChannel(value)}
              />
            </View>
            <IconButton
              icon="copy-outline"
              variant="link"
              label={t('contact.copyValue', { value })}
              onPress={() => copyText(value)}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  value: { flex: 1 },
});
