import { useMemo } from 'react';
import {
  createContactGrouper,
  type ContactSection,
} from '../../domain/contact/sections';
import { formatContactText } from '../../domain/contact/text';
import { createRecordFilter } from '../../domain/search/matcher';
import type { Contact } from '../../types/contact';
import { useLocale } from '../useLocale';

const groupContacts = createContactGrouper();
const filterContacts = createRecordFilter<Contact>(formatContactText);

/** The contacts that match `query`, in sections. */
export function useContactSections(
  contacts: readonly Contact[],
  query: string,
): ContactSection[] {
  const { language } = useLocale();
  const sections = useMemo(
    () => groupContacts(contacts, language),
    [contacts, language],
  );
  return useMemo(
    () =>
      sections
        .map(({ title, data }) => ({
          title,
          data: filterContacts(data, query),
        }))
        .filter(section => section.data.length > 0),
    [sections, query],
  );
}
