import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { HOUR_MS } from '../../constants/time';
import { TOOLS } from '../../constants/tools';
import { createStylesHook } from '../../context/ThemeContext';
import { formatWholeMinutes } from '../../domain/timer/format';
import type { FocusPeriod, FocusWeek } from '../../domain/timer/statistics';
import { applyOpacity } from '../../utils/color';
import { formatDate } from '../../utils/formatting';
import { Text } from '../common';

type WeekChartProps = { week: FocusWeek; height: number };

const BAR_RADIUS = 7;
const MIN_BAR_HEIGHT = 4;

/** The lowest top of the scale, so that one short session does not fill the chart. */
const MIN_SCALE_MS = HOUR_MS;

export function WeekChart({
  week: { days, today },
  height,
}: WeekChartProps): ReactElement {
  const styles = useStyles();
  const scaleMs = Math.max(MIN_SCALE_MS, ...days.map(day => day.totalMs));

  function renderDay(day: FocusPeriod): ReactElement {
    const isToday = day.startMs === today.startMs;
    const barHeight = Math.max(
      (day.totalMs / scaleMs) * height,
      MIN_BAR_HEIGHT,
    );
    return (
      <View
        key={day.startMs}
        accessible
        role="img"
        aria-label={`${formatDate(day.startMs, 'weekday')} ${formatWholeMinutes(day.totalMs)}`}
        style={styles.day}
      >
        <View style={[styles.track, { height }]}>
          {day.totalMs > 0 && (
            <View
              style={[
                styles.bar,
                isToday && styles.todayBar,
                { height: barHeight },
              ]}
            />
          )}
        </View>
        <Text
          variant="caption"
          weight={isToday ? 'bold' : 'regular'}
          color={isToday ? 'text' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDate(day.startMs, 'shortWeekday')}
        </Text>
      </View>
    );
  }

  return <View style={styles.chart}>{days.map(renderDay)}</View>;
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  track: {
    width: '62%',
    maxWidth: 44,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: BAR_RADIUS,
    backgroundColor: isDark ? colors.surfaceMuted : colors.background,
  },
  bar: {
    borderRadius: BAR_RADIUS,
    backgroundColor: applyOpacity(TOOLS.timer.accent, isDark ? 0.68 : 0.5),
  },
  todayBar: { backgroundColor: TOOLS.timer.accent },
}));
