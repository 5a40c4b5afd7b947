import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { createStylesHook } from '../../../context/ThemeContext';
import { getProgressRatio, isExempt } from '../../../domain/checklist';
import { getNextMinuteMs } from '../../../domain/time/boundaries';
import { useChecklistState } from '../../../hooks/checklist/useChecklistState';
import { useNow } from '../../../hooks/useNow';
import type { Checklist } from '../../../types/checklist';
import { Card, Icon, ProgressBar, Text } from '../../common';
import { ACCENT } from '../accent';
import { formatFraction, formatResult, formatTimeToReset } from '../formatting';
import { Celebration } from './Celebration';
import { RecentPeriods } from './RecentPeriods';

type ProgressCardProps = { checklist: Checklist };

export function ProgressCard({ checklist }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow(getNextMinuteMs);
  const { history, result } = useChecklistState(checklist, nowMs);
  const isComplete = result.status === 'complete';
  const periodText = isExempt(result)
    ? formatResult(result)
    : t(`checklist.periods.${checklist.period}`);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View accessible style={styles.count}>
          <View>
            <Text variant="display" weight="bold" isTabular>
              {formatFraction(result)}
            </Text>
            <Celebration isComplete={isComplete} />
          </View>
          <Text
            variant="label"
            weight={isComplete ? 'semibold' : 'regular'}
            color={isComplete ? 'success' : 'textMuted'}
          >
            {t(isComplete ? 'checklist.allDone' : 'checklist.done')}
          </Text>
        </View>
        <View style={styles.schedule}>
          <Icon name="refresh" size={13} color="textMuted" />
          <Text variant="caption" weight="medium" style={styles.scheduleText}>
            {`${periodText} · ${formatTimeToReset(checklist, nowMs)}`}
          </Text>
        </View>
      </View>
      <ProgressBar
        progress={getProgressRatio(result)}
        accent={ACCENT}
        label={t('checklist.detail.progress')}
      />
      <RecentPeriods history={history} />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  // minWidth covers the longer label of a finished list, so that finishing does not rewrap the card.
  count: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 6,
    minWidth: 100,
  },
  schedule: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  scheduleText: { flexShrink: 1 },
}));
