import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Text } from '../../common';
import { PeriodSwatch } from './PeriodSwatch';

const ENTRIES = [
  { name: 'complete', status: 'complete', doneCount: 2 },
  { name: 'partial', status: 'missed', doneCount: 1 },
  { name: 'missed', status: 'missed', doneCount: 0 },
  { name: 'skipped', status: 'skipped', doneCount: 0 },
] as const;

export function HeatMapLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {ENTRIES.map(({ name, status, doneCount }) => (
        <View key={name} style={styles.entry}>
          <PeriodSwatch
            result={{ status, doneCount, itemCount: 2 }}
            style={styles.swatch}
          />
          <Text color="textMuted" style={styles.label}>
            {t(`checklist.statuses.${name}`)}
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
    columnGap: 10,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  label: { fontSize: 12 },
});
