import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Contact } from '../../types/contact';
import { Card, ScrollContent, SectionTitle, Text } from '../common';
import { ChannelButton } from './ChannelButton';
import { CHANNELS } from './channels';
import { ChannelSection } from './ChannelSection';
import { ContactAvatar } from './ContactAvatar';

type ContactDetailsProps = { contact: Contact };

export function ContactDetails({ contact }: ContactDetailsProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { name, reading, note } = contact;
  return (
    <ScrollContent contentContainerStyle={isLandscape && styles.columns}>
      <Card style={[styles.profile, isLandscape && styles.profileColumn]}>
        <ContactAvatar name={name} size={84} />
        <View style={styles.names}>
          <Text
            selectable
            role="heading"
            variant="display"
            weight="bold"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {name}
          </Text>
          {reading !== '' && (
            <Text variant="label" color="textMuted" align="center">
              {reading}
            </Text>
          )}
        </View>
        <View style={styles.buttons}>
          {CHANNELS.map(channel => (
            <ChannelButton
              key={channel}
              channel={channel}
              values={contact[channel]}
            />
          ))}
        </View>
      </Card>
      <View style={isLandscape && styles.valueColumn}>
        {CHANNELS.map(channel => (
          <ChannelSection
            key={channel}
            channel={channel}
            values={contact[channel]}
          />
        ))}
        {note !== '' && (
          <>
            <SectionTitle title={t('contact.note')} />
            <Card>
              <Text selectable style={styles.note}>
                {note}
              </Text>
            </Card>
          </>
        )}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  profileColumn: { flex: 2 },
  valueColumn: { flex: 3, marginTop: -spacing.md },
  profile: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
  names: { alignSelf: 'stretch', gap: 2 },
  buttons: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  note: { lineHeight: 23 },
});
