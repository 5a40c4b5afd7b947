import { focusLogEntrySchema, type FocusLogEntry } from '../../types/timer';
import type { CollectionDefinition } from '../../types/record';

export const focusLogEntryDefinition: CollectionDefinition<FocusLogEntry> = {
  name: 'focusLog',
  toolId: 'timer',
  schema: focusLogEntrySchema,
};
