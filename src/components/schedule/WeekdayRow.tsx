import { range } from 'es-toolkit';
import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../constants/time';
import { useLocale } from '../../hooks/useLocale';
import { Text } from '../common';
import { useMonthGrid } from './MonthGridContext';

export function WeekdayRow(): ReactElement {
  const { firstWeekday } = useLocale();
  const { metrics } = useMonthGrid();
  const fontSize = Math.max(10, metrics.fontSize * 0.76);
  return (
    <View
      aria-hidden
      style={[styles.row, { height: metrics.weekdayRowHeight }]}
    >
      {range(firstWeekday, firstWeekday + DAYS_PER_WEEK).map(weekday => (
        <Text
          key={weekday}
          weight="semibold"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={[styles.initial, { fontSize }]}
        >
          {moment.weekdaysMin(weekday % DAYS_PER_WEEK).charAt(0)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  initial: { flex: 1 },
});
