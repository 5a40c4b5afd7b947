import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../../constants/time';
import {
  formatEpochDay,
  getIsoWeekday,
  getPeriodResult,
  type ChecklistHistory,
  type DayRange,
  type EpochDay,
} from '../../../domain/checklist';
import { formatDate } from '../../../utils/formatting';
import { Text } from '../../common';
import { formatShortWeekday } from '../formatting';
import { PeriodButton } from './PeriodButton';
import { PeriodSwatch } from './PeriodSwatch';

export type HeatMapGridProps = {
  history: ChecklistHistory;
  days: DayRange;
  onSelectDay: (day: EpochDay) => void;
};

const WEEKDAY_COLUMN_WIDTH = 18;

/** One column per week and one row per weekday. */
export function DayGrid({
  history,
  days,
  onSelectDay,
}: HeatMapGridProps): ReactElement {
  const weekStartDays = range(days.startDay, days.endDay, DAYS_PER_WEEK);

  function renderDay(day: EpochDay): ReactElement {
    if (day > history.today) {
      return <View key={day} style={styles.cell} />;
    }
    const result = getPeriodResult(history, day);
    return (
      <PeriodButton
        key={day}
        result={result}
        onSelectDay={onSelectDay}
        style={styles.cell}
      >
        <PeriodSwatch
          result={result}
          isCurrent={day === history.today}
          style={styles.swatch}
        />
      </PeriodButton>
    );
  }

  return (
    <View testID="heat-map-grid">
      {range(DAYS_PER_WEEK).map(dayOffset => (
        <View key={dayOffset} style={styles.row}>
          <Text
            aria-hidden
            color="textMuted"
            allowFontScaling={false}
            style={styles.weekday}
          >
            {formatShortWeekday(
              getIsoWeekday(days.startDay + dayOffset),
            ).charAt(0)}
          </Text>
          {weekStartDays.map(startDay => renderDay(startDay + dayOffset))}
        </View>
      ))}
      <View aria-hidden style={styles.months}>
        {weekStartDays.map(startDay => (
          <View key={startDay} style={styles.monthColumn}>
            <Text
              color="textMuted"
              allowFontScaling={false}
              style={styles.month}
            >
              {formatMonthLabel(startDay)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Empty unless `weekStartDay` begins the first full week of its month. */
function formatMonthLabel(weekStartDay: EpochDay): string {
  const date = formatEpochDay(weekStartDay);
  const dayOfMonth = Number(date.slice(-2));
  return dayOfMonth <= DAYS_PER_WEEK ? formatDate(date, 'shortMonth') : '';
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: WEEKDAY_COLUMN_WIDTH, fontSize: 12 },
  cell: { flex: 1, aspectRatio: 1 },
  swatch: { flex: 1, margin: 2, borderRadius: 6 },
  months: {
    flexDirection: 'row',
    height: 20,
    paddingLeft: WEEKDAY_COLUMN_WIDTH,
  },
  monthColumn: { flex: 1 },
  month: { position: 'absolute', top: 4, left: 2, width: 34, fontSize: 12 },
});
