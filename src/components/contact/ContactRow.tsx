import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { summarizeContact } from '../../domain/contact/text';
import { findMatchingLines } from '../../domain/search/matcher';
import type { Contact } from '../../types/contact';
import { RowDivider, Text, Touchable } from '../common';
import { ExcerptText } from '../search/ExcerptText';
import { ContactAvatar } from './ContactAvatar';

type ContactRowProps = {
  contact: Contact;
  isFirst: boolean;
  isLast: boolean;
  /** Fixes the height of a row in the full list. */
  height?: number;
  /** Makes the row a search result, which shows the matching text. */
  query?: string;
  onShowActions: (contact: Contact) => void;
};

const AVATAR_SIZE = 40;

function formatMatchingValues(contact: Contact, query: string): string {
  return findMatchingLines(summarizeContact(contact).body, query).join(' · ');
}

/** The rows of a section join into one card. */
export const ContactRow = memo(function ContactRowView({
  contact,
  isFirst,
  isLast,
  height,
  query,
  onShowActions,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, phones, emails } = contact;
  const subtitle = phones[0] ?? emails[0] ?? '';
  return (
    <Touchable
      aria-label={compact([name, subtitle]).join(', ')}
      onPress={() => navigation.navigate('ContactDetail', { contactId: id })}
      onLongPress={() => onShowActions(contact)}
      accessibilityActions={[{ name: 'showActions', label: t('common.more') }]}
      onAccessibilityAction={() => onShowActions(contact)}
      style={[
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        { height },
      ]}
    >
      {!isFirst && <RowDivider leftInset={AVATAR_SIZE + 2 * spacing.md} />}
      <ContactAvatar name={name} size={AVATAR_SIZE} />
      {query ? (
        <View style={[styles.texts, styles.excerpts]}>
          <ExcerptText variant="title" text={name} query={query} />
          <ExcerptText
            variant="body"
            text={formatMatchingValues(contact, query) || subtitle}
            query={query}
          />
        </View>
      ) : (
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  texts: { flex: 1, gap: 2 },
  excerpts: { paddingVertical: 10 },
}));
