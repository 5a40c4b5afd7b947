import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { getBookmarkTitle } from '../../domain/web/bookmarks';
import { parseWebUrl } from '../../domain/web/url';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useTextActions } from '../../hooks/useTextActions';
import { useOpenInOtherApp } from '../../hooks/web/useOpenInOtherApp';
import type { Bookmark, BookmarkFields } from '../../types/web';
import { ActionSheet, type MenuAction } from '../common';

type LinkActionSheetProps = {
  link: BookmarkFields;
  /** The bookmark of `link`, which adds the edit and delete actions. */
  bookmark: Bookmark | undefined;
  onEdit: () => void;
  onClosed: () => void;
};

export function LinkActionSheet({
  link,
  bookmark,
  onEdit,
  onClosed,
}: LinkActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useTextActions();
  const openInOtherApp = useOpenInOtherApp();
  const deleteWithUndo = useDeleteWithUndo(useStores().collections.bookmarks);
  const result = parseWebUrl(link.url);
  const actions = compact<MenuAction | false | undefined>([
    bookmark && {
      icon: 'create-outline',
      label: t('web.editBookmark'),
      onPress: onEdit,
    },
    {
      icon: 'copy-outline',
      label: t('web.copyAddress'),
      onPress: () => copyText(link.url),
    },
    {
      icon: 'share-outline',
      label: t('common.share'),
      onPress: () => shareText(link.url),
    },
    result.isValid && {
      icon: 'open-outline',
      label: t('web.openInBrowser'),
      onPress: () => openInOtherApp(result.url),
    },
    bookmark && {
      icon: 'trash-outline',
      label: t('web.deleteBookmark'),
      isDestructive: true,
      onPress: () => deleteWithUndo(bookmark),
    },
  ]);
  return (
    <ActionSheet
      title={getBookmarkTitle(link)}
      actions={actions}
      onClosed={onClosed}
    />
  );
}
