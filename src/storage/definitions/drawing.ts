import { drawingSchema, type Drawing } from '../../types/drawing';
import type { CollectionDefinition } from '../../types/record';

export const drawingDefinition: CollectionDefinition<Drawing> = {
  name: 'drawings',
  toolId: 'drawing',
  schema: drawingSchema,
  summarizeRecord: ({ title }) => ({ title, body: '' }),
  getFilePaths: ({ strokePath }) => [strokePath],
};
