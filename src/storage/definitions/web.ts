import { bookmarkSchema, type Bookmark } from '../../types/web';
import type { CollectionDefinition } from '../../types/record';

export const bookmarkDefinition: CollectionDefinition<Bookmark> = {
  name: 'bookmarks',
  toolId: 'web',
  schema: bookmarkSchema,
  summarizeRecord: ({ title, url }) => ({ title, body: url }),
};
