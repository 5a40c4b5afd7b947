import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { findCreatedEntry, MAX_ENTRY_COUNT } from '../../domain/qr/history';
import { addHistoryEntry, sortNewestFirst } from '../../storage/history';
import type { QrEntry } from '../../types/qr';
import { truncateText } from '../../utils/text';
import { showUndoToast } from '../../utils/toast';
import { useRecords } from '../useRecords';

type QrHistory = {
  /** Newest first. */
  entries: readonly QrEntry[];
  /** Creating the same content again moves its entry to the top. */
  addEntry: (kind: QrEntry['kind'], content: string) => QrEntry;
  deleteEntry: (entry: QrEntry) => void;
  clearHistory: () => void;
};

export function useQrHistory(): QrHistory {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { qrEntries } = useStores().collections;
  const records = useRecords(qrEntries);
  const entries = useMemo(() => sortNewestFirst(records), [records]);

  function addEntry(kind: QrEntry['kind'], content: string): QrEntry {
    const existingEntry =
      kind === 'created'
        ? findCreatedEntry(qrEntries.getRecords(), content)
        : undefined;
    if (existingEntry) {
      qrEntries.removeRecords([existingEntry.id]);
    }
    return addHistoryEntry(
      qrEntries,
      { kind, content },
      { nowMs: clock.getWallTimeMs(), maxCount: MAX_ENTRY_COUNT },
    );
  }

  function removeWithUndo(
    removedEntries: readonly QrEntry[],
    message: string,
  ): void {
    qrEntries.removeRecords(removedEntries.map(entry => entry.id));
    showUndoToast(message, () => qrEntries.putRecords(removedEntries));
  }

  return {
    entries,
    addEntry,
    deleteEntry: entry =>
      removeWithUndo(
        [entry],
        t('common.deleted', { title: truncateText(entry.content) }),
      ),
    clearHistory: () => removeWithUndo(entries, t('qr.history.cleared')),
  };
}
