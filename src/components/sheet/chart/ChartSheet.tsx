import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getChartData } from '../../../domain/sheet/editing/chartData';
import {
  useSelection,
  useSheetEditor,
} from '../../../hooks/sheet/useSheetEditor';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useModal } from '../../../hooks/useModal';
import { Banner, BottomSheet, SegmentedControl } from '../../common';
import { AxisChart } from './AxisChart';
import { ShareChart } from './ShareChart';

type ChartSheetProps = { onClosed: () => void };

const CHART_KINDS = ['bar', 'line', 'pie'] as const;

const MAX_HEIGHT = 260;
const MAX_WINDOW_FRACTION = 0.42;

export function ChartSheet({ onClosed }: ChartSheetProps): ReactElement {
  const { t } = useTranslation();
  const modal = useModal(onClosed);
  const { getContent, getValue } = useSheetEditor();
  const selection = useSelection();
  const [data] = useState(() =>
    getChartData(getContent(), selection, getValue),
  );
  const [kind, setKind] = useState<(typeof CHART_KINDS)[number]>('bar');
  const windowSize = useWindowDimensions();
  const [{ width } = windowSize, handleLayout] = useLayoutSize();
  const size = {
    width,
    height: Math.min(MAX_HEIGHT, windowSize.height * MAX_WINDOW_FRACTION),
  };
  return (
    <BottomSheet modal={modal} title={t('sheet.chart.title')}>
      {data ? (
        <>
          <SegmentedControl
            options={CHART_KINDS.map(value => ({
              value,
              label: t(`sheet.chart.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
          <View onLayout={handleLayout}>
            {kind === 'pie' ? (
              <ShareChart data={data} size={size} />
            ) : (
              <AxisChart kind={kind} data={data} size={size} />
            )}
          </View>
        </>
      ) : (
        <Banner icon="bar-chart" message={t('sheet.chart.noNumbers')} />
      )}
    </BottomSheet>
  );
}
