import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { ItemRate } from '../../../domain/checklist';
import { ProgressBar, Text } from '../../common';
import { ACCENT } from '../accent';
import { formatRate } from '../formatting';
import { ItemRowFrame } from '../ItemRowFrame';

export function ItemRateRow({ item, rate }: ItemRate): ReactElement {
  return (
    <ItemRowFrame itemId={item.id}>
      <View style={styles.row}>
        <View aria-hidden style={styles.texts}>
          <Text numberOfLines={2} style={styles.title}>
            {item.text}
          </Text>
          <Text weight="bold" isTabular>
            {formatRate(rate)}
          </Text>
        </View>
        <ProgressBar progress={rate ?? 0} accent={ACCENT} label={item.text} />
      </View>
    </ItemRowFrame>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  texts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
});
