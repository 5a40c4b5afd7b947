import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ContactForm } from '../../hooks/contact/useContactForm';
import { FormTextField } from '../common';
import { ChannelFields } from './ChannelFields';

type ContactFieldsProps = {
  form: ContactForm;
  autoFocus?: boolean;
  hasTwoColumns?: boolean;
};

/** Every input of a contact. The screen or bottom sheet around it provides the scrolling. */
export function ContactFields({
  form: { control, setFocus },
  autoFocus,
  hasTwoColumns,
}: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const pairStyle = [styles.fields, hasTwoColumns && styles.columns];
  const cellStyle = hasTwoColumns && styles.column;
  return (
    <View style={styles.fields}>
      <View style={pairStyle}>
        <View style={cellStyle}>
          <FormTextField
            control={control}
            name="name"
            label={t('common.name')}
            autoFocus={autoFocus}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('reading')}
          />
        </View>
        <View style={cellStyle}>
          <FormTextField
            control={control}
            name="reading"
            label={t('contact.reading')}
            placeholder={t('contact.readingPlaceholder')}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('phones.0.value')}
          />
        </View>
      </View>
      <View style={pairStyle}>
        <View style={cellStyle}>
          <ChannelFields control={control} channel="phones" />
        </View>
        <View style={cellStyle}>
          <ChannelFields control={control} channel="emails" />
        </View>
      </View>
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('contact.note')}
        placeholder={t('contact.notePlaceholder')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 14 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
