import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import {
  createBookmarkContent,
  getBookmarkTitle,
} from '../../domain/web/bookmarks';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useBookmarkForm } from '../../hooks/web/useBookmarkForm';
import type { Bookmark, BookmarkFields } from '../../types/web';
import { showToast } from '../../utils/toast';
import { FormSheet, FormTextField } from '../common';

type BookmarkFormSheetProps = {
  /** The version to edit, as it was when the sheet opened. Without it, the sheet adds a bookmark. */
  bookmark?: Bookmark;
  suggestedFields?: BookmarkFields;
  onClosed: () => void;
};

const EMPTY_FIELDS: BookmarkFields = { title: '', url: '' };

export function BookmarkFormSheet({
  bookmark,
  suggestedFields = EMPTY_FIELDS,
  onClosed,
}: BookmarkFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { bookmarks } = useStores().collections;
  const initialFields = bookmark ?? suggestedFields;
  const form = useBookmarkForm(initialFields, bookmark?.url);
  const controller = useFormSheet(form, { onSubmit: saveBookmark, onClosed });

  function saveBookmark(fields: BookmarkFields): void {
    if (!bookmark) {
      bookmarks.createRecord(
        createBookmarkContent(bookmarks.getRecords(), fields),
      );
      showToast(t('web.bookmarkAdded'));
    } else if (controller.isDirty || !bookmarks.getRecord(bookmark.id)) {
      bookmarks.saveEdit(bookmark, {
        ...fields,
        title: getBookmarkTitle(fields),
      });
    }
  }

  return (
    <FormSheet
      controller={controller}
      title={t(bookmark ? 'web.editBookmark' : 'web.addBookmark')}
    >
      <FormTextField
        control={form.control}
        name="url"
        label={t('web.form.url')}
        placeholder={t('web.form.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={initialFields.url === ''}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <FormTextField
        control={form.control}
        name="title"
        label={t('common.name')}
        placeholder={t('web.form.titlePlaceholder')}
        enterKeyHint="done"
        onSubmitEditing={controller.submitForm}
      />
    </FormSheet>
  );
}
