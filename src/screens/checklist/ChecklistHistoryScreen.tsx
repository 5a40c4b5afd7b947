import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ACCENT } from '../../components/checklist/accent';
import { ChecklistGate } from '../../components/checklist/ChecklistGate';
import {
  formatPeriodCount,
  formatRate,
} from '../../components/checklist/formatting';
import { HeatMapCard } from '../../components/checklist/history/HeatMapCard';
import { ItemRateRow } from '../../components/checklist/history/ItemRateRow';
import { PeriodSheet } from '../../components/checklist/history/PeriodSheet';
import { EdgeItemsContext } from '../../components/checklist/ItemRowFrame';
import {
  Screen,
  SectionTitle,
  StatCard,
  StatCell,
  StateView,
} from '../../components/common';
import { accents } from '../../constants/theme';
import {
  getStatistics,
  RATE_PERIOD_COUNTS,
  type EpochDay,
} from '../../domain/checklist';
import { useChecklistState } from '../../hooks/checklist/useChecklistState';
import { useResetClock } from '../../hooks/checklist/useResetClock';
import { useContentStyle } from '../../hooks/useContentStyle';
import type { Checklist } from '../../types/checklist';
import type { ScreenProps } from '../../types/navigation';

type HistoryContentProps = { checklist: Checklist };

export function ChecklistHistoryScreen({
  route,
}: ScreenProps<'ChecklistHistory'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ChecklistGate checklistId={route.params.checklistId}>
      {checklist => (
        <Screen title={t('checklist.history.title')}>
          <HistoryContent checklist={checklist} />
        </Screen>
      )}
    </ChecklistGate>
  );
}

function HistoryContent({ checklist }: HistoryContentProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { history } = useChecklistState(checklist, useResetClock(checklist));
  const { currentStreak, bestStreak, completionRate, itemRates } = useMemo(
    () => getStatistics(history),
    [history],
  );
  const [selectedDay, setSelectedDay] = useState<EpochDay>();
  const { period } = checklist;

  if (itemRates.length === 0) {
    return (
      <StateView
        icon="stats-chart"
        accent={ACCENT}
        title={t('checklist.history.emptyTitle')}
        message={t('checklist.history.emptyMessage')}
      />
    );
  }

  const streakKey = `checklist.history.streakLength.${period}` as const;
  const header = (
    <>
      <StatCard>
        <StatCell
          value={t(streakKey, { count: currentStreak })}
          label={t('checklist.history.streak')}
          accent={accents.orange}
        />
        <StatCell
          value={t(streakKey, { count: bestStreak })}
          label={t('checklist.history.best')}
          accent={accents.amber}
        />
        <StatCell
          value={formatRate(completionRate)}
          label={t('checklist.history.completion')}
          accent={ACCENT}
        />
      </StatCard>
      <HeatMapCard history={history} onSelectDay={setSelectedDay} />
      <SectionTitle
        title={t('checklist.history.byItem', {
          length: formatPeriodCount(period, RATE_PERIOD_COUNTS[period]),
        })}
      />
    </>
  );

  return (
    <EdgeItemsContext
      value={{
        firstId: itemRates.at(0)?.item.id,
        lastId: itemRates.at(-1)?.item.id,
      }}
    >
      <FlatList
        data={itemRates}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: itemRate }) => <ItemRateRow {...itemRate} />}
        ListHeaderComponent={header}
        contentContainerStyle={contentStyle}
      />
      {selectedDay !== undefined && (
        <PeriodSheet
          history={history}
          day={selectedDay}
          onClosed={() => setSelectedDay(undefined)}
        />
      )}
    </EdgeItemsContext>
  );
}
