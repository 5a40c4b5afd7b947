import { mapNoteSchema, type MapNote } from '../../types/map';
import type { CollectionDefinition } from '../../types/record';

export const mapNoteDefinition: CollectionDefinition<MapNote> = {
  name: 'mapNotes',
  toolId: 'map',
  schema: mapNoteSchema,
  summarizeRecord: ({ title, note }) => ({ title, body: note }),
};
