import { z } from 'zod';
import { syncedRecordSchema } from './record';

/** In decimal degrees. */
export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A centre and the least extent to show around it, in degrees. */
export type Region = Coordinates & { latSpan: number; lonSpan: number };

export const mapNoteSchema = syncedRecordSchema.extend({
  ...coordinatesSchema.shape,
  title: z.string(),
  note: z.string(),
});

export type MapNote = z.infer<typeof mapNoteSchema>;
