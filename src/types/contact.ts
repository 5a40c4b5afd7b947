import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const contactSchema = syncedRecordSchema.extend({
  name: z.string(),
  reading: z.string(),
  phones: z.array(z.string()),
  emails: z.array(z.string()),
  note: z.string(),
});

export type Contact = z.infer<typeof contactSchema>;
