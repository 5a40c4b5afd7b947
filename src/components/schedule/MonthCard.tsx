import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fontSizes, spacing } from '../../constants/theme';
import type { DateSelection } from '../../hooks/schedule/useDateSelection';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { EventsByDate } from '../../types/schedule';
import { Card, IconButton } from '../common';
import { MonthCalendar } from './MonthCalendar';
import { MonthTitle } from './MonthTitle';

type MonthCardProps = {
  selection: DateSelection;
  eventsByDate: EventsByDate | undefined;
  /** Must give the card a height, which the grid then fills. */
  style: ViewStyle;
};

const SWIPE_DISTANCE = 20;
const INITIAL_GRID_SIZE = { width: 340, height: 270 };

export function MonthCard({
  selection: { today, selectedDate, month, selectDate, moveByMonths },
  eventsByDate,
  style,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const [gridSize = INITIAL_GRID_SIZE, handleLayout] = useLayoutSize();

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) {
        moveByMonths(translationX < 0 ? 1 : -1);
      }
    });
  return (
    <Card variant="flush" style={[styles.card, style]}>
      <View style={styles.header}>
        <View accessible role="heading" aria-live="polite" style={styles.title}>
          <MonthTitle month={month} fontSize={fontSizes.title} />
        </View>
        <IconButton
          icon="chevron-back"
          variant="link"
          label={t('schedule.previousMonth')}
          onPress={() => moveByMonths(-1)}
        />
        <IconButton
          icon="chevron-forward"
          variant="link"
          label={t('schedule.nextMonth')}
          onPress={() => moveByMonths(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View
          role="radiogroup"
          collapsable={false}
          onLayout={handleLayout}
          style={styles.grid}
        >
          <MonthCalendar
            month={month}
            today={today}
            eventsByDate={eventsByDate}
            selectedDate={selectedDate}
            onSelectDate={selectDate}
            maxSize={gridSize}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  grid: { flex: 1 },
});
