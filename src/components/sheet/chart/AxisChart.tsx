import type { ReactElement } from 'react';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { isFullWidth } from '../../../domain/sheet/editing/cellText';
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

/** The chart sizes a label by its length, so each full-width character adds a space, which is not drawn. */
function formatLabel(label: string): string {
  const text = truncateText(label, MAX_LABEL_LENGTH);
  return ' '.repeat(Array.from(text).filter(isFullWidth).length) + text;
}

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
    formatXLabel: (pointKey: unknown) => formatLabel(labels[Number(pointKey)]),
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
        // The chart keeps the positions of its axis labels when its size changes.
        <LineChart key={`${size.width}x${size.height}`} {...chartProps} />
      )}
      <ChartLegend entries={series} />
    </>
  );
}
