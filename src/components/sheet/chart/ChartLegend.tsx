import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents, radii, spacing } from '../../../constants/theme';
import { Text } from '../../common';

type ChartLegendProps = { entries: { name: string; detail?: string }[] };

const CHART_COLORS = [
  accents.teal,
  accents.indigo,
  accents.amber,
  accents.rose,
  accents.sky,
  accents.violet,
  accents.green,
  accents.orange,
  accents.fuchsia,
  accents.slate,
];

export function getChartColor(index: number): string {
  return CHART_COLORS[index % CHART_COLORS.length];
}

/** An entry with a `detail` takes a row of its own. */
export function ChartLegend({ entries }: ChartLegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {entries.map(({ name, detail }, index) => (
        <View
          key={index}
          accessible
          style={[styles.entry, detail !== undefined && styles.fullEntry]}
        >
          <View
            style={[styles.marker, { backgroundColor: getChartColor(index) }]}
          />
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="label" color="textMuted" isTabular>
            {detail}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  fullEntry: { width: '100%' },
  marker: { width: 10, height: 10, borderRadius: radii.round },
  name: { flexGrow: 1, flexShrink: 1 },
});
