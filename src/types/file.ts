import { z } from 'zod';
import { recordSchema, timestampSchema } from './record';

export const recentFileSchema = recordSchema.extend({
  name: z.string(),
  path: z.string(),
  /** Empty when the picker reported no type. */
  mime: z.string(),
  sizeBytes: z.int().nonnegative(),
  openedAt: timestampSchema,
  /** The page that was last shown, counted from 1. */
  pageNumber: z.int().positive().optional(),
});

export type RecentFile = z.infer<typeof recentFileSchema>;
