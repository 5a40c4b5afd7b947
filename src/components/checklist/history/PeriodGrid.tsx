import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../../constants/theme';
import {
  formatEpochDay,
  getPeriodResults,
  PERIODS_PER_PAGE,
  type PeriodResult,
} from '../../../domain/checklist';
import { formatDate } from '../../../utils/formatting';
import { Text } from '../../common';
import type { HeatMapGridProps } from './DayGrid';
import { PeriodButton } from './PeriodButton';
import { PeriodSwatch } from './PeriodSwatch';

const COLUMN_COUNT = 4;

/** One labelled cell per week or month. */
export function PeriodGrid({
  history,
  days,
  onSelectDay,
}: HeatMapGridProps): ReactElement {
  const results = getPeriodResults(history, PERIODS_PER_PAGE, days.endDay - 1);

  function renderPeriod(result: PeriodResult): ReactElement {
    const dateStyle =
      result.period === 'monthly' ? 'shortMonth' : 'shortMonthDay';
    return (
      <PeriodButton
        key={result.startDay}
        result={result}
        onSelectDay={onSelectDay}
        style={styles.cell}
      >
        <PeriodSwatch
          result={result}
          isCurrent={result.endDay > history.today}
          style={styles.swatch}
        />
        <Text
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.caption}
        >
          {formatDate(formatEpochDay(result.startDay), dateStyle)}
        </Text>
      </PeriodButton>
    );
  }

  return (
    <View style={styles.grid}>
      {chunk(results, COLUMN_COUNT).map(rowResults => (
        <View key={rowResults[0].startDay} style={styles.row}>
          {rowResults.map(renderPeriod)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.md, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: 6 },
  cell: { flex: 1, gap: spacing.xs },
  swatch: { height: 38, borderRadius: 10 },
  caption: { fontSize: 12 },
});
