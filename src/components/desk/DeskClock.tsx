import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DeskFontSizes } from '../../domain/desk/fontSizes';
import { getNextMinuteMs, getNextSecondMs } from '../../domain/time/boundaries';
import { useNow } from '../../hooks/useNow';
import { Text } from '../common';

type DeskClockProps = { showSeconds: boolean; fontSizes: DeskFontSizes };

export function DeskClock({
  showSeconds,
  fontSizes,
}: DeskClockProps): ReactElement {
  const now = moment(useNow(showSeconds ? getNextSecondMs : getNextMinuteMs));
  return (
    <View accessible role="timer" style={styles.digits}>
      <Text
        weight="semibold"
        isTabular
        allowFontScaling={false}
        style={{ fontSize: fontSizes.minutes }}
      >
        {now.format('HH:mm')}
      </Text>
      {showSeconds && (
        <Text
          weight="semibold"
          color="primary"
          isTabular
          allowFontScaling={false}
          style={[styles.seconds, { fontSize: fontSizes.seconds }]}
        >
          {now.format(':ss')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  digits: { flexDirection: 'row', alignItems: 'baseline' },
  seconds: { marginLeft: 6 },
});
