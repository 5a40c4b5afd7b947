import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../context/StoresContext';
import { useLoadStatus } from '../../hooks/useLoadStatus';
import { useTextActions } from '../../hooks/useTextActions';
import type { BrowserHandle } from '../../services/browser';
import type { PageState } from '../../types/web';
import type { IconButtonProps } from '../common';

type ToolbarOptions = {
  page: PageState;
  surfaceRef: RefObject<BrowserHandle | null>;
  isBookmarked: boolean;
  onPressBookmark: () => void;
};

export function useToolbarButtons({
  page,
  surfaceRef,
  isBookmarked,
  onPressBookmark,
}: ToolbarOptions): IconButtonProps[] {
  const { t } = useTranslation();
  const { shareText } = useTextActions();
  const loadStatus = useLoadStatus([useStores().collections.bookmarks]);
  return [
    {
      icon: 'arrow-back',
      label: t('web.previousPage'),
      isDisabled: !page.canGoBack,
      onPress: () => surfaceRef.current?.goBack(),
    },
    {
      icon: 'arrow-forward',
      label: t('web.nextPage'),
      isDisabled: !page.canGoForward,
      onPress: () => surfaceRef.current?.goForward(),
    },
    page.progress < 1
      ? {
          icon: 'close',
          label: t('web.stop'),
          onPress: () => surfaceRef.current?.stopLoading(),
        }
      : {
          icon: 'refresh',
          label: t('web.reload'),
          onPress: () => surfaceRef.current?.reloadPage(),
        },
    {
      icon: isBookmarked ? 'bookmark' : 'bookmark-outline',
      variant: isBookmarked ? 'link' : 'plain',
      label: t(isBookmarked ? 'web.editBookmark' : 'web.addBookmark'),
      isDisabled: loadStatus !== 'ready',
      onPress: onPressBookmark,
    },
    {
      icon: 'share-outline',
      label: t('common.share'),
      onPress: () => shareText(page.url),
    },
  ];
}
