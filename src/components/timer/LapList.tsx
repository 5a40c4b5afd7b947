import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { COMPACT_FONT_SCALE, spacing } from '../../constants/theme';
import { HOUR_MS } from '../../constants/time';
import { createStylesHook } from '../../context/ThemeContext';
import { formatLapTime } from '../../domain/timer/format';
import { listLaps, type Lap } from '../../domain/timer/stopwatch';
import { Card, Text, type TextProps } from '../common';

type LapListProps = { splitsMs: readonly number[] };

type LapRowProps = Lap & { timeVariant: TextProps['variant'] };

const RANK_COLORS = { fastest: 'success', slowest: 'danger' } as const;

export function LapList({ splitsMs }: LapListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const laps = useMemo(() => listLaps(splitsMs).reverse(), [splitsMs]);
  const timeVariant = (splitsMs.at(-1) ?? 0) < HOUR_MS ? 'body' : 'label';
  return (
    <Card variant="flush" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.lapCell}>
          <CellText variant="caption">{t('timer.laps.lap')}</CellText>
        </View>
        <CellText variant="caption" style={styles.timeCell}>
          {t('timer.laps.time')}
        </CellText>
        <CellText variant="caption" style={styles.timeCell}>
          {t('timer.laps.total')}
        </CellText>
      </View>
      <FlatList
        tabIndex={0}
        data={laps}
        keyExtractor={lap => String(lap.lapNumber)}
        renderItem={({ item }) => (
          <MemoizedLapRow {...item} timeVariant={timeVariant} />
        )}
        windowSize={5}
        ListEmptyComponent={
          <View style={[styles.row, styles.lapRow]}>
            <Text variant="label" color="textMuted" style={styles.hint}>
              {t('timer.laps.empty')}
            </Text>
          </View>
        }
      />
    </Card>
  );
}

function LapRow({
  lapNumber,
  durationMs,
  splitMs,
  rank,
  timeVariant,
}: LapRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = rank ? RANK_COLORS[rank] : 'text';
  return (
    <View accessible testID="lap" style={[styles.row, styles.lapRow]}>
      <View style={styles.lapCell}>
        <CellText weight="semibold" color="text">
          {lapNumber}
        </CellText>
        {rank && (
          <CellText variant="caption" weight="semibold" color={color}>
            {t(`timer.laps.${rank}`)}
          </CellText>
        )}
      </View>
      <CellText
        variant={timeVariant}
        weight="semibold"
        color={color}
        style={styles.timeCell}
      >
        {formatLapTime(durationMs)}
      </CellText>
      <CellText variant={timeVariant} style={styles.timeCell}>
        {formatLapTime(splitMs)}
      </CellText>
    </View>
  );
}

const MemoizedLapRow = memo(LapRow);

function CellText(props: TextProps): ReactElement {
  return (
    <Text
      color="textMuted"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { flexShrink: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 38,
    marginLeft: spacing.lg,
    paddingRight: spacing.lg,
  },
  lapRow: { minHeight: 44, borderTopWidth: 1, borderTopColor: colors.border },
  lapCell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  timeCell: { flex: 1.1, textAlign: 'right' },
  hint: { flex: 1, paddingVertical: spacing.lg },
}));
