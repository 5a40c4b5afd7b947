import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDeskFontSizes } from '../../domain/desk/fontSizes';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSetting } from '../../hooks/useSetting';
import { DeskClock } from './DeskClock';
import { DeskDate } from './DeskDate';

const INITIAL_SIZE = { width: 280, height: 120 };

/** The clock over the date, scaled together to fill the available space. */
export function DeskDateTime(): ReactElement {
  const showSeconds = useSetting('showSeconds');
  const [size = INITIAL_SIZE, handleLayout] = useLayoutSize();
  const fontSizes = getDeskFontSizes(size, showSeconds);
  return (
    <View onLayout={handleLayout} style={styles.container}>
      <DeskClock showSeconds={showSeconds} fontSizes={fontSizes} />
      <DeskDate fontSize={fontSizes.date} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
