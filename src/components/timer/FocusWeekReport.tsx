import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatWholeMinutes } from '../../domain/timer/format';
import type { FocusWeek } from '../../domain/timer/statistics';
import { formatDate } from '../../utils/formatting';
import { Card, IconButton, Text } from '../common';
import { WeekChart } from './WeekChart';

type FocusWeekReportProps = {
  week: FocusWeek;
  /** `weekCount` is -1 for the previous week and 1 for the next. */
  onStep: (weekCount: number) => void;
};

export function FocusWeekReport({
  week,
  onStep,
}: FocusWeekReportProps): ReactElement {
  const { t } = useTranslation();
  const isCurrentWeek = week.today.startMs < week.endMs;
  const title = isCurrentWeek
    ? t('timer.statistics.thisWeek')
    : t('timer.statistics.weekRange', {
        start: formatDate(week.startMs, 'shortMonthDay'),
        end: formatDate(week.endMs - 1, 'shortMonthDay'),
      });
  return (
    <Card>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          variant="muted"
          label={t('timer.statistics.previousWeek')}
          isDisabled={!week.hasEarlierEntries}
          onPress={() => onStep(-1)}
        />
        <View accessible aria-live="polite" style={styles.titles}>
          <Text variant="label" color="textMuted" align="center">
            {title}
          </Text>
          <Text variant="title" weight="bold" align="center" isTabular>
            {formatWholeMinutes(week.totalMs)}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          variant="muted"
          label={t('timer.statistics.nextWeek')}
          isDisabled={isCurrentWeek}
          onPress={() => onStep(1)}
        />
      </View>
      <WeekChart week={week} height={120} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.lg,
  },
  titles: { flex: 1, gap: 2 },
});
