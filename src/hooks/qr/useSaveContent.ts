import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import {
  createBookmarkContent,
  findBookmark,
} from '../../domain/web/bookmarks';
import { showErrorToast, showToast } from '../../utils/toast';

type SaveContent = {
  saveMemo: (body: string) => void;
  saveBookmark: (url: string) => Promise<void>;
};

/** Saves a code's content in another tool. */
export function useSaveContent(): SaveContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { bookmarks, memos } = useStores().collections;

  function saveMemo(body: string): void {
    const { id } = memos.createRecord({
      title: '',
      body,
      createdAt: clock.getWallTimeMs(),
    });
    showToast(t('qr.entry.memoSaved'), {
      label: t('common.open'),
      onPress: () => navigation.navigate('MemoEditor', { memoId: id }),
    });
  }

  async function saveBookmark(url: string): Promise<void> {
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
  }

  return { saveMemo, saveBookmark };
}
