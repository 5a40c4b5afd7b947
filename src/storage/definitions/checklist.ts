import {
  checklistSchema,
  type Checklist,
  checklistItemSchema,
  type ChecklistItem,
  completionLogSchema,
  type CompletionLog,
} from '../../types/checklist';
import type { CollectionDefinition } from '../../types/record';

export const checklistDefinition: CollectionDefinition<Checklist> = {
  name: 'checklists',
  toolId: 'checklist',
  schema: checklistSchema,
  summarizeRecord: ({ title }) => ({ title, body: '' }),
};

export const checklistItemDefinition: CollectionDefinition<ChecklistItem> = {
  name: 'checklistItems',
  toolId: 'checklist',
  schema: checklistItemSchema,
  summarizeRecord: ({ text }) => ({ title: text, body: '' }),
};

export const completionLogDefinition: CollectionDefinition<CompletionLog> = {
  name: 'completionLogs',
  toolId: 'checklist',
  schema: completionLogSchema,
};
