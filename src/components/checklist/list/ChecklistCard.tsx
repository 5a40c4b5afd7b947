import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { accents } from '../../../constants/theme';
import {
  getCurrentStreak,
  getProgressRatio,
  type ChecklistState,
} from '../../../domain/checklist';
import { useChecklistState } from '../../../hooks/checklist/useChecklistState';
import type { Checklist } from '../../../types/checklist';
import { Icon, RecordCard, Text } from '../../common';
import {
  formatFraction,
  formatPeriodCount,
  formatRate,
  formatResult,
  formatTimeToReset,
} from '../formatting';
import { ResultRing } from '../ResultRing';

type ChecklistCardProps = {
  checklist: Checklist;
  nowMs: number;
  dragHandle?: ReactNode;
  onShowActions: (checklistId: string) => void;
};

type CardContentProps = ChecklistCardProps & ChecklistState;

/** With more items, the fraction does not fit inside the ring. */
const MAX_FRACTION_ITEM_COUNT = 99;

/** Renders on each change of screen focus. Its content renders only when the state changes. */
export function ChecklistCard(props: ChecklistCardProps): ReactElement {
  const state = useChecklistState(props.checklist, props.nowMs);
  return <CardContent {...props} {...state} />;
}

const CardContent = memo(function CardContentView({
  checklist,
  history,
  result,
  nowMs,
  dragHandle,
  onShowActions,
}: CardContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const streak = useMemo(() => getCurrentStreak(history), [history]);
  return (
    <RecordCard
      title={checklist.title}
      subtitle={
        dragHandle
          ? formatResult(result)
          : `${formatResult(result)} · ${formatTimeToReset(checklist, nowMs)}`
      }
      leading={
        <ResultRing result={result} size={50}>
          <Text
            aria-hidden
            weight="bold"
            isTabular
            allowFontScaling={false}
            style={styles.fraction}
          >
            {result.itemCount > MAX_FRACTION_ITEM_COUNT
              ? formatRate(getProgressRatio(result))
              : formatFraction(result)}
          </Text>
        </ResultRing>
      }
      badge={
        streak > 0 &&
        !dragHandle && (
          <View
            role="img"
            aria-label={t('checklist.streakLabel', {
              length: formatPeriodCount(checklist.period, streak),
            })}
            style={styles.streak}
          >
            <Icon name="flame" size={16} accent={accents.orange} />
            <Text variant="label" weight="bold" isTabular>
              {streak}
            </Text>
          </View>
        )
      }
      trailing={dragHandle}
      onPress={() =>
        navigation.navigate('ChecklistDetail', { checklistId: checklist.id })
      }
      onShowActions={() => onShowActions(checklist.id)}
    />
  );
});

const styles = StyleSheet.create({
  fraction: { fontSize: 12 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
