import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const mapNoteSchema = syncedRecordSchema.extend({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  title: z.string(),
  note: z.string(),
});

export type MapNote = z.infer<typeof mapNoteSchema>;
