import { sheetSchema, type Sheet } from '../../types/sheet';
import type { CollectionDefinition } from '../../types/record';

export const sheetDefinition: CollectionDefinition<Sheet> = {
  name: 'sheets',
  toolId: 'sheet',
  schema: sheetSchema,
  summarizeRecord: ({ name, cells }) => ({
    title: name,
    body: Object.values(cells).join('\n'),
  }),
};
