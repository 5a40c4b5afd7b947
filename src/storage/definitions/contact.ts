import { contactSchema, type Contact } from '../../types/contact';
import type { CollectionDefinition } from '../../types/record';

export const contactDefinition: CollectionDefinition<Contact> = {
  name: 'contacts',
  toolId: 'contact',
  schema: contactSchema,
  summarizeRecord: ({ name, reading, phones, emails, note }) => ({
    title: name,
    body: [reading, ...phones, ...emails, note].join('\n'),
  }),
};
