import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { i18n } from '../../i18n';
import { createTextSchema } from '../../utils/validation';
import { parseCoordinates } from './coordinates';

const MAX_NOTE_LENGTH = 10_000;

export const mapNoteFormSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, {
      error: () => i18n.t('map.titleRequired'),
    }),
    note: createTextSchema(MAX_NOTE_LENGTH),
    coordinates: z.string().transform((text, context) => {
      const coordinates = parseCoordinates(text);
      if (!coordinates) {
        context.addIssue(i18n.t('map.coordinatesInvalid'));
        return z.NEVER;
      }
      return coordinates;
    }),
  })
  .transform(({ coordinates, ...text }) => ({ ...text, ...coordinates }));
