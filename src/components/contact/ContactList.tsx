import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import type { ContactSection } from '../../domain/contact/sections';
import { useContactSections } from '../../hooks/contact/useContactSections';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import type { Contact } from '../../types/contact';
import { SearchBar, SectionTitle, TopBar } from '../common';
import { ResultSectionList } from '../search/ResultSectionList';
import { ContactActionSheet } from './ContactActionSheet';
import { ContactRow } from './ContactRow';
import { IndexedContactList } from './IndexedContactList';

type ContactListProps = { contacts: readonly Contact[] };

export function ContactList({ contacts }: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const [typedQuery, setTypedQuery] = useState('');
  const [selectedContact, setSelectedContact] = useState<Contact>();
  const query = useDeferredValue(typedQuery.trim());
  const sections = useContactSections(contacts, query);
  const deleteWithUndo = useDeleteWithUndo(useStores().collections.contacts);
  return (
    <>
      <TopBar>
        <SearchBar label={t('contact.search')} onChangeQuery={setTypedQuery} />
      </TopBar>
      {query === '' ? (
        <IndexedContactList
          sections={sections}
          onShowActions={setSelectedContact}
        />
      ) : (
        <ResultSectionList<Contact, ContactSection>
          hasAddButton
          query={query}
          sections={sections}
          renderSectionHeader={({ section }) => (
            <SectionTitle title={section.title} />
          )}
          renderItem={({ item, index, section }) => (
            <ContactRow
              contact={item}
              isFirst={index === 0}
              isLast={index === section.data.length - 1}
              query={query}
              onShowActions={setSelectedContact}
            />
          )}
        />
      )}
      {selectedContact && (
        <ContactActionSheet
          contact={selectedContact}
          onDelete={() => deleteWithUndo(selectedContact)}
          onClosed={() => setSelectedContact(undefined)}
        />
      )}
    </>
  );
}
