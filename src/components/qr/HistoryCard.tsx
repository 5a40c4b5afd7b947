import { memo, type ReactElement } from 'react';
import type { QrEntry } from '../../types/qr';
import { truncateText } from '../../utils/text';
import { IconBadge, RecordCard } from '../common';
import { formatEntrySubtitle, getEntryBadge } from './entryDisplay';

type HistoryCardProps = {
  entry: QrEntry;
  onOpen: (entry: QrEntry) => void;
  onShowActions: (entry: QrEntry) => void;
};

const MAX_EXCERPT_LENGTH = 160;

export const HistoryCard = memo(function HistoryCardView({
  entry,
  onOpen,
  onShowActions,
}: HistoryCardProps): ReactElement {
  return (
    <RecordCard
      title={truncateText(entry.content, MAX_EXCERPT_LENGTH)}
      subtitle={formatEntrySubtitle(entry)}
      leading={<IconBadge {...getEntryBadge(entry)} />}
      onPress={() => onOpen(entry)}
      onShowActions={() => onShowActions(entry)}
    />
  );
});
