import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LoadGate,
  Screen,
  type IconButtonProps,
} from '../../components/common';
import { ContactActionSheet } from '../../components/contact/ContactActionSheet';
import { ContactDetails } from '../../components/contact/ContactDetails';
import { MissingContact } from '../../components/contact/MissingContact';
import { useStores } from '../../context/StoresContext';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useGoBack } from '../../hooks/useGoBack';
import { useRecord } from '../../hooks/useRecords';
import type { Contact } from '../../types/contact';
import type { ScreenProps } from '../../types/navigation';

export function ContactDetailScreen({
  navigation,
  route,
}: ScreenProps<'ContactDetail'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { contactId } = route.params;
  const { contacts } = useStores().collections;
  const deleteWithUndo = useDeleteWithUndo(contacts);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // A contact deleted here stays visible during the closing transition.
  const [deletedContact, setDeletedContact] = useState<Contact>();
  const contact = useRecord(contacts, contactId) ?? deletedContact;

  const actions: IconButtonProps[] = [
    {
      icon: 'create-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('ContactForm', { contactId }),
    },
    {
      icon: 'ellipsis-horizontal',
      label: t('common.more'),
      onPress: () => setIsMenuOpen(true),
    },
  ];

  function handleDelete(record: Contact): void {
    setDeletedContact(record);
    deleteWithUndo(record);
    goBack();
  }

  return (
    <LoadGate sources={[contacts]} screenTitle={t('contact.detailTitle')}>
      {contact ? (
        <Screen title={t('contact.detailTitle')} actions={actions}>
          <ContactDetails contact={contact} />
          {isMenuOpen && (
            <ContactActionSheet
              contact={contact}
              onDelete={() => handleDelete(contact)}
              onClosed={() => setIsMenuOpen(false)}
            />
          )}
        </Screen>
      ) : (
        <MissingContact />
      )}
    </LoadGate>
  );
}
