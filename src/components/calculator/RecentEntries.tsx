import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  spacing,
} from '../../constants/theme';
import { formatResult } from '../../domain/calculator/numbers';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { CalcEntry } from '../../types/calculator';
import { Text, Touchable } from '../common';

type RecentEntriesProps = {
  /** Newest first. */
  entries: readonly CalcEntry[];
  onRecall: (entry: CalcEntry) => void;
};

/** Fills the space above the display with as many entries as fit, the newest at the bottom. */
export function RecentEntries({
  entries,
  onRecall,
}: RecentEntriesProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const rowCount = Math.floor((size?.height ?? 0) / MIN_TOUCH_SIZE);
  return (
    <View onLayout={handleLayout} style={styles.entries}>
      {entries.slice(0, rowCount).map(entry => (
        <Touchable
          key={entry.id}
          onPress={() => onRecall(entry)}
          style={styles.row}
        >
          <Text
            color="textMuted"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={1}
            style={styles.expression}
          >
            {entry.expression}
          </Text>
          <Text
            color="textMuted"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >{` = ${formatResult(entry.result)}`}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flex: 1, flexDirection: 'column-reverse', overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
  },
  expression: { flexShrink: 1 },
});
