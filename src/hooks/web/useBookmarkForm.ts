import { zodResolver } from '@hookform/resolvers/zod';
import { type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { useStores } from '../../context/StoresContext';
import { findBookmark } from '../../domain/web/bookmarks';
import { MAX_URL_LENGTH, parseWebUrl } from '../../domain/web/url';
import type { BookmarkFields } from '../../types/web';
import { truncateText } from '../../utils/text';
import { createTextSchema } from '../../utils/validation';
import { useDraftForm } from '../useDraftForm';

/** `savedUrl` is that of the bookmark being edited, which is not a duplicate of itself. */
export function useBookmarkForm(
  { title, url }: BookmarkFields,
  savedUrl: string | undefined,
): UseFormReturn<BookmarkFields, unknown, BookmarkFields> {
  const { t } = useTranslation();
  const { bookmarks } = useStores().collections;

  function parseUrlField(input: string, context: z.RefinementCtx): string {
    const result = parseWebUrl(input);
    if (!result.isValid) {
      context.addIssue(
        t(`web.urlErrors.${result.error}`, { maxLength: MAX_URL_LENGTH }),
      );
      return z.NEVER;
    }
    const duplicate = findBookmark(bookmarks.getRecords(), result.url);
    if (duplicate && result.url !== savedUrl) {
      context.addIssue(
        t('web.form.duplicate', { title: truncateText(duplicate.title) }),
      );
    }
    return result.url;
  }

  const schema = z.object({
    url: z.string().transform(parseUrlField),
    title: createTextSchema(MAX_TITLE_LENGTH),
  });
  return useDraftForm(`bookmark/${url}`, {
    resolver: zodResolver(schema),
    defaultValues: { title, url },
  });
}
