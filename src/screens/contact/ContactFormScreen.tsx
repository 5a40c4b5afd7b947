import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadGate } from '../../components/common';
import { ContactEditor } from '../../components/contact/ContactEditor';
import { MissingContact } from '../../components/contact/MissingContact';
import { useStores } from '../../context/StoresContext';
import type { ScreenProps } from '../../types/navigation';

export function ContactFormScreen({
  route,
}: ScreenProps<'ContactForm'>): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useStores().collections;
  const contactId = route.params?.contactId;
  return (
    <LoadGate sources={[contacts]} screenTitle={t('contact.detailTitle')}>
      <LoadedForm key={contactId} contactId={contactId} />
    </LoadGate>
  );
}

type LoadedFormProps = { contactId: string | undefined };

function LoadedForm({ contactId }: LoadedFormProps): ReactElement {
  const { contacts } = useStores().collections;
  // Read once: the form keeps its input if sync changes or deletes the contact.
  const [initialContact] = useState(() =>
    contactId ? contacts.getRecord(contactId) : undefined,
  );
  return contactId && !initialContact ? (
    <MissingContact />
  ) : (
    <ContactEditor initialContact={initialContact} />
  );
}
