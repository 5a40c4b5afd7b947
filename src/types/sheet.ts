import { z } from 'zod';
import { syncedRecordSchema } from './record';

export const sheetSchema = syncedRecordSchema.extend({
  name: z.string(),
  cells: z.record(z.string(), z.string()),
});

export type Sheet = z.infer<typeof sheetSchema>;
