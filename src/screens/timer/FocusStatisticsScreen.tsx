import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LoadGate,
  Screen,
  ScrollContent,
  StatCard,
  StatCell,
  StateView,
  Text,
} from '../../components/common';
import { FocusDayLog } from '../../components/timer/FocusDayLog';
import { FocusWeekReport } from '../../components/timer/FocusWeekReport';
import { accents, spacing } from '../../constants/theme';
import { TOOLS } from '../../constants/tools';
import { useStores } from '../../context/StoresContext';
import { formatWholeMinutes } from '../../domain/timer/format';
import { useFocusWeek } from '../../hooks/timer/useFocusWeek';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function FocusStatisticsScreen({
  navigation,
}: ScreenProps<'FocusStatistics'>): ReactElement {
  const { t } = useTranslation();
  const { focusLog } = useStores().collections;
  const hasEntries = useRecords(focusLog).length > 0;
  return (
    <Screen title={t('timer.statistics.title')}>
      <LoadGate sources={[focusLog]}>
        {hasEntries ? (
          <Statistics />
        ) : (
          <StateView
            icon="stats-chart"
            accent={TOOLS.timer.accent}
            title={t('timer.statistics.emptyTitle')}
            message={t('timer.statistics.emptyMessage')}
            action={{
              icon: 'flame',
              label: t('timer.statistics.openFocus'),
              onPress: () => navigation.popTo('Timer', { mode: 'focus' }),
            }}
          />
        )}
      </LoadGate>
    </Screen>
  );
}

function Statistics(): ReactElement {
  const { t } = useTranslation();
  const [weekOffset, setWeekOffset] = useState(0);
  const week = useFocusWeek(weekOffset);
  const { today } = week;
  const loggedDays = week.days.filter(day => day.entries.length > 0).reverse();
  return (
    <ScrollContent>
      <View style={styles.summary}>
        <StatCard>
          <StatCell
            value={formatWholeMinutes(today.totalMs)}
            label={t('timer.statistics.today')}
            accent={TOOLS.timer.accent}
          />
          <StatCell
            value={today.entries.length}
            label={t('timer.statistics.sessionsToday')}
            accent={accents.amber}
          />
        </StatCard>
        <FocusWeekReport
          week={week}
          onStep={weekCount => setWeekOffset(weekOffset + weekCount)}
        />
      </View>
      {loggedDays.map(day => (
        <FocusDayLog key={day.startMs} day={day} />
      ))}
      {loggedDays.length === 0 && (
        <Text color="textMuted" align="center" style={styles.emptyWeek}>
          {t('timer.statistics.emptyWeek')}
        </Text>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  emptyWeek: { padding: spacing.xl },
});
