import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import type { CalendarEvent } from '../../types/schedule';

type EventDotsProps = {
  events: readonly CalendarEvent[];
  size: number;
  offsetY: number;
};

const MAX_DOT_COUNT = 3;

/** One dot per calendar colour. */
export function EventDots({
  events,
  size,
  offsetY,
}: EventDotsProps): ReactElement {
  const colors = uniq(events.map(event => event.color)).slice(0, MAX_DOT_COUNT);
  return (
    <View style={[styles.row, { top: offsetY, height: size }]}>
      {colors.map(color => (
        <View
          key={color}
          testID="event-dot"
          style={[styles.dot, { width: size, backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  dot: { borderRadius: radii.round },
});
