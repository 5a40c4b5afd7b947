import { z } from 'zod';
import { syncedRecordSchema, timestampSchema } from './record';

export const checklistSchema = syncedRecordSchema.extend({
  title: z.string(),
});

export type Checklist = z.infer<typeof checklistSchema>;

export const checklistItemSchema = syncedRecordSchema.extend({
  checklistId: z.string(),
  text: z.string(),
  order: z.number(),
  createdAt: timestampSchema,
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export const completionLogSchema = syncedRecordSchema.extend({
  checklistId: z.string(),
  itemId: z.string(),
});

export type CompletionLog = z.infer<typeof completionLogSchema>;
