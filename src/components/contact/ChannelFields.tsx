import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/theme';
import type { ContactForm } from '../../hooks/contact/useContactForm';
import type { ContactChannel } from '../../types/contact';
import { FormTextField, Icon, IconButton, Text, Touchable } from '../common';

type ChannelFieldsProps = {
  control: ContactForm['control'];
  channel: ContactChannel;
};

const INPUT_MODES = { phones: 'tel', emails: 'email' } as const;

/** One input for each phone number or e-mail address. */
export function ChannelFields({
  control,
  channel,
}: ChannelFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: channel });
  const addLabel = t(`contact.${channel}.add`);
  return (
    <View>
      <Text aria-hidden variant="label" weight="semibold">
        {t(`contact.${channel}.title`)}
      </Text>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.field}>
            <FormTextField
              isLabelHidden
              control={control}
              name={`${channel}.${index}.value`}
              // The first phone field shows the channelRequired error.
              deps={['phones.0.value']}
              label={t(`contact.${channel}.field`, { position: index + 1 })}
              placeholder={t(`contact.${channel}.placeholder`)}
              inputMode={INPUT_MODES[channel]}
              autoCapitalize="none"
              autoCorrect={false}
            />
          </View>
          {fields.length > 1 && (
            <View style={styles.removeButton}>
              <IconButton
                icon="remove-circle-outline"
                label={t(`contact.${channel}.remove`, { position: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      <Touchable
        aria-label={addLabel}
        onPress={() => append({ value: '' })}
        style={styles.addButton}
      >
        <Icon name="add-circle" size={20} color="primary" />
        <Text variant="label" weight="semibold" color="primary">
          {addLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: 6 },
  field: { flex: 1 },
  removeButton: { paddingTop: 2 },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -spacing.sm,
  },
});
