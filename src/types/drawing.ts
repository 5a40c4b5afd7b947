import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const drawingSchema = syncedRecordSchema.extend({
  title: z.string(),
  /** The file that holds the stroke data. Each save writes a new one. */
  strokePath: z.string().regex(/^drawings\/[a-z0-9]+\.[a-z]+$/),
});

export type Drawing = z.infer<typeof drawingSchema>;
