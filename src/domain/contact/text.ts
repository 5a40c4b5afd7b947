import { compact } from 'es-toolkit';
import type { ContactContent } from '../../types/contact';
import type { RecordSummary } from '../../types/record';

const LATIN_WORD_PATTERN = /^[A-Za-z\u00c0-\u024f]/;

/** The body has one value a line, so that search does not join two phone numbers. */
export function summarizeContact({
  name,
  reading,
  phones,
  emails,
  note,
}: ContactContent): RecordSummary {
  return {
    title: name,
    body: compact([reading, ...phones, ...emails, note]).join('\n'),
  };
}

/** The whole contact as plain text. */
export function formatContactText(contact: ContactContent): string {
  const { title, body } = summarizeContact(contact);
  return `${title}\n${body}`;
}

/** The first and last initials of a Latin name, and the first character of any other. */
export function getInitials(name: string): string {
  const [firstCharacter = ''] = name;
  if (!LATIN_WORD_PATTERN.test(name)) {
    return firstCharacter;
  }
  const lastWord = name
    .split(/\s+/)
    .slice(1)
    .filter(word => LATIN_WORD_PATTERN.test(word))
    .at(-1);
  return (firstCharacter + (lastWord?.[0] ?? '')).toUpperCase();
}
