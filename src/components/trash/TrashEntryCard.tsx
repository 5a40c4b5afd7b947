import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRemainingDays } from '../../domain/trash/retention';
import type { TrashEntry } from '../../storage/trash';
import { IconBadge, RecordCard } from '../common';
import { describeEntry } from './describeEntry';

type TrashEntryCardProps = {
  entry: TrashEntry;
  nowMs: number;
  onPress: () => void;
};

export function TrashEntryCard({
  entry,
  nowMs,
  onPress,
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
      onPress={onPress}
      onShowActions={onPress}
    />
  );
}
