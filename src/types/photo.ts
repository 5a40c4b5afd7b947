import { z } from 'zod';
import { recordSchema } from './record';

export const photoSchema = recordSchema.extend({
  path: z.string(),
  order: z.number(),
});

export type Photo = z.infer<typeof photoSchema>;
