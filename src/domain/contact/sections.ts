import { difference, groupBy } from 'es-toolkit';
import type { Language } from '../../i18n/resources';
import type { Contact } from '../../types/contact';
import { memoizeWeakly } from '../../utils/memoizeWeakly';
import { createSortKey, getSectionTitle, SECTION_TITLES } from './collation';

export type ContactSection = { title: string; data: readonly Contact[] };

type ContactGrouper = (
  contacts: readonly Contact[],
  language: Language,
) => ContactSection[];

const getSortKey = memoizeWeakly((contact: Contact): string => {
  const text = contact.reading || contact.name;
  // The exact text and then the id break a tie.
  return [createSortKey(text), text, contact.id].join('\n');
});

function compareContacts(first: Contact, second: Contact): number {
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

function groupByTitle(contacts: Contact[]): Partial<Record<string, Contact[]>> {
  return groupBy(contacts, contact => getSectionTitle(getSortKey(contact)));
}

/** Merges two sorted lists. */
function mergeContacts(first: Contact[], second: Contact[]): Contact[] {
  const merged: Contact[] = [];
  let index = 0;
  for (const contact of second) {
    while (index < first.length && compareContacts(first[index], contact) < 0) {
      merged.push(first[index]);
      index += 1;
    }
    merged.push(contact);
  }
  return merged.concat(first.slice(index));
}

/**
 * Creates a function that groups successive snapshots of the collection into sorted,
 * non-empty sections. It sorts only the contacts that changed since the previous snapshot.
 */
export function createContactGrouper(): ContactGrouper {
  const contactsByTitle = new Map<string, Contact[]>();
  let previousContacts: readonly Contact[] = [];

  return (contacts, language) => {
    const added = groupByTitle(difference(contacts, previousContacts));
    const removed = groupByTitle(difference(previousContacts, contacts));
    previousContacts = contacts;
    for (const title of Object.keys({ ...added, ...removed })) {
      const unchanged = difference(
        contactsByTitle.get(title) ?? [],
        removed[title] ?? [],
      );
      const changed = added[title]?.sort(compareContacts) ?? [];
      contactsByTitle.set(title, mergeContacts(unchanged, changed));
    }
    return SECTION_TITLES[language]
      .map(title => ({ title, data: contactsByTitle.get(title) ?? [] }))
      .filter(section => section.data.length > 0);
  };
}
