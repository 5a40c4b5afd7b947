import { qrEntrySchema, type QrEntry } from '../../types/qr';
import type { CollectionDefinition } from '../../types/record';

export const qrEntryDefinition: CollectionDefinition<QrEntry> = {
  name: 'qrEntries',
  toolId: 'qr',
  schema: qrEntrySchema,
  summarizeRecord: ({ content }) => ({ title: content, body: '' }),
};
