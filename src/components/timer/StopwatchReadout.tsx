import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import {
  formatElapsed,
  formatHundredths,
  formatLapTime,
} from '../../domain/timer/format';
import { useElapsedTime } from '../../hooks/timer/useElapsedTime';
import type { Stopwatch } from '../../types/timer';
import { Text } from '../common';
import { Digits, type DigitBounds } from './Digits';

type StopwatchReadoutProps = DigitBounds & { stopwatch: Stopwatch };

/** About 30 frames a second. */
const FRAME_INTERVAL_MS = 33;

export function StopwatchReadout({
  stopwatch,
  ...bounds
}: StopwatchReadoutProps): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useElapsedTime(stopwatch, FRAME_INTERVAL_MS);
  const { splitsMs } = stopwatch;
  return (
    <View style={styles.readout}>
      <Digits
        {...bounds}
        text={formatElapsed(elapsedMs)}
        fraction={formatHundredths(elapsedMs)}
      />
      <Text
        color="textMuted"
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t('timer.laps.current', {
          lapNumber: splitsMs.length + 1,
          time: formatLapTime(elapsedMs - (splitsMs.at(-1) ?? 0)),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { alignItems: 'center' },
});
