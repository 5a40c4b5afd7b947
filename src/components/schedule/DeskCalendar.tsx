import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DAYS_PER_WEEK } from '../../constants/time';
import { getMonth } from '../../domain/schedule/dates';
import { useAgenda } from '../../hooks/schedule/useAgenda';
import { useToday } from '../../hooks/useToday';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createLazyComponent } from '../../utils/createLazyComponent';
import { formatDate } from '../../utils/formatting';
import { Touchable } from '../common';
import { MonthTitle } from './MonthTitle';

// Loaded on first use, so that the menu does not wait for react-native-calendars.
const MonthCalendar = createLazyComponent(
  async () => (await import('./MonthCalendar')).MonthCalendar,
);

const INITIAL_SIZE = { width: 270, height: 280 };

export function DeskCalendar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const month = getMonth(today);
  const { eventsByDate } = useAgenda(month);
  const [{ width, height } = INITIAL_SIZE, handleLayout] = useLayoutSize();
  const titleFontSize = clamp(Math.min(width, height) / 14, 15, 34);
  const titleLayout = {
    height: titleFontSize * 1.6,
    // Aligns the title with the numbers of the first column.
    paddingLeft: (width / DAYS_PER_WEEK - titleFontSize) / 2,
  };
  return (
    <Touchable
      aria-label={t('schedule.calendarOf', {
        month: formatDate(today, 'yearMonth'),
      })}
      onPress={() => navigation.navigate('Schedule')}
      onLayout={handleLayout}
      style={styles.calendar}
    >
      <View style={[styles.title, titleLayout]}>
        <MonthTitle month={month} fontSize={titleFontSize} />
      </View>
      <MonthCalendar
        month={month}
        today={today}
        eventsByDate={eventsByDate}
        maxSize={{ width, height: height - titleLayout.height }}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  calendar: { flex: 1, justifyContent: 'center' },
  title: { justifyContent: 'center' },
});
