import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii } from '../../constants/theme';
import { getBookmarkTitle, getIconLetter } from '../../domain/web/bookmarks';
import { getHostName, parseWebUrl } from '../../domain/web/url';
import type { Bookmark } from '../../types/web';
import { InitialsBadge, RecordCard } from '../common';

type BookmarkCardProps = {
  bookmark: Bookmark;
  dragHandle?: ReactElement;
  onShowActions: (bookmark: Bookmark) => void;
};

export const BookmarkCard = memo(function BookmarkCardContent({
  bookmark,
  dragHandle,
  onShowActions,
}: BookmarkCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getBookmarkTitle(bookmark);
  const result = parseWebUrl(bookmark.url);
  const hostName = result.isValid ? getHostName(result.url) : '';
  return (
    <RecordCard
      title={title}
      subtitle={hostName || t('web.refusedTitle')}
      leading={
        // Not a favicon, so that listing bookmarks contacts no site.
        <InitialsBadge
          initials={getIconLetter(title, hostName)}
          colorKey={hostName}
          size={42}
          borderRadius={radii.control}
        />
      }
      trailing={dragHandle}
      onPress={() => navigation.navigate('Browser', { url: bookmark.url })}
      onShowActions={() => onShowActions(bookmark)}
    />
  );
});
