import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { MemoPeriod } from '../../domain/memo/sections';
import { summarizeMemo } from '../../domain/memo/text';
import type { Memo } from '../../types/memo';
import { formatDate } from '../../utils/formatting';
import { Card, Text } from '../common';
import { ExcerptText } from '../search/ExcerptText';

type MemoCardProps = {
  record: Memo;
  period: MemoPeriod;
  query: string;
  onShowActions: (record: Memo) => void;
};

const DATE_STYLES = {
  today: 'time',
  yesterday: 'time',
  thisWeek: 'shortWeekday',
  thisMonth: 'shortMonthDay',
  month: 'shortMonthDay',
} as const;

export const MemoCard = memo(function MemoCardView({
  record,
  period,
  query,
  onShowActions,
}: MemoCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, body } = summarizeMemo(record);
  return (
    <Card
      onPress={() => navigation.navigate('MemoEditor', { memoId: record.id })}
      onLongPress={() => onShowActions(record)}
      accessibilityActions={[{ name: 'showActions', label: t('common.more') }]}
      onAccessibilityAction={() => onShowActions(record)}
      style={styles.card}
    >
      <View style={styles.header}>
        <ExcerptText
          variant="title"
          text={title || t('common.untitled')}
          query={query}
        />
        <Text isTabular variant="caption" color="textMuted">
          {formatDate(record.updatedAt, DATE_STYLES[period])}
        </Text>
      </View>
      <ExcerptText variant="body" text={body} query={query} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: 10 },
  header: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
