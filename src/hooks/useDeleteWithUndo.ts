import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncedCollection } from '../storage/syncedCollection';
import type { SyncedRecord } from '../types/record';
import { truncateText } from '../utils/text';
import { showUndoToast } from '../utils/toast';

/** Returns a function that moves a record to the trash and shows the Undo toast. */
export function useDeleteWithUndo<T extends SyncedRecord>(
  collection: SyncedCollection<T>,
): (record: T) => void {
  const { t } = useTranslation();
  return useCallback(
    record => {
      const title =
        collection.definition.summarizeRecord?.(record).title ||
        t('common.untitled');
      collection.deleteRecord(record.id);
      showUndoToast(t('common.deleted', { title: truncateText(title) }), () =>
        collection.restoreRecord(record.id),
      );
    },
    [collection, t],
  );
}
