import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

export const calcEntrySchema = recordSchema.extend({
  expression: z.string(),
  result: z.string(),
  at: timestampSchema,
});

export type CalcEntry = z.infer<typeof calcEntrySchema>;
