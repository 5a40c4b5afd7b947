import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

export const calcEntrySchema = recordSchema.extend({
  /** As displayed. */
  expression: z.string(),
  /** At full precision. */
  result: z.string().regex(/^-?\d+(\.\d+)?(e[+-]\d+)?$/),
  at: timestampSchema,
});

export type CalcEntry = z.infer<typeof calcEntrySchema>;

export type Calculation = Pick<CalcEntry, 'expression' | 'result'>;
