import { z } from 'zod';
import { i18n } from '../../i18n';

/** Parses a typed page number in 1..`pageCount`. Full-width digits are accepted. */
export function createPageNumberSchema(
  pageCount: number,
): z.ZodType<number, string> {
  const error = i18n.t('file.pages.outOfRange', { pageCount });
  return z
    .string()
    .transform(text => Number(text.normalize('NFKC')))
    .pipe(z.int(error).min(1, error).max(pageCount, error));
}
