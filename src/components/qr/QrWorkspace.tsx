import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { findCreatedEntry } from '../../domain/qr/history';
import { useQrHistory } from '../../hooks/qr/useQrHistory';
import { useSightings } from '../../hooks/qr/useSightings';
import { useDraftText } from '../../hooks/useDraftText';
import { useTextActions } from '../../hooks/useTextActions';
import {
  DiscardGuard,
  Screen,
  SegmentedControl,
  TopBar,
  type IconButtonProps,
} from '../common';
import { CameraPermissionGate } from './CameraPermissionGate';
import { CreatePanel } from './CreatePanel';
import { EntrySheet } from './EntrySheet';
import { HistoryPanel } from './HistoryPanel';
import { useEntryActions } from './useEntryActions';
import { Viewfinder } from './Viewfinder';

type QrWorkspaceProps = { initialEntryId: string | undefined };

const TABS = ['scan', 'create', 'history'] as const;

type Tab = (typeof TABS)[number];

export function QrWorkspace({
  initialEntryId,
}: QrWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { shareText } = useTextActions();
  const { entries, addEntry, deleteEntry, clearHistory } = useQrHistory();
  const [draftText, setDraftText] = useDraftText('qr');
  const defaultTab = draftText === '' ? 'scan' : 'create';
  const [tab, setTab] = useState<Tab>(initialEntryId ? 'history' : defaultTab);
  const [openEntry, setOpenEntry] = useState(() =>
    entries.find(entry => entry.id === initialEntryId),
  );
  const { handleDetect, resumeScanning, pauseScanningUntil } = useSightings(
    content => {
      haptics.playHaptic('success');
      setOpenEntry(addEntry('scanned', content));
    },
  );
  const getActions = useEntryActions({
    // iOS cannot present a result while the share sheet is open.
    onShare: content => pauseScanningUntil(shareText(content)),
    onDelete: tab === 'history' ? deleteEntry : undefined,
  });

  const hasUnsavedText =
    draftText.trim() !== '' && !findCreatedEntry(entries, draftText);
  // The discard dialog opens over the text, not the camera: iOS cannot present a result above it.
  usePreventRemove(hasUnsavedText, () => setTab('create'));

  function handleSheetClosed(): void {
    setOpenEntry(undefined);
    resumeScanning();
  }

  const clearAction: IconButtonProps = {
    icon: 'trash-outline',
    label: t('qr.history.clear'),
    onPress: clearHistory,
  };

  return (
    <Screen
      title={t('tools.qr')}
      actions={tab === 'history' && entries.length > 0 ? [clearAction] : []}
    >
      <TopBar>
        <SegmentedControl
          options={TABS.map(value => ({ value, label: t(`qr.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </TopBar>
      {tab === 'scan' && (
        <CameraPermissionGate>
          <Viewfinder onDetect={handleDetect} />
        </CameraPermissionGate>
      )}
      {tab === 'create' && (
        <CreatePanel
          text={draftText}
          onChangeText={setDraftText}
          onCreate={content => addEntry('created', content)}
        />
      )}
      {tab === 'history' && (
        <HistoryPanel
          entries={entries}
          getActions={getActions}
          onOpen={setOpenEntry}
          onStartScan={() => setTab('scan')}
        />
      )}
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          actions={getActions(openEntry)}
          hasImage={tab === 'history'}
          onClosed={handleSheetClosed}
        />
      )}
      <DiscardGuard hasUnsavedInput={hasUnsavedText} />
    </Screen>
  );
}
