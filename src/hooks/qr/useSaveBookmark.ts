import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import {
  createBookmarkContent,
  findBookmark,
} from '../../domain/web/bookmarks';
import { showErrorToast, showToast } from '../../utils/toast';

/** Returns a function that bookmarks a URL at most once, and reports the result in a toast. */
export function useSaveBookmark(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { bookmarks } = useStores().collections;
  return async url => {
    try {
      await bookmarks.ensureLoaded();
    } catch {
      showErrorToast(t('common.storage.readFailedMessage'));
      return;
    }
    const records = bookmarks.getRecords();
    if (findBookmark(records, url)) {
      showToast(t('qr.entry.bookmarkExists'));
      return;
    }
    bookmarks.createRecord(createBookmarkContent(records, { title: '', url }));
    showToast(t('web.bookmarkAdded'));
  };
}
