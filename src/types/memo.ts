import { z } from 'zod';
import { syncedRecordSchema, timestampSchema } from './record';

export const memoSchema = syncedRecordSchema.extend({
  title: z.string(),
  body: z.string(),
  createdAt: timestampSchema,
});

export type Memo = z.infer<typeof memoSchema>;

/** The fields that the user writes. */
export type MemoText = Pick<Memo, 'title' | 'body'>;
