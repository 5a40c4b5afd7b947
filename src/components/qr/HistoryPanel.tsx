import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { TOOLS } from '../../constants/tools';
import { parseQrLink } from '../../domain/qr/link';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { QrEntry } from '../../types/qr';
import { truncateText } from '../../utils/text';
import { ActionSheet, StateView, type MenuAction } from '../common';
import { HistoryCard } from './HistoryCard';

type HistoryPanelProps = {
  entries: readonly QrEntry[];
  getActions: (entry: QrEntry) => MenuAction[];
  onOpen: (entry: QrEntry) => void;
  onStartScan: () => void;
};

export function HistoryPanel({
  entries,
  getActions,
  onOpen,
  onStartScan,
}: HistoryPanelProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const [selectedEntry, setSelectedEntry] = useState<QrEntry>();

  if (entries.length === 0) {
    return (
      <StateView
        icon="time"
        accent={TOOLS.qr.accent}
        title={t('qr.history.emptyTitle')}
        message={t('qr.history.emptyMessage')}
        action={{
          icon: 'scan',
          label: t('qr.history.scanCode'),
          onPress: onStartScan,
        }}
      />
    );
  }
  return (
    <>
      <FlatList
        data={entries}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <HistoryCard
            entry={item}
            onOpen={onOpen}
            onShowActions={setSelectedEntry}
          />
        )}
      />
      {selectedEntry && (
        <ActionSheet
          title={
            parseQrLink(selectedEntry.content)?.hostName ??
            truncateText(selectedEntry.content)
          }
          actions={getActions(selectedEntry)}
          onClosed={() => setSelectedEntry(undefined)}
        />
      )}
    </>
  );
}
