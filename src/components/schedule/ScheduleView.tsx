import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import { useAgenda } from '../../hooks/schedule/useAgenda';
import type { DateSelection } from '../../hooks/schedule/useDateSelection';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { Banner, LoadingView } from '../common';
import { AgendaList } from './AgendaList';
import { MonthCard } from './MonthCard';

type ScheduleViewProps = { selection: DateSelection };

/** The month scrolls with the agenda in portrait, and stays beside it in landscape. */
export function ScheduleView({ selection }: ScheduleViewProps): ReactElement {
  const { t } = useTranslation();
  const { schedule } = useStores();
  const { eventsByDate, hasFailed } = useAgenda(selection.month);
  const isLandscape = useIsLandscape();
  const { bottom } = useSafeAreaInsets();
  const portraitHeight = clamp(useWindowDimensions().height * 0.38, 280, 400);

  const monthCard = (
    <MonthCard
      selection={selection}
      eventsByDate={eventsByDate}
      style={isLandscape ? styles.landscapeCard : { height: portraitHeight }}
    />
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {!isLandscape && monthCard}
      {hasFailed && (
        <Banner
          icon="alert-circle"
          message={t('schedule.readFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => schedule.refreshAgenda(selection.month),
          }}
        />
      )}
      {!hasFailed && !eventsByDate && <LoadingView />}
    </View>
  );
  return (
    <View style={styles.panes}>
      {isLandscape && (
        <View
          style={[
            styles.monthPane,
            { paddingBottom: Math.max(bottom, spacing.lg) },
          ]}
        >
          {monthCard}
        </View>
      )}
      <View style={styles.agendaPane}>
        <AgendaList
          selection={selection}
          eventsByDate={eventsByDate}
          header={listHeader}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  monthPane: { flex: 1, paddingTop: spacing.xs, paddingLeft: spacing.lg },
  agendaPane: { flex: 1.25 },
  landscapeCard: { flex: 1, maxHeight: 460 },
  listHeader: { gap: spacing.md },
});
