import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { parseQrLink } from '../../domain/qr/link';
import { useRecordSaving } from '../../hooks/extraction/useRecordSaving';
import { useSaveBookmark } from '../../hooks/qr/useSaveBookmark';
import { useTextActions } from '../../hooks/useTextActions';
import type { QrEntry } from '../../types/qr';
import type { MenuAction } from '../common';

type EntryCallbacks = {
  onShare: (content: string) => void;
  onDelete: ((entry: QrEntry) => void) | undefined;
};

/** Returns a function that lists an entry's actions, for its sheet and its row menu. */
export function useEntryActions({
  onShare,
  onDelete,
}: EntryCallbacks): (entry: QrEntry) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText } = useTextActions();
  const { saveMemo } = useRecordSaving();
  const saveBookmark = useSaveBookmark();
  return entry => {
    const link = parseQrLink(entry.content);
    return compact<MenuAction | undefined>([
      link && {
        icon: 'open-outline',
        label: t('qr.entry.openLink'),
        onPress: () => navigation.navigate('Browser', { url: link.url }),
      },
      {
        icon: 'copy-outline',
        label: t('common.copy'),
        onPress: () => copyText(entry.content),
      },
      {
        icon: 'share-outline',
        label: t('common.share'),
        onPress: () => onShare(entry.content),
      },
      {
        icon: 'document-text-outline',
        label: t('qr.entry.saveMemo'),
        onPress: () => saveMemo({ title: '', body: entry.content }),
      },
      link && {
        icon: 'bookmark-outline',
        label: t('qr.entry.saveBookmark'),
        onPress: () => saveBookmark(link.url),
      },
      onDelete && {
        icon: 'trash-outline',
        label: t('common.delete'),
        isDestructive: true,
        onPress: () => onDelete(entry),
      },
    ]);
  };
}
