import { z } from 'zod';
import { i18n } from '../i18n';

/** Trimmed form input of at most `maxLength` characters, with its error in the UI language. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('common.tooLong', { maxLength }) });
}
