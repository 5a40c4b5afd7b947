import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PieChart } from 'react-native-chart-kit/v2';
import {
  listSlices,
  type ChartData,
} from '../../../domain/sheet/editing/chartData';
import { useChartTheme } from '../../../hooks/sheet/useChartTheme';
import type { Size } from '../../../hooks/useLayoutSize';
import { Banner, Text } from '../../common';
import { ChartLegend, getChartColor } from './ChartLegend';

type ShareChartProps = { data: ChartData; size: Size };

/** A pie chart of the last series, which in a table is usually the amount. */
export function ShareChart({ data, size }: ShareChartProps): ReactElement {
  const { t } = useTranslation();
  const theme = useChartTheme();
  const { name, points } = data.series[data.series.length - 1];
  const slices = listSlices(data.labels, points);
  if (slices.length === 0) {
    return <Banner icon="pie-chart" message={t('sheet.chart.noSlices')} />;
  }
  return (
    <>
      <Text variant="label" weight="semibold" align="center" numberOfLines={1}>
        {name}
      </Text>
      <PieChart
        {...size}
        data={slices}
        valueKey="fraction"
        colors={slices.map((_slice, index) => getChartColor(index))}
        theme={theme}
        legend={false}
        sliceSeparator
        accessibilityLabel={t('sheet.chart.pie')}
      />
      <ChartLegend
        entries={slices.map(({ label, text, fraction }) => ({
          name: label,
          detail: `${text} · ${Math.round(fraction * 100)}%`,
        }))}
      />
    </>
  );
}
