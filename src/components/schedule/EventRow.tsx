import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import type { EventProgress } from '../../domain/schedule/agenda';
import type { CalendarEvent } from '../../types/schedule';
import { Card, Text } from '../common';
import {
  formatEventSubtitle,
  formatTimeLines,
  getEventTitle,
} from './eventText';

type EventRowProps = {
  event: CalendarEvent;
  /** The day that the row is listed under. */
  date: string;
  /** Set only for today's timed events. */
  progress: EventProgress | undefined;
  onPress: (event: CalendarEvent) => void;
};

const TIME_COLUMN_WIDTH = 48;

export const EventRow = memo(function EventRowView({
  event,
  date,
  progress,
  onPress,
}: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [primaryTime, secondaryTime] = formatTimeLines(event, date);
  const subtitle = formatEventSubtitle(event, date);
  const timeScale = Math.min(
    useWindowDimensions().fontScale,
    COMPACT_FONT_SCALE,
  );
  const color = progress === 'ended' ? 'textMuted' : 'text';
  return (
    <Card variant="flush" onPress={() => onPress(event)} style={styles.card}>
      <View style={[styles.times, { minWidth: TIME_COLUMN_WIDTH * timeScale }]}>
        <Text
          variant="label"
          weight="semibold"
          color={color}
          isTabular
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {primaryTime}
        </Text>
        {secondaryTime ? (
          <Text
            variant="caption"
            color="textMuted"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {secondaryTime}
          </Text>
        ) : null}
      </View>
      <View
        testID="event-color"
        style={[styles.colorBar, { backgroundColor: event.color }]}
      />
      <View style={styles.texts}>
        <Text weight="semibold" color={color} numberOfLines={2}>
          {getEventTitle(event)}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {progress === 'ongoing' && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {t('schedule.now')}
          </Text>
        </View>
      )}
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  times: { alignItems: 'flex-end', gap: 3 },
  colorBar: { alignSelf: 'stretch', width: 4, borderRadius: radii.round },
  texts: { flex: 1, gap: 2 },
  badge: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primaryTint,
  },
}));
