import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRemainingDays } from '../../domain/trash/retention';
import type { TrashEntry } from '../../storage/trash';
import { IconBadge, RecordCard } from '../common';
import { describeEntry } from './describeEntry';

/** Takes the fields of the entry, because each listing creates new entry objects. */
type TrashEntryCardProps = TrashEntry & {
  nowMs: number;
  onSelect: (entry: TrashEntry) => void;
};

export const TrashEntryCard = memo(function TrashEntryCardView({
  nowMs,
  onSelect,
  ...entry
}: TrashEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { icon, accent, kind, title, isReplacedVersion } = describeEntry(entry);
  const daysLeft = t('trash.daysLeft', {
    count: getRemainingDays(entry.tombstone, nowMs),
  });
  return (
    <RecordCard
      leading={<IconBadge icon={icon} accent={accent} />}
      title={title}
      subtitle={`${isReplacedVersion ? t('trash.replacedVersion') : kind} · ${daysLeft}`}
      onPress={() => onSelect(entry)}
      onShowActions={() => onSelect(entry)}
    />
  );
});
