import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  LoadGate,
  Screen,
  type IconButtonProps,
} from '../../components/common';
import { describeEntry } from '../../components/trash/describeEntry';
import { TrashEntrySheet } from '../../components/trash/TrashEntrySheet';
import { TrashList } from '../../components/trash/TrashList';
import { useStores } from '../../context/StoresContext';
import { useFocusedSnapshot } from '../../hooks/useFocusedSnapshot';
import type { TrashEntry } from '../../storage/trash';
import { truncateText } from '../../utils/text';
import { showErrorToast, showToast } from '../../utils/toast';

type PurgeRequest = { question: string; entries: readonly TrashEntry[] };

function getShortTitle(entry: TrashEntry): string {
  return truncateText(describeEntry(entry).title);
}

function LoadedTrash(): ReactElement {
  const { t } = useTranslation();
  const { trash } = useStores();
  const entries = useFocusedSnapshot(trash.subscribe, trash.getRecords);
  const [selectedEntry, setSelectedEntry] = useState<TrashEntry>();
  const [purgeRequest, setPurgeRequest] = useState<PurgeRequest>();

  useLayoutEffect(() => trash.purgeExpiredEntries(), [trash]);

  function handleRestore(entry: TrashEntry): void {
    if (trash.restoreEntry(entry)) {
      showToast(t('trash.restored', { title: getShortTitle(entry) }));
    } else {
      showErrorToast(t('trash.alreadyPurged'));
    }
  }

  function handlePurge(entry: TrashEntry): void {
    setPurgeRequest({
      question: t('trash.purgeTitle', { title: getShortTitle(entry) }),
      entries: [entry],
    });
  }

  const purgeAllAction: IconButtonProps = {
    icon: 'trash-outline',
    label: t('trash.purgeAll'),
    onPress: () =>
      setPurgeRequest({
        question: t('trash.purgeAllTitle', { count: entries.length }),
        entries,
      }),
  };

  return (
    <Screen
      title={t('trash.title')}
      actions={entries.length > 0 ? [purgeAllAction] : []}
    >
      <TrashList entries={entries} onSelect={setSelectedEntry} />
      {selectedEntry && (
        <TrashEntrySheet
          entry={selectedEntry}
          onRestore={() => handleRestore(selectedEntry)}
          onPurge={() => handlePurge(selectedEntry)}
          onClosed={() => setSelectedEntry(undefined)}
        />
      )}
      {purgeRequest && (
        <ConfirmDialog
          isDestructive
          title={purgeRequest.question}
          message={t('trash.purgeMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => trash.purgeEntries(purgeRequest.entries)}
          onClosed={() => setPurgeRequest(undefined)}
        />
      )}
    </Screen>
  );
}

export function TrashScreen(): ReactElement {
  const { t } = useTranslation();
  const { trash } = useStores();
  return (
    <LoadGate sources={trash.sources} screenTitle={t('trash.title')}>
      <LoadedTrash />
    </LoadGate>
  );
}
