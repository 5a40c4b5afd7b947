import type { ReactElement } from 'react';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import {
  describeChart,
  formatChartValue,
  type ChartData,
} from '../../../domain/sheet/editing/chartData';
import { useChartTheme } from '../../../hooks/sheet/useChartTheme';
import type { Size } from '../../../hooks/useLayoutSize';
import { truncateText } from '../../../utils/text';
import { ChartLegend, getChartColor } from './ChartLegend';

type AxisChartProps = { kind: 'bar' | 'line'; data: ChartData; size: Size };

const MAX_LABEL_LENGTH = 12;
const BAR_THICKNESS = 12;
const MAX_FULL_SIZE_BAR_COUNT = 2;

export function AxisChart({ kind, data, size }: AxisChartProps): ReactElement {
  const { labels, series } = data;
  // Points are keyed by index, because the chart would merge points with equal labels.
  const rows = labels.map(
    (_label, pointIndex): Record<string, string | number | null> => ({
      pointKey: String(pointIndex),
      ...Object.fromEntries(
        series.map(({ points }, index) => [
          `series${index}`,
          points[pointIndex].number,
        ]),
      ),
    }),
  );
  const chartProps = {
    ...size,
    data: rows,
    xKey: 'pointKey',
    series: series.map(({ name }, index) => ({
      yKey: `series${index}`,
      label: name,
      color: getChartColor(index),
    })),
    theme: useChartTheme(),
    legend: false,
    tooltip: true,
    interaction: 'tap' as const,
    showHorizontalGridLines: true,
    accessibilityLabel: describeChart(data),
    formatXLabel: (pointKey: unknown) =>
      truncateText(labels[Number(pointKey)], MAX_LABEL_LENGTH),
    formatYLabel: (value: number) => formatChartValue(data, value),
  };
  // Horizontal bars leave room for every label on a narrow screen.
  const barChartHeight = Math.max(
    size.height,
    labels.length *
      (Math.min(series.length, MAX_FULL_SIZE_BAR_COUNT) + 1) *
      BAR_THICKNESS,
  );
  return (
    <>
      {kind === 'bar' ? (
        <BarChart
          {...chartProps}
          orientation="horizontal"
          labelStrategy="show"
          yTickCount={3}
          height={barChartHeight}
        />
      ) : (
        <LineChart {...chartProps} axisLabelAnimation={false} />
      )}
      <ChartLegend entries={series} />
    </>
  );
}
