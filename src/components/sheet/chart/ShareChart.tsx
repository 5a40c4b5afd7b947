import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-chart-kit/v2';
import { spacing } from '../../../constants/theme';
import {
  listSlices,
  type ChartData,
} from '../../../domain/sheet/editing/chartData';
import { useChartTheme } from '../../../hooks/sheet/useChartTheme';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import type { Size } from '../../../hooks/useLayoutSize';
import { Banner } from '../../common';
import { ChipGroup } from '../actions/ChipGroup';
import { ChartLegend, getChartColor } from './ChartLegend';

type ShareChartProps = { data: ChartData; size: Size };

/** A pie chart of one series. It starts with the last, which in a table is usually the amount. */
export function ShareChart({
  data: { labels, series },
  size,
}: ShareChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const isLandscape = useIsLandscape();
  const [seriesIndex, setSeriesIndex] = useState(series.length - 1);
  const slices = listSlices(labels, series[seriesIndex].points);
  return (
    <View style={styles.container}>
      {series.length > 1 && (
        <ChipGroup
          label={t('sheet.chart.series')}
          options={series.map(({ name }, index) => ({
            label: name,
            isSelected: index === seriesIndex,
            onPress: () => setSeriesIndex(index),
          }))}
        />
      )}
      {slices.length === 0 ? (
        <Banner icon="pie-chart" message={t('sheet.chart.noSlices')} />
      ) : (
        <View style={isLandscape && styles.sideBySide}>
          <PieChart
            width={isLandscape ? size.height : size.width}
            height={size.height}
            data={slices}
            valueKey="fraction"
            colors={slices.map((_slice, index) => getChartColor(index))}
            theme={theme}
            legend={false}
            sliceSeparator
            accessibilityLabel={t('sheet.chart.pie')}
          />
          <View style={isLandscape && styles.sideLegend}>
            <ChartLegend
              entries={slices.map(({ label, text, fraction }) => ({
                name: label,
                detail: `${text} · ${Math.round(fraction * 100)}%`,
              }))}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row', gap: spacing.xl },
  sideLegend: { flex: 1, justifyContent: 'center' },
});
