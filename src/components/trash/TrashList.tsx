import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { accents, spacing } from '../../constants/theme';
import { getNextMidnightMs } from '../../domain/time/boundaries';
import { RETENTION_DAYS } from '../../domain/trash/retention';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useNow } from '../../hooks/useNow';
import type { TrashEntry } from '../../storage/trash';
import { StateView, Text } from '../common';
import { TrashEntryCard } from './TrashEntryCard';

type TrashListProps = {
  entries: readonly TrashEntry[];
  onSelect: (entry: TrashEntry) => void;
};

function getEntryKey({ collection, tombstone }: TrashEntry): string {
  return `${collection.definition.name}/${tombstone.id}`;
}

export function TrashList({ entries, onSelect }: TrashListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const nowMs = useNow(getNextMidnightMs);
  const hint = t('trash.hint', { dayCount: RETENTION_DAYS });
  if (entries.length === 0) {
    return (
      <StateView
        icon="trash"
        accent={accents.rose}
        title={t('trash.emptyTitle')}
        message={hint}
      />
    );
  }
  return (
    <FlatList
      data={entries}
      keyExtractor={getEntryKey}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Text variant="label" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      }
      renderItem={({ item }) => (
        <TrashEntryCard {...item} nowMs={nowMs} onSelect={onSelect} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
    lineHeight: 20,
  },
});
