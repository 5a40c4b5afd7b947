import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useContactEditor } from '../../hooks/contact/useContactEditor';
import type { Contact } from '../../types/contact';
import { Card, DiscardGuard, Screen, ScrollContent } from '../common';
import { ContactFields } from './ContactFields';

type ContactEditorProps = {
  /** Undefined for a new contact. */
  initialContact: Contact | undefined;
};

const MIN_TWO_COLUMN_WIDTH = 640;

export function ContactEditor({
  initialContact,
}: ContactEditorProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { form, hasUnsavedInput, submitForm } =
    useContactEditor(initialContact);
  return (
    <Screen
      title={t(initialContact ? 'contact.editContact' : 'contact.newContact')}
      actions={[
        {
          icon: 'checkmark',
          variant: 'primary',
          label: t('common.save'),
          onPress: submitForm,
        },
      ]}
    >
      <ScrollContent>
        <Card>
          <ContactFields
            form={form}
            autoFocus={!initialContact}
            hasTwoColumns={width >= MIN_TWO_COLUMN_WIDTH}
          />
        </Card>
      </ScrollContent>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </Screen>
  );
}
