import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

export const focusLogEntrySchema = recordSchema.extend({
  endedAt: timestampSchema,
  durationMs: z.int().positive(),
});

export type FocusLogEntry = z.infer<typeof focusLogEntrySchema>;
