import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { spacing } from '../../../constants/theme';
import {
  formatEpochDay,
  getPeriodResults,
  type ChecklistHistory,
  type DayRange,
} from '../../../domain/checklist';
import type { Period } from '../../../types/checklist';
import { formatDate } from '../../../utils/formatting';
import { Text } from '../../common';
import { formatPeriodLabel } from '../formatting';
import { ResultRing } from '../ResultRing';

type RecentPeriodsProps = { history: ChecklistHistory };

const PERIOD_COUNT = 7;

const CAPTION_FORMATTERS: Record<Period, (period: DayRange) => string> = {
  daily: ({ endDay }) => formatDate(formatEpochDay(endDay - 1), 'shortWeekday'),
  weekly: ({ startDay }) => moment(formatEpochDay(startDay)).format('M/D'),
  monthly: ({ startDay }) => formatDate(formatEpochDay(startDay), 'shortMonth'),
};

export function RecentPeriods({ history }: RecentPeriodsProps): ReactElement {
  return (
    <View style={styles.periods}>
      {getPeriodResults(history, PERIOD_COUNT).map(result => {
        const isCurrent = result.endDay > history.today;
        return (
          <View
            key={result.startDay}
            accessible
            role="img"
            aria-label={formatPeriodLabel(result)}
            style={styles.period}
          >
            <ResultRing result={result} size={30} />
            <Text
              weight={isCurrent ? 'bold' : 'regular'}
              color={isCurrent ? 'text' : 'textMuted'}
              allowFontScaling={false}
              style={styles.caption}
            >
              {CAPTION_FORMATTERS[result.period](result)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  periods: { flexDirection: 'row', justifyContent: 'space-between' },
  period: { alignItems: 'center', gap: spacing.xs },
  // "12/28" is no wider than its ring, so the rings are evenly spaced.
  caption: { fontSize: 11 },
});
