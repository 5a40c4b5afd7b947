import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

export const recentFileSchema = recordSchema.extend({
  name: z.string(),
  path: z.string(),
  mime: z.string(),
  openedAt: timestampSchema,
});

export type RecentFile = z.infer<typeof recentFileSchema>;
