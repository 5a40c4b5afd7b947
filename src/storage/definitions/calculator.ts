import { formatResult } from '../../domain/calculator/numbers';
import { calcEntrySchema, type CalcEntry } from '../../types/calculator';
import type { CollectionDefinition } from '../../types/record';

export const calcEntryDefinition: CollectionDefinition<CalcEntry> = {
  name: 'calcEntries',
  toolId: 'calculator',
  schema: calcEntrySchema,
  summarizeRecord: ({ expression, result }) => ({
    title: formatResult(result),
    body: expression,
  }),
};
