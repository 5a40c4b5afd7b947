import moment from 'moment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNextMinuteMs, getNextSecondMs } from '../../domain/time/boundaries';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useNow } from '../../hooks/useNow';
import { useSetting } from '../../hooks/useSetting';
import { Text } from '../common';

// Text sizes as multiples of the font size, for San Francisco, the wider system font.
const MINUTES_WIDTH_EM = 2.95;
const SECONDS_WIDTH_EM = 0.68;
const LINE_HEIGHT_EM = 1.2;
const SECONDS_SCALE = 0.38;

const INITIAL_SIZE = { width: 280, height: 120 };

export function DeskClock(): ReactElement {
  const showSeconds = useSetting('showSeconds');
  const now = moment(useNow(showSeconds ? getNextSecondMs : getNextMinuteMs));
  const [size = INITIAL_SIZE, handleLayout] = useLayoutSize();
  const widthEm = MINUTES_WIDTH_EM + (showSeconds ? SECONDS_WIDTH_EM : 0);
  const fontSize = Math.floor(
    Math.min(size.width / widthEm, size.height / LINE_HEIGHT_EM),
  );
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View accessible role="timer" style={styles.digits}>
        <Text
          weight="semibold"
          isTabular
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {now.format('HH:mm')}
        </Text>
        {showSeconds && (
          <Text
            weight="semibold"
            color="primary"
            isTabular
            allowFontScaling={false}
            style={[styles.seconds, { fontSize: fontSize * SECONDS_SCALE }]}
          >
            {now.format(':ss')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
  digits: { flexDirection: 'row', alignItems: 'baseline' },
  seconds: { marginLeft: 6 },
});
