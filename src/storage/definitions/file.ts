import { recentFileSchema, type RecentFile } from '../../types/file';
import type { CollectionDefinition } from '../../types/record';

export const recentFileDefinition: CollectionDefinition<RecentFile> = {
  name: 'recentFiles',
  toolId: 'file',
  schema: recentFileSchema,
  summarizeRecord: ({ name }) => ({ title: name, body: '' }),
};
