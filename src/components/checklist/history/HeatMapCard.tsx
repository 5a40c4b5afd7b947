import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../../constants/theme';
import {
  formatEpochDay,
  getHeatMapRange,
  getPeriodResult,
  PERIODS_PER_PAGE,
} from '../../../domain/checklist';
import { useLocale } from '../../../hooks/useLocale';
import { formatDate } from '../../../utils/formatting';
import { Card, IconButton, Text } from '../../common';
import { formatPeriodCount } from '../formatting';
import { DayGrid, type HeatMapGridProps } from './DayGrid';
import { HeatMapLegend } from './HeatMapLegend';
import { PeriodGrid } from './PeriodGrid';

type HeatMapCardProps = Omit<HeatMapGridProps, 'days'>;

/** The screen margins, the card's padding and the weekday column. */
const NON_GRID_WIDTH = 82;
const MIN_CELL_SIZE = 25;

export function HeatMapCard({
  history,
  onSelectDay,
}: HeatMapCardProps): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = useLocale();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [pageIndex, setPageIndex] = useState(0);
  const { period } = history.checklist;
  const weekCount = Math.floor((width - NON_GRID_WIDTH) / MIN_CELL_SIZE);
  const days = getHeatMapRange(history, { pageIndex, weekCount, firstWeekday });
  const Grid = period === 'daily' ? DayGrid : PeriodGrid;

  function formatTitle(): string {
    const startsInOtherSchedule =
      period !== 'daily' &&
      getPeriodResult(history, days.startDay).period !== period;
    if (pageIndex > 0 || startsInOtherSchedule) {
      return t('checklist.history.until', {
        date: formatDate(formatEpochDay(days.endDay - 1), 'fullDate'),
      });
    }
    return t('checklist.history.recent', {
      length:
        period === 'daily'
          ? formatPeriodCount('weekly', weekCount)
          : formatPeriodCount(period, PERIODS_PER_PAGE),
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {formatTitle()}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('checklist.history.earlier')}
          isDisabled={
            getPeriodResult(history, days.startDay - 1).status === 'empty'
          }
          onPress={() => setPageIndex(pageIndex + 1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('checklist.history.later')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      </View>
      <Grid history={history} days={days} onSelectDay={onSelectDay} />
      <HeatMapLegend />
      <Text variant="caption" color="textMuted">
        {t(`checklist.history.hint.${period}`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: spacing.md, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
});
