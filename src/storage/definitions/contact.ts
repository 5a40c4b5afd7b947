import { summarizeContact } from '../../domain/contact/text';
import { contactSchema, type Contact } from '../../types/contact';
import type { CollectionDefinition } from '../../types/record';

export const contactDefinition: CollectionDefinition<Contact> = {
  name: 'contacts',
  toolId: 'contact',
  schema: contactSchema,
  summarizeRecord: summarizeContact,
};
