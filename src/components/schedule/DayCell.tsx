import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, type ColorName } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { findHoliday } from '../../domain/schedule/holidays';
import { useLocale } from '../../hooks/useLocale';
import { formatDate } from '../../utils/formatting';
import { Text, Touchable } from '../common';
import { EventDots } from './EventDots';
import { useMonthGrid } from './MonthGridContext';

type DayCellProps = { date: string };

/** Keyed by weekday, where 0 is Sunday. */
const WEEKEND_COLORS: Partial<Record<number, ColorName>> = {
  0: 'danger',
  6: 'saturday',
};

export function DayCell({ date }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { today, eventsByDate, metrics, selectedDate, onSelectDate } =
    useMonthGrid();
  const holiday = findHoliday(date, useLocale().region);
  const day = moment(date);
  const events = eventsByDate?.get(date) ?? [];
  const isToday = date === today;
  const isSelected = date === selectedDate;
  const isCircled = isToday || isSelected;

  function getTextColor(): ColorName | undefined {
    if (isToday) {
      return 'onPrimary';
    }
    return holiday ? 'danger' : WEEKEND_COLORS[day.day()];
  }

  const cellStyle = [styles.cell, { height: metrics.rowHeight }];
  const content = (
    <>
      <View
        style={[
          styles.circle,
          { width: metrics.circleSize, height: metrics.circleSize },
          isSelected && styles.selectedCircle,
          isToday && styles.todayCircle,
        ]}
      >
        <Text
          weight={isCircled ? 'bold' : 'medium'}
          color={getTextColor()}
          isTabular
          allowFontScaling={false}
          style={{ fontSize: metrics.fontSize }}
        >
          {day.date()}
        </Text>
      </View>
      <EventDots
        events={events}
        size={metrics.dotSize}
        // Without a circle, the dots would be as near to the next row's number.
        offsetY={isCircled ? 0 : -metrics.dotSize}
      />
    </>
  );
  if (!onSelectDate) {
    return <View style={cellStyle}>{content}</View>;
  }

  const labelParts = [
    formatDate(date, 'weekdayMonthDay'),
    isToday && t('schedule.today'),
    holiday && t(`schedule.holidays.${holiday}`),
    events.length > 0 && t('schedule.eventCount', { count: events.length }),
  ];
  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelectDate(date)}
      style={cellStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedCircle: { borderColor: colors.primary },
  todayCircle: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
