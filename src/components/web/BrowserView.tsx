import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { findBookmark } from '../../domain/web/bookmarks';
import { getHostName } from '../../domain/web/url';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useRecords } from '../../hooks/useRecords';
import { useBrowserPage } from '../../hooks/web/useBrowserPage';
import { useLoadGuard } from '../../hooks/web/useLoadGuard';
import type { Bookmark, BookmarkFields } from '../../types/web';
import { truncateText } from '../../utils/text';
import {
  BottomBar,
  ConfirmDialog,
  IconButton,
  Screen,
  type IconButtonProps,
} from '../common';
import { BookmarkFormSheet } from './BookmarkFormSheet';
import { LinkActionSheet } from './LinkActionSheet';
import { PageFrame } from './PageFrame';
import { useToolbarButtons } from './useToolbarButtons';

type BrowserViewProps = { initialUrl: string };

type OpenModal =
  | { kind: 'actions' }
  | { kind: 'form'; bookmark: Bookmark | undefined; fields: BookmarkFields }
  | { kind: 'otherApp'; url: string };

const SUGGESTED_TITLE_LENGTH = 90;
const DIALOG_URL_LENGTH = 120;

export function BrowserView({ initialUrl }: BrowserViewProps): ReactElement {
  const { t } = useTranslation();
  const { browser } = useServices();
  const isLandscape = useIsLandscape();
  const { page, updatePage, surfaceRef } = useBrowserPage(initialUrl);
  const bookmarks = useRecords(useStores().collections.bookmarks);
  const bookmark = findBookmark(bookmarks, page.url);
  const [modal, setModal] = useState<OpenModal>();
  const closeModal = (): void => setModal(undefined);
  // A page cannot replace an open sheet, or the URL that the user is about to confirm.
  const { shouldLoad, openConfirmedUrl } = useLoadGuard(url =>
    setModal(current => current ?? { kind: 'otherApp', url }),
  );
  const toolbarButtons = useToolbarButtons({
    page,
    surfaceRef,
    isBookmarked: bookmark !== undefined,
    onPressBookmark: openForm,
  });
  const moreButton: IconButtonProps = {
    icon: 'ellipsis-horizontal',
    label: t('common.more'),
    onPress: () => setModal({ kind: 'actions' }),
  };

  // The fields are captured here, because the page can navigate while the form is open.
  function openForm(): void {
    const title = truncateText(page.title, SUGGESTED_TITLE_LENGTH);
    setModal({ kind: 'form', bookmark, fields: { url: page.url, title } });
  }

  return (
    <Screen
      title={getHostName(page.url) || t('tools.web')}
      titleEllipsizeMode="head"
      actions={isLandscape ? [...toolbarButtons, moreButton] : [moreButton]}
    >
      <PageFrame page={page} onRetry={() => surfaceRef.current?.reloadPage()}>
        <browser.Surface
          ref={surfaceRef}
          initialUrl={initialUrl}
          shouldLoad={shouldLoad}
          onPageChange={updatePage}
        />
      </PageFrame>
      {!isLandscape && (
        <BottomBar>
          {toolbarButtons.map((button, index) => (
            <IconButton key={index} {...button} />
          ))}
        </BottomBar>
      )}
      {modal?.kind === 'actions' && (
        <LinkActionSheet
          link={page}
          bookmark={bookmark}
          onEdit={openForm}
          onClosed={closeModal}
        />
      )}
      {modal?.kind === 'form' && (
        <BookmarkFormSheet
          bookmark={modal.bookmark}
          suggestedFields={modal.fields}
          onClosed={closeModal}
        />
      )}
      {modal?.kind === 'otherApp' && (
        <ConfirmDialog
          title={t('web.otherApp.title')}
          message={t('web.otherApp.message', {
            url: truncateText(modal.url, DIALOG_URL_LENGTH),
          })}
          confirmLabel={t('common.open')}
          onConfirm={() => openConfirmedUrl(modal.url)}
          onClosed={closeModal}
        />
      )}
    </Screen>
  );
}
