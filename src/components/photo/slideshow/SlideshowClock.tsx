import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  fontSizes,
  spacing,
} from '../../../constants/theme';
import { getBurnInOffset } from '../../../domain/desk/burnIn';
import { getNextMinuteMs } from '../../../domain/time/boundaries';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/formatting';
import { Text } from '../../common';
import { OverlayPanel } from './OverlayPanel';

/** The font size of the time, as a fraction of the window's shorter side. */
const TIME_SIZE_RATIO = 0.13;
const DATE_TO_TIME_RATIO = 0.25;

export function SlideshowClock(): ReactElement {
  const nowMs = useNow(getNextMinuteMs);
  const { x, y } = getBurnInOffset(nowMs);
  const shiftStyle = { transform: [{ translateX: x }, { translateY: y }] };
  const { width, height } = useWindowDimensions();
  const timeSize = Math.round(Math.min(width, height) * TIME_SIZE_RATIO);
  const dateSize = Math.max(fontSizes.label, timeSize * DATE_TO_TIME_RATIO);
  return (
    <OverlayPanel accessible role="timer" style={[styles.clock, shiftStyle]}>
      <Text
        weight="semibold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: timeSize }}
      >
        {formatDate(nowMs, 'time')}
      </Text>
      <Text
        weight="medium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ fontSize: dateSize }}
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
