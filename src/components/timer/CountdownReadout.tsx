import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE } from '../../constants/theme';
import { useRemainingText } from '../../hooks/timer/useRemainingText';
import type { IconName } from '../../types/icon';
import type { Countdown } from '../../types/timer';
import { Icon, Text } from '../common';
import { Digits, type DigitBounds } from './Digits';

export type ReadoutContent = {
  countdown: Countdown;
  title: string;
  /** Shown while `countdown` runs. */
  statusIcon: IconName;
  statusText: string;
};

type CountdownReadoutProps = ReadoutContent & DigitBounds;

export function CountdownReadout({
  title,
  statusIcon,
  statusText,
  ...digitProps
}: CountdownReadoutProps): ReactElement {
  return (
    <View style={[styles.readout, { maxWidth: digitProps.maxWidth }]}>
      <Text
        weight="semibold"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <CountdownDigits {...digitProps} />
      <View style={styles.status}>
        {digitProps.countdown.status === 'running' && (
          <Icon name={statusIcon} size={16} color="textMuted" />
        )}
        <Text
          variant="label"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {statusText}
        </Text>
      </View>
    </View>
  );
}

function CountdownDigits({
  countdown,
  ...bounds
}: DigitBounds & { countdown: Countdown }): ReactElement {
  return <Digits text={useRemainingText(countdown)} {...bounds} />;
}

const styles = StyleSheet.create({
  readout: { width: '100%', alignItems: 'center' },
  title: { maxWidth: '88%' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 22 },
});
