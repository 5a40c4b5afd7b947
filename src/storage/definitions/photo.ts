import { photoSchema, type Photo } from '../../types/photo';
import type { CollectionDefinition } from '../../types/record';

export const photoDefinition: CollectionDefinition<Photo> = {
  name: 'photos',
  toolId: 'photo',
  schema: photoSchema,
};
