import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

export const qrEntrySchema = recordSchema.extend({
  kind: z.enum(['scanned', 'created']),
  content: z.string(),
  at: timestampSchema,
});

export type QrEntry = z.infer<typeof qrEntrySchema>;
