import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  LoadGate,
  Screen,
  StateView,
} from '../../components/common';
import { ContactList } from '../../components/contact/ContactList';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function ContactListScreen({
  navigation,
}: ScreenProps<'ContactList'>): ReactElement {
  const { t } = useTranslation();
  const collection = useStores().collections.contacts;
  const contacts = useRecords(collection);
  const addAction = {
    label: t('contact.newContact'),
    onPress: () => navigation.navigate('ContactForm'),
  };
  return (
    <Screen title={t('tools.contact')}>
      <LoadGate sources={[collection]}>
        {contacts.length === 0 ? (
          <StateView
            icon={TOOLS.contact.icon}
            accent={TOOLS.contact.accent}
            title={t('contact.emptyTitle')}
            message={t('contact.emptyMessage')}
            action={{ icon: 'add', ...addAction }}
          />
        ) : (
          <>
            <ContactList contacts={contacts} />
            <AddButton {...addAction} />
          </>
        )}
      </LoadGate>
    </Screen>
  );
}
