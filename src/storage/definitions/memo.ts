import { summarizeMemo } from '../../domain/memo/text';
import { memoSchema, type Memo } from '../../types/memo';
import type { CollectionDefinition } from '../../types/record';

export const memoDefinition: CollectionDefinition<Memo> = {
  name: 'memos',
  toolId: 'memo',
  schema: memoSchema,
  summarizeRecord: summarizeMemo,
};
