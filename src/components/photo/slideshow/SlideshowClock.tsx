import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../../constants/theme';
import { getNextMinuteMs } from '../../../domain/time/boundaries';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/formatting';
import { Text } from '../../common';
import { OverlayPanel } from './OverlayPanel';

/** The font size of the time, as a fraction of the window's shorter side. */
const TIME_SIZE_RATIO = 0.13;

export function SlideshowClock(): ReactElement {
  const nowMs = useNow(getNextMinuteMs);
  const { width, height } = useWindowDimensions();
  const fontSize = Math.round(Math.min(width, height) * TIME_SIZE_RATIO);
  return (
    <OverlayPanel accessible role="timer" style={styles.clock}>
      <Text
        weight="semibold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {formatDate(nowMs, 'time')}
      </Text>
      <Text
        variant="label"
        weight="medium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDate(nowMs, 'weekdayMonthDay')}
      </Text>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  clock: {
    flexShrink: 1,
    alignItems: 'center',
    paddingHorizontal: 20,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    pointerEvents: 'none',
  },
});
