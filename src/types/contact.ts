import { z } from 'zod';
import { syncedRecordSchema, type RecordContent } from './record';

export const contactSchema = syncedRecordSchema.extend({
  name: z.string(),
  /** The pronunciation of `name`, which orders the list. It may be empty. */
  reading: z.string(),
  phones: z.array(z.string()),
  emails: z.array(z.string()),
  note: z.string(),
});

export type Contact = z.infer<typeof contactSchema>;

export type ContactContent = RecordContent<Contact>;

/** A way to reach a contact, named after the field that lists its values. */
export type ContactChannel = 'phones' | 'emails';
