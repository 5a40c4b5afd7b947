import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { countWeeks } from '../../domain/schedule/dates';
import { getGridMetrics } from '../../domain/schedule/gridMetrics';
import type { Size } from '../../hooks/useLayoutSize';
import { useLocale } from '../../hooks/useLocale';
import { DayCell } from './DayCell';
import { MonthGridContext, type MonthGrid } from './MonthGridContext';
import { WeekdayRow } from './WeekdayRow';

type MonthCalendarProps = Omit<MonthGrid, 'metrics'> & {
  month: string;
  /** The grid scales to fit, whether the month has four, five or six weeks. */
  maxSize: Size;
};

const LIBRARY_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** The month grid of both the Desk display and Schedule. */
export function MonthCalendar({
  month,
  maxSize,
  ...grid
}: MonthCalendarProps): ReactElement {
  const { firstWeekday } = useLocale();
  const metrics = getGridMetrics(maxSize, countWeeks(month, firstWeekday));
  return (
    <MonthGridContext value={{ ...grid, metrics }}>
      <Calendar
        // `Calendar` reads `current` only when it mounts.
        key={month}
        current={`${month}-01`}
        testID="month-grid"
        firstDay={firstWeekday}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={LibraryDay}
        theme={LIBRARY_THEME}
        style={styles.calendar}
      />
    </MonthGridContext>
  );
}

function LibraryDay({ date }: { date?: DateData }): ReactElement | undefined {
  return date && <DayCell date={date.dateString} />;
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
