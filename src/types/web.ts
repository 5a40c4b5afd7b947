import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const bookmarkSchema = syncedRecordSchema.extend({
  title: z.string(),
  url: z.string(),
  order: z.number(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
