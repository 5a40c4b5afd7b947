import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AddButton,
  LoadGate,
  Screen,
  StateView,
  useReorderMode,
} from '../../components/common';
import { BookmarkCard } from '../../components/web/BookmarkCard';
import { BookmarkFormSheet } from '../../components/web/BookmarkFormSheet';
import { BookmarkList } from '../../components/web/BookmarkList';
import { BookmarkReorderList } from '../../components/web/BookmarkReorderList';
import { LinkActionSheet } from '../../components/web/LinkActionSheet';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { sortByOrder } from '../../domain/ordering';
import { useRecords } from '../../hooks/useRecords';
import type { Bookmark } from '../../types/web';

type OpenModal =
  | { kind: 'actions'; bookmark: Bookmark }
  | { kind: 'form'; bookmark?: Bookmark };

export function BookmarkListScreen(): ReactElement {
  const { t } = useTranslation();
  const collection = useStores().collections.bookmarks;
  const records = useRecords(collection);
  const bookmarks = useMemo(() => sortByOrder(records), [records]);
  const { isReordering, headerActions } = useReorderMode(
    t('web.reorder'),
    bookmarks.length > 1,
  );
  const [modal, setModal] = useState<OpenModal>();
  const closeModal = (): void => setModal(undefined);

  const showActions = useCallback(
    (bookmark: Bookmark) => setModal({ kind: 'actions', bookmark }),
    [],
  );
  const renderCard = useCallback(
    (bookmark: Bookmark, dragHandle?: ReactElement) => (
      <BookmarkCard
        bookmark={bookmark}
        dragHandle={dragHandle}
        onShowActions={showActions}
      />
    ),
    [showActions],
  );

  const addAction = {
    label: t('web.addBookmark'),
    onPress: () => setModal({ kind: 'form' }),
  };

  function renderContent(): ReactElement {
    if (bookmarks.length === 0) {
      return (
        <StateView
          icon={TOOLS.web.icon}
          accent={TOOLS.web.accent}
          title={t('web.emptyTitle')}
          message={t('web.emptyMessage')}
          action={{ icon: 'add', ...addAction }}
        />
      );
    }
    return isReordering ? (
      <BookmarkReorderList bookmarks={bookmarks} renderCard={renderCard} />
    ) : (
      <>
        <BookmarkList bookmarks={bookmarks} renderCard={renderCard} />
        <AddButton {...addAction} />
      </>
    );
  }

  return (
    <Screen title={t('tools.web')} actions={headerActions}>
      <LoadGate sources={[collection]}>{renderContent()}</LoadGate>
      {modal?.kind === 'actions' && (
        <LinkActionSheet
          link={modal.bookmark}
          bookmark={modal.bookmark}
          onEdit={() => setModal({ kind: 'form', bookmark: modal.bookmark })}
          onClosed={closeModal}
        />
      )}
      {modal?.kind === 'form' && (
        <BookmarkFormSheet bookmark={modal.bookmark} onClosed={closeModal} />
      )}
    </Screen>
  );
}
